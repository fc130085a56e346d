import { composeSmsText } from '../domain/reminders/smsText.js';
import { getTranslator } from '../runtime/getTranslator.js';
import { renderCardHtml } from './renderCardHtml.js';

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ');
}

// RFC 8058: a mail client posts to this address when the reader chooses Unsubscribe.
function getUnsubscribeHeaders(url) {
  return { 'List-Unsubscribe': `<${url}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' };
}

function buildEmail({ settings }, message) {
  const { language, senderName, title, subject, body, html, path, emailFooter, unsubscribeUrl } = message;
  const t = getTranslator(language);
  const action = path && { label: t('deliveries.openApp'), url: settings.appUrl + path };
  const footerLink = unsubscribeUrl && { label: t('deliveries.unsubscribe'), url: unsubscribeUrl };
  const formatLink = (link) => link && `${link.label}: ${link.url}`;
  return {
    fromName: collapseWhitespace(senderName),
    subject: collapseWhitespace(subject),
    text: [body, formatLink(action), emailFooter, formatLink(footerLink)].filter(Boolean).join('\n\n'),
    html:
      html ??
      renderCardHtml({ language, heading: title, text: body, action, footer: emailFooter, footerLink }),
    headers: unsubscribeUrl ? getUnsubscribeHeaders(unsubscribeUrl) : {},
  };
}

export async function sendThroughPort(context, { channel, address }, recipient, message) {
  const { email, push, sms } = context.ports;
  const { title, body, path, smsFooter } = message;
  if (channel === 'email') return email.send({ to: address, ...buildEmail(context, message) });
  if (channel === 'push') return push.send(recipient.user.id, { token: address, title, body, path });
  return sms.send({
    to: address,
    text: composeSmsText({ senderName: title, text: body, footer: smsFooter }),
  });
}
