// A receipt as a printable page and as plain text. `receipt` comes from useBuildReceipt().
import escapeHtml from 'escape-html';

const STYLE_SHEET = `
  body { max-width: 420px; margin: 32px auto; padding: 0 16px; font: 15px/1.5 system-ui, sans-serif; }
  header { margin-bottom: 16px; text-align: center; }
  h1, h2, p { margin: 0; }
  h1 { font-size: 22px; }
  h2 { margin-top: 16px; font-size: 17px; }
  table { width: 100%; padding: 8px 0; border-top: 1px solid silver; }
  th { font-weight: inherit; text-align: start; }
  td { text-align: end; }
  .strong { font-size: 17px; font-weight: bold; }
`;

function renderText(text) {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

function renderSection(lines) {
  const rows = lines.map(
    ({ label, value, isStrong }) =>
      `<tr class="${isStrong ? 'strong' : ''}"><th>${renderText(label)}</th><td>${renderText(value)}</td></tr>`,
  );
  return `<table>${rows.join('')}</table>`;
}

export function renderReceiptHtml({ title, gymName, gymAddress, state, sections }, { language, direction }) {
  return `<!doctype html>
<html lang="${language}" dir="${direction}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title>
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    <header>
      <h1>${renderText(gymName)}</h1>
      <p>${renderText(gymAddress)}</p>
      <h2>${renderText(title)}</h2>
      <p>${renderText(state)}</p>
    </header>
    ${sections.map(renderSection).join('\n')}
  </body>
</html>`;
}

export function renderReceiptText({ title, gymName, gymAddress, state, sections }) {
  const heading = [gymName, gymAddress, title, state].filter(Boolean).join('\n');
  const paragraphs = sections.map((lines) =>
    lines.map(({ label, value }) => `${label}: ${value}`).join('\n'),
  );
  return [heading, ...paragraphs].join('\n\n');
}
