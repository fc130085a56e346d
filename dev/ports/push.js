/** The push port's stand-in: records each notification in the outbox. */
export default function createFakePush({ outbox }) {
  return {
    async send(userId, payload) {
      await outbox.record({ channel: 'push', userId, payload });
    },
  };
}
