import { createContext } from 'react';

/** What the Enter key does in a form's one-line fields, if anything. */
export const EnterContext = createContext<(() => void) | undefined>(undefined);
