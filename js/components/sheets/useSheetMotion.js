import {useContext, useEffect, useEffectEvent, useRef, useState} from 'react';
import {Animated, useWindowDimensions} from 'react-native';
import {useServices} from '../../state/services';
import {useTransitionTo} from '../hooks/useTransitionTo';
import {LayerExitContext} from './OverlayHost';

// The website's Modal has no exit transition, so its entrance is also slight.
const TRANSITIONS = {app: {initialFraction: 1, durationMs: 240}, web: {initialFraction: 0.08, durationMs: 140}};
const DIALOG_SLIDE_DISTANCE = 32;
const DISMISSAL_HEIGHT_FRACTION = 1 / 3;
const FLICK_MIN_DISTANCE = 32;
const FLICK_MIN_POINTS_PER_MS = 0.5;

function isDismissal({distance, durationMs}, sheetHeight) {
  const isFlick = distance >= FLICK_MIN_DISTANCE && distance / durationMs >= FLICK_MIN_POINTS_PER_MS;
  return isFlick || distance >= sheetHeight * DISMISSAL_HEIGHT_FRACTION;
}

/** `hiddenFraction` is 0 while the sheet is open, and 1 when it is below the window. */
function createMotion(initialFraction, initialHeight) {
  const hiddenFraction = new Animated.Value(initialFraction);
  const height = new Animated.Value(initialHeight);
  const opacity = Animated.subtract(1, hiddenFraction);
  const motionStyles = {
    backdrop: {opacity},
    sheet: {transform: [{translateY: Animated.multiply(hiddenFraction, height)}]},
    dialog: {opacity, transform: [{translateY: Animated.multiply(hiddenFraction, DIALOG_SLIDE_DISTANCE)}]},
  };
  return {hiddenFraction, height, motionStyles};
}

/**
 * Slides a sheet in and out, and calls `onOpen` once it is in position.
 * The sheet takes `measureSheet` as its onLayout, and its handle takes `dragHandlers`.
 */
export function useSheetMotion({onOpen, onDismiss}) {
  const {initialFraction, durationMs} = TRANSITIONS[useServices().clientType];
  const finishExit = useContext(LayerExitContext);
  const heightRef = useRef(useWindowDimensions().height);
  const dragStartRef = useRef(null);
  const [{hiddenFraction, height, motionStyles}] = useState(() => createMotion(initialFraction, heightRef.current));
  const animateTo = useTransitionTo(hiddenFraction, durationMs);

  const finishEntrance = useEffectEvent(onOpen);
  useEffect(() => {
    if (finishExit) {
      animateTo(1, finishExit);
    } else {
      animateTo(0, () => finishEntrance());
    }
  }, [animateTo, finishExit]);

  function measureSheet({nativeEvent: {layout}}) {
    heightRef.current = layout.height;
    height.setValue(layout.height);
  }

  const getDrag = ({nativeEvent: {pageY, timestamp}}) => ({
    distance: Math.max(pageY - dragStartRef.current.pageY, 0),
    durationMs: timestamp - dragStartRef.current.timestamp,
  });

  const dragHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({nativeEvent: {pageY, timestamp}}) {
      dragStartRef.current = {pageY, timestamp};
    },
    onResponderMove: (event) => hiddenFraction.setValue(getDrag(event).distance / heightRef.current),
    onResponderRelease(event) {
      // The owner can refuse the dismissal. If it accepts, the exit transition replaces this one.
      animateTo(0);
      if (isDismissal(getDrag(event), heightRef.current)) {
        onDismiss();
      }
    },
    onResponderTerminate: () => animateTo(0),
  };

  return {isClosed: finishExit !== null, motionStyles, measureSheet, dragHandlers};
}
