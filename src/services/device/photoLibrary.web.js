// Uses the document picker because expo-image-picker rejects a whole selection that contains one non-image.
import { getDocumentAsync } from 'expo-document-picker';
import { Image } from 'react-native';

/** Resolves to 0 × 0 for a non-image, which compressPicture() then rejects individually. */
function readImageSize(uri) {
  return new Promise((resolve) => {
    const resolveSize = (width, height) => resolve({ width, height });
    Image.getSize(uri, resolveSize, () => resolveSize(0, 0));
  });
}

async function convertToImageAsset({ uri, name, size, mimeType }) {
  return { uri, mimeType, fileName: name, fileSize: size, ...(await readImageSize(uri)) };
}

export async function launchPhotoLibrary(maxCount) {
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple: maxCount > 1, base64: false });
  return { assets: assets && (await Promise.all(assets.map(convertToImageAsset))) };
}
