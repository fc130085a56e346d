import assert from 'node:assert/strict';
import { test } from 'node:test';
import createFakeSms, { createInboundRequest } from '../../../dev/ports/sms.js';
import { createOutbox } from '../../../dev/server/createOutbox.js';
import { SendError } from '../../../functions/ports/SendError.js';
import { describeEmailContract } from '../../contracts/emailContract.js';
import { describeSmsContract } from '../../contracts/smsContract.js';
import { createSmtpReply, startScriptedSmtpServer } from '../../support/startScriptedSmtpServer.js';

const EMAIL = { to: 'ana@example.com', fromName: 'Foundry', subject: 'Hello', text: 'Hello' };

describeEmailContract('SMTP', async (t) => {
  const rejectedAddress = 'nobody@example.com';
  const smtp = await startScriptedSmtpServer({
    onRecipient(address) {
      if (address === rejectedAddress) throw createSmtpReply(550);
    },
  });
  t.after(smtp.close);
  const stoppedSmtp = await startScriptedSmtpServer();
  await stoppedSmtp.close();
  return {
    ...smtp,
    port: smtp.sender,
    unavailablePort: stoppedSmtp.createSender(),
    address: EMAIL.to,
    rejectedAddress,
  };
});

describeSmsContract('stand-in', () => {
  const outbox = createOutbox({ now: () => 0 });
  const settings = { hashSecret: 'secret' };
  return {
    port: createFakeSms({ outbox, settings }),
    phone: '+15125550143',
    rejectedPhone: '+1512',
    readMessages: () => outbox.list('sms').map(({ to, text }) => ({ to, text })),
    createInboundRequest(message) {
      const { headers, body } = createInboundRequest(settings, message);
      return { headers, rawBody: Buffer.from(body) };
    },
  };
});

test('a temporary SMTP refusal is reported as unavailable', async (t) => {
  const smtp = await startScriptedSmtpServer({ onRecipient: () => Promise.reject(createSmtpReply(451)) });
  t.after(smtp.close);
  await assert.rejects(smtp.sender.send(EMAIL), { kind: 'unavailable' });
});

test('a connection that drops after the email is neither repeated nor reported as unsent', async (t) => {
  const smtp = await startScriptedSmtpServer({ onMessage: (_address, dropConnection) => dropConnection() });
  t.after(smtp.close);
  await assert.rejects(smtp.sender.send(EMAIL), (error) => !(error instanceof SendError));
  assert.deepEqual(smtp.listRecipients(), [EMAIL.to]);
});
