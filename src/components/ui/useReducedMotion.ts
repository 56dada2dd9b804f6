import { createContext, useContext } from 'react';

export const ReducedMotionContext = createContext(false);

/** Returns the system's reduced-motion setting, as read by `UiProvider`. */
export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
