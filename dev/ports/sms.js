import { parsePhone } from '../../functions/domain/phone.js';
import { SendError } from '../../functions/ports/SendError.js';
import { hashWithSecret } from '../../functions/runtime/hashWithSecret.js';

const SIGNATURE_HEADER = 'x-sms-signature';

function signBody(settings, body) {
  return hashWithSecret({ settings }, 'fakeSms', body);
}

/** Returns the fetch() options with which the fake provider would post a reply to the `smsInbound` function. */
export function createInboundRequest(settings, { from, text }) {
  const body = JSON.stringify({ from, text });
  const headers = { 'content-type': 'application/json', [SIGNATURE_HEADER]: signBody(settings, body) };
  return { method: 'POST', headers, body };
}

/** The SMS port's stand-in: records each message in the outbox. */
export default function createFakeSms({ outbox, settings }) {
  return {
    async send({ to, text }) {
      if (parsePhone(to) !== to) throw new SendError('rejected');
      await outbox.record({ channel: 'sms', to, text });
    },
    async parseInbound({ headers, rawBody }) {
      return headers[SIGNATURE_HEADER] === signBody(settings, rawBody) ? JSON.parse(rawBody) : null;
    },
  };
}
