// Files in a browser.
import { downloadFile } from './downloadFile.web';
import { FILE_TYPES } from './fileTypes';

export async function readPickedFile(asset) {
  return new Uint8Array(await asset.file.arrayBuffer());
}

/** A browser holds picked files and downloads in memory only. */
export async function clearCachedFiles() {}

export async function saveTextFile(fileName, text, type) {
  downloadFile(fileName, new Blob([text], { type: FILE_TYPES[type].mimeType }));
}
