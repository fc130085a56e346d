// The user's files in a phone's cache directory.
import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'exports';
// Where Expo's modules write their copies of the user's files.
const EXPO_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

function deleteCacheDirectory(name) {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Returns the location of a new file to share. */
export function prepareExportFile(fileName) {
  // The receiving app may read the file after shareAsync resolves, so only the previous export is deleted.
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();
  return new File(directory, fileName);
}

/** Deletes the cached exports, receipts, imported files and chosen photos. */
export async function clearCachedFiles() {
  for (const name of [EXPORT_DIRECTORY_NAME, ...EXPO_DIRECTORY_NAMES]) deleteCacheDirectory(name);
}
