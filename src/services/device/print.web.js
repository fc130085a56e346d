// Printing and sharing a document in a browser.
import { downloadFile } from './downloadFile.web';

const PRINT_FRAME_ID = 'print-frame';

/** Prints from a hidden frame, because window.print() would print the app. */
export async function printHtml(html) {
  // Some browsers return from print() while the dialog is open, so only the previous frame is removed.
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow.print();
}

/** Shares `text` where the browser has a share sheet, and otherwise downloads `html`. */
export async function shareHtml({ html, title, text }) {
  if (!navigator.share) {
    downloadFile(`${title}.html`, new Blob([html], { type: 'text/html;charset=utf-8' }));
    return;
  }
  try {
    await navigator.share({ title, text });
  } catch (error) {
    if (error.name !== 'AbortError') throw error;
  }
}
