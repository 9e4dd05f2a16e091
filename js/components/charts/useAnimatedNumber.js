import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useIsMotionReduced} from '../../theme/theme';

const TIMING = {duration: 450, easing: Easing.out(Easing.cubic), useNativeDriver: false};

/**
 * Returns a number that starts at `target` and moves to each new one. On a hidden screen, it waits until the screen
 * is shown. Each frame renders the caller, so call it in a leaf component.
 */
export function useAnimatedNumber(target) {
  const isMotionReduced = useIsMotionReduced();
  const [value, setValue] = useState(target);
  const valueRef = useRef(target);

  useFocusEffect(
    useCallback(() => {
      function showValue(nextValue) {
        valueRef.current = nextValue;
        setValue(nextValue);
      }

      if (isMotionReduced || valueRef.current === target) {
        showValue(target);
        return undefined;
      }
      const animatedValue = new Animated.Value(valueRef.current);
      animatedValue.addListener((frame) => showValue(frame.value));
      const animation = Animated.timing(animatedValue, {...TIMING, toValue: target});
      animation.start(({finished}) => finished && showValue(target));
      return () => animation.stop();
    }, [target, isMotionReduced]),
  );

  return isMotionReduced ? target : value;
}
