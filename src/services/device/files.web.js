// Files in a browser.
import { downloadFile } from './downloadFile.web';

export async function readPickedFile(asset) {
  return new Uint8Array(await asset.file.arrayBuffer());
}

export async function saveCsvFile(fileName, text) {
  downloadFile(fileName, new Blob([text], { type: 'text/csv;charset=utf-8' }));
}
