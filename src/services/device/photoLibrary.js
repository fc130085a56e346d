import { launchImageLibraryAsync } from 'expo-image-picker';

/** Opens the phone's photo library. Resolves to `{ assets }`, which is null if it is dismissed. */
export function launchPhotoLibrary(maxCount) {
  return launchImageLibraryAsync({
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
}
