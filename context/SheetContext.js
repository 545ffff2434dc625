import { createContext } from 'react';

/** True inside the topmost sheet. The sheets under it stay mounted, so they keep what was typed. */
export const IsTopSheetContext = createContext(true);
