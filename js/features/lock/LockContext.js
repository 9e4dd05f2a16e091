import {createContext, useContext} from 'react';

export const LockContext = createContext(null);

/** Returns `{isLocked, method}`. `method` is the device's enrolled biometric method, or null. */
export function useLock() {
  return useContext(LockContext);
}
