import { createContext } from 'react';

/** True while the lock screen hides the app. Content must not be announced to a screen reader then. */
export const IsLockedContext = createContext(false);
