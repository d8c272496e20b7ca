import { createContext } from 'react';

/** Closes the work database, and shows the screen that shares it or sets it aside. */
export const CloseWorkContext = createContext<() => void>(() => undefined);
