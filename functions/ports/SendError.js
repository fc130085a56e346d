/**
 * A failure after which the message has certainly not been sent. The email, SMS and push adapters throw it with
 * `kind` 'rejected' (a bad address or token; not retried) or 'unavailable' (retried later). Any other error
 * means that the outcome is unknown, and the message is never repeated.
 */
export class SendError extends Error {
  constructor(kind, options) {
    super(`The message was not sent: kind=${kind}`, options);
    this.name = 'SendError';
    this.kind = kind;
  }
}
