/** A clock that stands still until `set` (epoch milliseconds or ISO text) or `advance` moves it. */
export function createManualClock(startInstant) {
  let currentInstant = new Date(startInstant).getTime();
  return {
    now: () => currentInstant,
    set(instant) {
      currentInstant = new Date(instant).getTime();
    },
    advance(durationMs) {
      currentInstant += durationMs;
    },
  };
}
