import { createContext } from 'react';

/** The height of the tab bar under the current screen, or `undefined` when it has none. */
export const TabBarHeightContext = createContext<number | undefined>(undefined);
