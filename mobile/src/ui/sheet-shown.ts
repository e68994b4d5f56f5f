import { createContext } from 'react';

/** Inside a phone's sheet, whether it has finished sliding in. Null anywhere else. */
export const SheetShown = createContext<boolean | null>(null);
