/** Holds the SMS, email and push messages that the stand-ins sent, as `{ id, channel, sentAt, ...fields }`. */
export function createOutbox(clock, onRecord) {
  let messages = [];
  let lastId = 0;
  return {
    record(fields) {
      lastId += 1;
      const message = { ...fields, id: lastId, sentAt: clock.now() };
      messages.push(message);
      onRecord?.(message);
      return message;
    },
    /** Returns the messages of `channel` ('sms', 'email' or 'push'), or all of them, oldest first. */
    list: (channel) => messages.filter((message) => !channel || message.channel === channel),
    clear() {
      messages = [];
    },
  };
}

/** An email port that writes straight to `outbox`, for code that runs without the local SMTP server. */
export function createRecordingEmailSender(outbox) {
  return {
    async send(email) {
      outbox.record({ channel: 'email', ...email });
    },
  };
}
