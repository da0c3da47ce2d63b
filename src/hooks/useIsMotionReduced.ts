import {createContext, useContext} from 'react';

/** ThemeProvider supplies the system setting. */
export const MotionReducedContext = createContext(false);

export function useIsMotionReduced(): boolean {
  return useContext(MotionReducedContext);
}
