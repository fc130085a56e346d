const LINE_BREAK_OPPORTUNITY = '\u200b';

/** Returns `email` for display, where a long one wraps before its @ instead of within a word. */
export function formatEmail(email) {
  return email.replace('@', `${LINE_BREAK_OPPORTUNITY}@`);
}
