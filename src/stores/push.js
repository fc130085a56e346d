import { create } from 'zustand';

/** `permission` is null until it has been read. `openPath` is the visible thread, whose notices are not shown. */
export const usePush = create(() => ({ permission: null, openPath: null }));
