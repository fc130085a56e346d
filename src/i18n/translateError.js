/** Returns the message for `{ reason, details }`, or null when there is no error. */
export function translateError(t, error) {
  if (!error) return null;
  const { reason, details = {} } = error;
  // `replace` keeps detail names such as "context" or "lng" from being read as i18next options.
  return t([`errors.${reason}`, 'errors.unexpected'], { replace: details, count: details.count });
}
