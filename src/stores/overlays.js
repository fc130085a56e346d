// The open overlays, bottom first. Each is identified by its path: its ancestors' ids, then its own.
import { createContext, useContext } from 'react';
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

const selectTopPath = (state) => state.paths.at(-1) ?? ROOT_OVERLAY_PATH;

export function getTopOverlayPath() {
  return selectTopPath(useOverlays.getState());
}

export function useTopOverlayPath() {
  return useOverlays(selectTopPath);
}
