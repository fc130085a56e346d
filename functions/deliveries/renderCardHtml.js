// The layout of emails and of the unsubscribe page. Styles are inline because mail clients drop style sheets.
import escapeHtml from 'escape-html';
import { LANGUAGES } from '../domain/languages.js';

const STYLES = {
  body: "margin:0;padding:32px 16px;background:#F3F4F6;color:#111827;font:16px/1.5 Inter,system-ui,'Segoe UI',sans-serif",
  card: 'max-width:456px;margin:0 auto;padding:32px;border-radius:16px;border-top:6px solid #7C3AED;background:#FFFFFF',
  heading: 'margin:0;font-size:22px;line-height:1.3',
  text: 'margin:12px 0 0;overflow-wrap:anywhere',
  button:
    'display:inline-block;margin-top:24px;padding:12px 28px;border:0;border-radius:24px;background:#7C3AED;color:#FFFFFF;font:inherit;font-weight:700;text-decoration:none;cursor:pointer',
  footer: 'max-width:456px;margin:16px auto 0;color:#4B5563;font-size:13px;text-align:center',
  footerLink: 'color:#4B5563',
};

function renderLink({ label, url }, style) {
  return `<a href="${escapeHtml(url)}" style="${style}">${escapeHtml(label)}</a>`;
}

function renderAction(action) {
  if (action.url) return renderLink(action, STYLES.button);
  return `<form method="post"><button name="action" value="${escapeHtml(action.value)}" style="${STYLES.button}">${escapeHtml(action.label)}</button></form>`;
}

/** Escapes every value. `action` and `footerLink` are `{ label, url }`; a `{ label, value }` action posts the page. */
export function renderCardHtml({ language, heading, text, action, footer = '', footerLink }) {
  // Mail clients also drop the attributes of <html>, so the card and the footer repeat `dir`.
  const { direction } = LANGUAGES[language];
  return `<!doctype html>
<html lang="${language}" dir="${direction}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(heading)}</title>
</head>
<body style="${STYLES.body}">
<div role="main" dir="${direction}" style="${STYLES.card}">
<h1 dir="auto" style="${STYLES.heading}">${escapeHtml(heading)}</h1>
<p dir="auto" style="${STYLES.text}">${escapeHtml(text).replaceAll('\n', '<br>')}</p>
${action ? renderAction(action) : ''}
</div>
<p dir="${direction}" style="${STYLES.footer}">${escapeHtml(footer)} ${footerLink ? renderLink(footerLink, STYLES.footerLink) : ''}</p>
</body>
</html>`;
}
