// View props that translate touches and keys into partial GameInputs for `sendInput`.
import {FIELD_RADIUS, scaleVector, subtractVectors} from '../../../domain/games/geometry';

const ACTION_KEYS = [' ', 'Enter'];

/** `field` is the eye's `{left, top, size}` in points, relative to the view that gets these handlers. */
export function createTouchHandlers(field, sendInput) {
  const center = {x: field.left + field.size / 2, y: field.top + field.size / 2};
  const getFieldOffset = (point, origin) =>
    scaleVector(subtractVectors(point, origin), (2 * FIELD_RADIUS) / field.size);
  const endDrag = () => sendInput({dragOffset: null});
  let dragStart = null;

  function updateDrag({nativeEvent}) {
    const point = {x: nativeEvent.pageX, y: nativeEvent.pageY};
    dragStart ??= point;
    sendInput({dragOffset: getFieldOffset(point, dragStart)});
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      dragStart = null;
      updateDrag(event);
    },
    // Unlike the grant, this also fires for a tap that begins before the previous one ends.
    onResponderStart({nativeEvent}) {
      sendInput({tapPoint: getFieldOffset({x: nativeEvent.locationX, y: nativeEvent.locationY}, center)});
    },
    onResponderMove: updateDrag,
    onResponderRelease(event) {
      // A browser would follow the touch with emulated mouse events.
      if (event.cancelable) {
        event.preventDefault();
      }
      endDrag();
    },
    onResponderTerminate: endDrag,
  };
}

export function createKeyHandlers(sendInput) {
  const heldKeys = new Set();
  const getAxis = (negativeKey, positiveKey) => Number(heldKeys.has(positiveKey)) - Number(heldKeys.has(negativeKey));
  const sendDirection = () =>
    sendInput({keyDirection: {x: getAxis('ArrowLeft', 'ArrowRight'), y: getAxis('ArrowUp', 'ArrowDown')}});

  return {
    onKeyDown({nativeEvent: {key, repeat}}) {
      if (ACTION_KEYS.includes(key) && !repeat) {
        sendInput({isActionKeyPressed: true});
      }
      heldKeys.add(key);
      sendDirection();
    },
    onKeyUp({nativeEvent: {key}}) {
      heldKeys.delete(key);
      sendDirection();
    },
    onBlur() {
      heldKeys.clear();
      sendDirection();
    },
  };
}
