import { createContext } from 'react';

/** Whether the enclosing screen is the focused one. Screens below it and other tabs stay mounted. */
export const ScreenFocusContext = createContext(true);
