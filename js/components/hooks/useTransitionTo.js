import {useCallback} from 'react';
import {Animated, Easing} from 'react-native';
import {useServices} from '../../state/services';
import {useIsMotionReduced} from '../../theme/theme';

const EASING = Easing.out(Easing.cubic);

/** Returns `animateTo(toValue, onEnd?)` for an Animated `value`. With Reduce Motion on, the value changes at once. */
export function useTransitionTo(value, durationMs) {
  const useNativeDriver = useServices().clientType === 'app';
  const isMotionReduced = useIsMotionReduced();
  return useCallback(
    (toValue, onEnd) => {
      if (isMotionReduced) {
        value.setValue(toValue);
        onEnd?.();
      } else {
        Animated.timing(value, {toValue, duration: durationMs, easing: EASING, useNativeDriver}).start(onEnd);
      }
    },
    [value, durationMs, isMotionReduced, useNativeDriver],
  );
}
