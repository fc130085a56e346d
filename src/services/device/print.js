// Printing and sharing a document on a phone.
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { prepareExportFile } from './fileCache';

// iOS rejects with this code when the user closes the print dialog.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';
const UNSAFE_FILE_NAME_CHARACTER = /[^\p{L}\p{M}\p{N} -]/gu;

export async function printHtml(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    if (error.code !== PRINT_CANCELLED_CODE) throw error;
  }
}

/** Offers `html` in the share sheet, as a PDF named after `title`. */
export async function shareHtml({ html, title }) {
  const { uri } = await printToFileAsync({ html });
  const file = prepareExportFile(`${title.replace(UNSAFE_FILE_NAME_CHARACTER, '')}.pdf`);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}
