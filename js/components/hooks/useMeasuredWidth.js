import {startTransition, useEffect, useRef, useState} from 'react';

/** Returns `[width, viewProps]`. `width` is 0 until the View that takes `viewProps` has been measured. */
export function useMeasuredWidth() {
  const ref = useRef(null);
  const [width, setWidth] = useState(0);
  // The website sends no layout event to a preloaded screen.
  useEffect(() => startTransition(() => setWidth(ref.current.offsetWidth ?? 0)), []);
  return [width, {ref, onLayout: (event) => setWidth(Math.round(event.nativeEvent.layout.width))}];
}
