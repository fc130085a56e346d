// Files on a phone.
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { prepareExportFile } from './fileCache';
import { FILE_TYPES } from './fileTypes';

export { clearCachedFiles } from './fileCache';

/** Returns the bytes of a document picker `asset`, and deletes the picker's cached copy of it. */
export async function readPickedFile(asset) {
  const file = new File(asset.uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

/** Offers `text` as a file in the share sheet, which includes saving to the device. */
export async function saveTextFile(fileName, text, type) {
  const file = prepareExportFile(fileName);
  file.create();
  file.write(text);
  await shareAsync(file.uri, FILE_TYPES[type]);
}
