/** Handles the rejection of background work that runs again on reconnect. */
export function logUnlessOffline(error) {
  if (error.reason !== 'offline') console.error(error);
}
