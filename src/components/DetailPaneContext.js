import { createContext } from 'react';

/** True inside the detail pane of a SplitView. */
export const DetailPaneContext = createContext(false);
