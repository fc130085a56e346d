const POLL_INTERVAL_MS = 5000;

/** A clock that follows the dev server's, so the app and the functions agree on the time. */
export function createDevClock(devServerUrl, initialOffsetMs) {
  let offsetMs = initialOffsetMs;

  async function fetchOffset() {
    // While offline, the last known offset stays in effect.
    const response = await fetch(`${devServerUrl}/dev/clock`).catch(() => null);
    if (response?.ok) ({ offsetMs } = await response.json());
  }

  setInterval(fetchOffset, POLL_INTERVAL_MS);
  return {
    now: () => Date.now() + offsetMs,
    setOffset(newOffsetMs) {
      offsetMs = newOffsetMs;
    },
  };
}
