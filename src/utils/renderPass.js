// A pass as a card to cut out. It names no plan or date, because its code stays valid across renewals.
import escapeHtml from 'escape-html';
import QRCode from 'qrcode';

const STYLE_SHEET = `
  body { font: 10pt/1.3 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere; }
  main { box-sizing: border-box; width: 54mm; min-height: 85mm; margin: 15mm auto; padding: 4mm;
    border: 1px dashed gray; border-radius: 3mm; }
  h1, h2, p { margin: 0; }
  h1, h2 { font-size: 12pt; }
  p { margin-top: 2mm; font-size: 8pt; }
`;

export async function renderPassHtml({ gymName, customerName, qrToken, hint }, { language, direction }) {
  const qrSvg = await QRCode.toString(qrToken, { type: 'svg' });
  return `<!doctype html>
<html lang="${language}" dir="${direction}">
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(customerName)}</title>
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    <main>
      <h1 dir="auto">${escapeHtml(gymName)}</h1>
      ${qrSvg}
      <h2 dir="auto">${escapeHtml(customerName)}</h2>
      <p>${escapeHtml(hint)}</p>
    </main>
  </body>
</html>`;
}
