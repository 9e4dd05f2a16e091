import {useScrollToTop} from '@react-navigation/native';
import {useImperativeHandle, useRef} from 'react';

/** Returns the ref of a scrollable view that a press on the active tab scrolls to the top. It also sets `outerRef`. */
export function useTabScrollRef(outerRef) {
  const scrollRef = useRef(null);
  useImperativeHandle(outerRef, () => scrollRef.current);
  useScrollToTop(scrollRef);
  return scrollRef;
}
