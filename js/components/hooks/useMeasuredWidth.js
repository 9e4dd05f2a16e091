import {useState} from 'react';

/** Returns `[width, viewProps]`. `width` is 0 until the View that takes `viewProps` has been measured. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  return [width, {onLayout: (event) => setWidth(event.nativeEvent.layout.width)}];
}
