import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../../dev/stack/stackConfig.js';
import { createSmtpSender } from '../../functions/ports/createSmtpSender.js';

export function createSmtpReply(responseCode) {
  return Object.assign(new Error(`Scripted reply ${responseCode}`), { responseCode });
}

/**
 * Starts an SMTP server on a free loopback port, with the production `sender` pointed at it. `onRecipient(address)`
 * may throw createSmtpReply(). `onMessage(address, dropConnection)` runs after storing, before the reply.
 */
export async function startScriptedSmtpServer({ onRecipient, onMessage } = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: callbackify(async ({ address }, _session) => onRecipient?.(address)),
    onData: callbackify(async (stream, session) => {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await buffer(stream) });
      const dropConnection = () => [...smtpServer.connections].find(({ id }) => id === session.id).close();
      await onMessage?.(recipients[0], dropConnection);
    }),
  });
  await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening');
  const url = `smtp://${LOOPBACK_HOST}:${smtpServer.server.address().port}`;
  const createSender = () => createSmtpSender({ url, from: 'hello@gymnook.example' });
  const sender = createSender();
  return {
    sender,
    createSender,
    listRecipients: () => messages.flatMap(({ recipients }) => recipients),
    readEmails: () => Promise.all(messages.map(({ source }) => simpleParser(source))),
    async close() {
      await sender.close();
      await new Promise((resolve) => smtpServer.close(resolve));
    },
  };
}
