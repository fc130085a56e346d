// Files on a phone.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_TYPES } from './fileTypes';

/** Returns the bytes of a document picker `asset`, and deletes the picker's cached copy of it. */
export async function readPickedFile(asset) {
  const file = new File(asset.uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

/** Offers `text` as a file in the share sheet, which includes saving to the device. */
export async function saveTextFile(fileName, text, type) {
  // The receiving app may read the file after shareAsync resolves, so only the previous export is deleted.
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  file.write(text);
  await shareAsync(file.uri, FILE_TYPES[type]);
}
