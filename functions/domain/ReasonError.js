/** An expected refusal. The app translates `reason` and interpolates `details` into the message. */
export class ReasonError extends Error {
  constructor(reason, details = {}) {
    super(`Refused with reason=${reason}`);
    this.name = 'ReasonError';
    this.reason = reason;
    this.details = details;
  }
}

export function assertReason(condition, reason, details) {
  if (!condition) throw new ReasonError(reason, details);
}
