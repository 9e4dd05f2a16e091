import {useEffect, useEffectEvent} from 'react';

/** Calls `onTimeout` once, `delayMs` after the component mounts, unless it has unmounted. */
export function useTimeout(onTimeout, delayMs) {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}
