const REPEAT_GAP_MS = 4000;

/**
 * A camera reports a code on every frame. The returned `isNewScan(code, now)` is true only for a code that has
 * been out of view for REPEAT_GAP_MS, so a pass held in front of the camera is sent once.
 */
export function createScanFilter() {
  const lastSeenTimes = new Map();
  return function isNewScan(code, now) {
    for (const [seenCode, seenAt] of lastSeenTimes) {
      if (now - seenAt >= REPEAT_GAP_MS) lastSeenTimes.delete(seenCode);
    }
    const isNew = !lastSeenTimes.has(code);
    lastSeenTimes.set(code, now);
    return isNew;
  };
}
