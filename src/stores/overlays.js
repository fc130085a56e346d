// The open overlays, bottom first. Each is identified by its path: its ancestors' ids, then its own.
import { createContext, useContext, useState } from 'react';
import { create } from 'zustand';

export const ROOT_OVERLAY_PATH = '/';

/** The path of the enclosing overlay. */
export const OverlayPathContext = createContext(ROOT_OVERLAY_PATH);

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

export function useIsInOverlay() {
  return useContext(OverlayPathContext) !== ROOT_OVERLAY_PATH;
}

/**
 * Returns `value`, but behind an open overlay its last value from before that opened. A layout that changed
 * on rotation would otherwise unmount the sheets that it contains, with their input.
 */
export function useValueHeldBehindOverlay(value) {
  const isInOverlay = useIsInOverlay();
  const [heldValue, setHeldValue] = useState(value);
  const currentValue = useOverlays(({ paths }) => (paths.length > 0 && !isInOverlay ? heldValue : value));
  if (currentValue !== heldValue) setHeldValue(currentValue);
  return currentValue;
}

const selectTopPath = (state) => state.paths.at(-1) ?? ROOT_OVERLAY_PATH;

export function getTopOverlayPath() {
  return selectTopPath(useOverlays.getState());
}

export function useTopOverlayPath() {
  return useOverlays(selectTopPath);
}
