import { SendError } from '../../functions/ports/SendError.js';

/** A token that the stand-in treats as belonging to an uninstalled app. */
export const REVOKED_TOKEN = 'local:revoked-device-token';

/** The push port's stand-in: records each notification in the outbox. */
export default function createFakePush({ outbox }) {
  return {
    async send(userId, payload) {
      if (payload.token === REVOKED_TOKEN) throw new SendError('rejected');
      await outbox.record({ channel: 'push', userId, payload });
    },
  };
}
