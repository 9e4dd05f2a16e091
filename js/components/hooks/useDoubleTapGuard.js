import {useId} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 32;

// The latest accepted tap on any control.
let previousTap = null;

/** Returns null for a press by a keyboard or a screen reader, which has no position or a click count of 0. */
function getTap({pageX, pageY, timestamp, timeStamp, pointerType, detail} = {}) {
  if (pageX === undefined || detail === 0) {
    return null;
  }
  return {pageX, pageY, time: timestamp ?? timeStamp, clickCount: pointerType === 'mouse' ? detail : null};
}

function isDoubleTap(first, second) {
  if (second.clickCount !== null) {
    return second.clickCount > 1;
  }
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return second.time - first.time < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_RADIUS;
}

/**
 * Returns a press handler that calls `onPress`, except for the second tap of a double tap that began on another
 * control: the first tap has then moved this one under the finger. Repeated taps on one control all count.
 */
export function useDoubleTapGuard(onPress) {
  const controlId = useId();

  function handlePress(event) {
    const tap = getTap(event?.nativeEvent);
    if (tap && previousTap && previousTap.controlId !== controlId && isDoubleTap(previousTap, tap)) {
      return;
    }
    previousTap = tap && {...tap, controlId};
    onPress(event);
  }

  return onPress && handlePress;
}
