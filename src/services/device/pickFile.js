import { getDocumentAsync } from 'expo-document-picker';
import { readPickedFile } from './files';

/** Opens the system's file picker. Resolves to `{ name, size, readBytes() }`, or null when it is dismissed. */
export async function pickFile() {
  // No type filter: mail and drive apps label CSV files inconsistently, which would grey them out.
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets) return null;
  const [asset] = assets;
  return { name: asset.name, size: asset.size ?? 0, readBytes: () => readPickedFile(asset) };
}
