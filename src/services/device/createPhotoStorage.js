// Base64 photos in files, because they exceed AsyncStorage's limits.
import { Directory, File, Paths } from 'expo-file-system';

/** `read(key)` resolves to undefined for a missing key. With `isPurgeable`, the system may delete the files. */
export function createPhotoStorage(name, { isPurgeable }) {
  const getDirectory = () => new Directory(isPurgeable ? Paths.cache : Paths.document, name);

  return {
    async save(key, photoText) {
      const file = new File(getDirectory(), key);
      file.create({ intermediates: true, overwrite: true });
      file.write(photoText);
    },
    async read(key) {
      const file = new File(getDirectory(), key);
      return file.exists ? file.text() : undefined;
    },
    async listKeys() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map((file) => file.name) : [];
    },
    async remove(key) {
      const file = new File(getDirectory(), key);
      if (file.exists) file.delete();
    },
    async clear() {
      const directory = getDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
