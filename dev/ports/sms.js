/** The SMS port's stand-in: records each message in the outbox. */
export default function createFakeSms({ outbox }) {
  return {
    async send({ to, text }) {
      await outbox.record({ channel: 'sms', to, text });
    },
  };
}
