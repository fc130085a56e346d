// Choosing pictures and compressing them for upload. Every failure rejects with a ReasonError.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { imageBase64Schema, MAX_PHOTO_EDGE } from '../../../functions/domain/photos/photoLimits';
import { assertReason, ReasonError } from '../../../functions/domain/ReasonError';
import { launchPhotoLibrary } from './photoLibrary';

const COMPRESSION_QUALITY = 0.85;
const MAX_FILE_BYTES = 50 * 1024 * 1024;
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp', 'image/gif', 'image/avif', 'image/svg+xml'];
// JPEG would turn transparent pixels black, and Safari cannot encode WebP.
const TRANSPARENT_FORMAT = Platform.OS === 'web' ? SaveFormat.PNG : SaveFormat.WEBP;

function rejectWithReason(reason) {
  return () => Promise.reject(new ReasonError(reason));
}

async function launchCamera() {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  assertReason(permission.granted, 'photo_camera_denied');
  return ImagePicker.launchCameraAsync().catch(rejectWithReason('photo_camera_unavailable'));
}

function launchLibrary(maxCount) {
  return launchPhotoLibrary(maxCount).catch(rejectWithReason('not_an_image'));
}

/** Returns the chosen assets, or [] if cancelled. `source` is 'library' or 'camera'. Browsers ignore `maxCount`. */
export async function pickPictures(source, maxCount = 1) {
  const result = await (source === 'camera' ? launchCamera() : launchLibrary(maxCount));
  return result.assets ?? [];
}

/** Returns `{ uri, imageBase64, width, height }` with neither edge above `maxEdge`. It never enlarges. */
export async function compressPicture(asset, maxEdge = MAX_PHOTO_EDGE) {
  assertReason((asset.fileSize ?? 0) <= MAX_FILE_BYTES, 'photo_too_large');
  const manipulator = ImageManipulator.manipulate(asset.uri);
  const longerEdge = asset.width >= asset.height ? 'width' : 'height';
  if (asset[longerEdge] > maxEdge) manipulator.resize({ [longerEdge]: maxEdge });
  const image = await manipulator.renderAsync().catch(rejectWithReason('not_an_image'));
  const format = TRANSPARENT_MIME_TYPES.includes(asset.mimeType) ? TRANSPARENT_FORMAT : SaveFormat.JPEG;
  const { base64, ...picture } = await image.saveAsync({
    format,
    compress: COMPRESSION_QUALITY,
    base64: true,
  });
  // Decoded bitmaps are native memory, which garbage collection frees too late for a batch of ten.
  manipulator.release();
  image.release();
  assertReason(imageBase64Schema.safeParse(base64).success, 'photo_too_large');
  return { ...picture, imageBase64: base64 };
}
