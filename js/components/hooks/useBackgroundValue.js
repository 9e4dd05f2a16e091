import {startTransition, useEffect, useState} from 'react';

/**
 * Follows `value` in a background render of its own. The render of useDeferredValue would be joined with that of
 * a screen that is being preloaded, and would wait for it.
 */
export function useBackgroundValue(value, initialValue = value) {
  const [backgroundValue, setBackgroundValue] = useState(initialValue);
  useEffect(() => startTransition(() => setBackgroundValue(value)), [value]);
  return backgroundValue;
}
