const SLICE_SIZE = 100;

/**
 * Calls `handleItem` for each item and yields to the event loop between slices. Hermes has no Worker, so this
 * is what keeps the screen responsive. Stops early once `signal` is aborted.
 */
export async function forEachInSlices(items, handleItem, { signal, onProgress } = {}) {
  for (let startIndex = 0; startIndex < items.length && !signal?.aborted; startIndex += SLICE_SIZE) {
    if (items.length > SLICE_SIZE) {
      onProgress?.(startIndex / items.length);
      await new Promise((resolve) => setTimeout(resolve));
    }
    for (const item of items.slice(startIndex, startIndex + SLICE_SIZE)) handleItem(item);
  }
}
