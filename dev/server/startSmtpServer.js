import { once } from 'node:events';
import { callbackify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../stack/stackConfig.js';

/** Accepts every email on `port` and records it in `outbox`. Returns `{ close }`. */
export async function startSmtpServer(port, outbox) {
  async function recordEmail(stream, session) {
    const { from, subject, text, html, headerLines } = await simpleParser(stream);
    outbox.record({
      channel: 'email',
      to: session.envelope.rcptTo.map(({ address }) => address).join(', '),
      fromName: from.value[0].name,
      subject,
      text,
      html: html || undefined,
      headerLines: headerLines.map(({ line }) => line),
    });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: callbackify(recordEmail),
  });
  await once(smtpServer.listen(port, LOOPBACK_HOST), 'listening');
  return { close: () => new Promise((resolve) => smtpServer.close(resolve)) };
}
