import { createContext } from 'react';

/** How much of the screen's lower edge the home bar and the floating tab bar cover. */
export const BottomSpaceContext = createContext(0);
