// The open overlays, bottom first. Each is identified by its path: its ancestors' ids, then its own.
import { create } from 'zustand';

export const ROOT_OVERLAY_PATH = '/';

const useOverlays = create(() => ({ paths: [] }));

/** Adds `path` to the stack and returns the function that removes it. */
export function registerOverlay(path) {
  useOverlays.setState(({ paths }) => {
    // React runs a child's effect first, so descendants that mount together are already registered.
    const isDescendant = (otherPath) => otherPath.startsWith(path);
    return { paths: [...paths.filter((other) => !isDescendant(other)), path, ...paths.filter(isDescendant)] };
  });
  return () => useOverlays.setState(({ paths }) => ({ paths: paths.filter((other) => other !== path) }));
}

export function useTopOverlayPath() {
  return useOverlays((state) => state.paths.at(-1) ?? ROOT_OVERLAY_PATH);
}
