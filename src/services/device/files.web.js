// Files in a browser.
import { downloadFile } from './downloadFile.web';
import { FILE_TYPES } from './fileTypes';

export async function readPickedFile(asset) {
  return new Uint8Array(await asset.file.arrayBuffer());
}

export async function saveTextFile(fileName, text, type) {
  downloadFile(fileName, new Blob([text], { type: FILE_TYPES[type].mimeType }));
}
