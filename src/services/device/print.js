// Printing and sharing a document on a phone.
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// iOS rejects with this code when the user closes the print dialog.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export async function printHtml(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    if (error.code !== PRINT_CANCELLED_CODE) throw error;
  }
}

/** Offers `html` as a PDF in the share sheet. */
export async function shareHtml({ html, title }) {
  const { uri } = await printToFileAsync({ html });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}
