// The base64 photos of unsent messages. They exceed AsyncStorage's limits, and the system may purge caches.
import { Directory, File, Paths } from 'expo-file-system';

function getDirectory() {
  return new Directory(Paths.document, 'queued-photos');
}

export async function saveQueuedPhoto(messageId, imageBase64) {
  const file = new File(getDirectory(), messageId);
  file.create({ intermediates: true, overwrite: true });
  file.write(imageBase64);
}

export function readQueuedPhoto(messageId) {
  return new File(getDirectory(), messageId).text();
}

export async function deleteQueuedPhoto(messageId) {
  const file = new File(getDirectory(), messageId);
  if (file.exists) file.delete();
}

export async function clearQueuedPhotos() {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}
