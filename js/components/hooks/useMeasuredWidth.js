import {useLayoutEffect, useRef, useState} from 'react';

/** Returns `[width, viewProps]`. `width` is 0 in the first render, and is measured before that render is shown. */
export function useMeasuredWidth() {
  const ref = useRef(null);
  const [width, setWidth] = useState(0);
  useLayoutEffect(() => setWidth(ref.current.offsetWidth), []);
  return [width, {ref, onLayout: (event) => setWidth(Math.round(event.nativeEvent.layout.width))}];
}
