import {useCallback, useInsertionEffect, useRef} from 'react';

/** Returns a function of constant identity that calls the latest committed `callback`. Do not call it in a render. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useInsertionEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callbackArguments) => callbackRef.current(...callbackArguments), []);
}
