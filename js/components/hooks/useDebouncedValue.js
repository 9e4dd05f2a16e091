import {useEffect, useState} from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Returns `value` once it has stopped changing, so that typing a word sends one request. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
