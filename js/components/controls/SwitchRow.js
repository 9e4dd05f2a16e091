import {useEffect, useRef, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {createStyleHook} from '../../theme/theme';
import {RADII} from '../../theme/tokens';
import {useTransitionTo} from '../hooks/useTransitionTo';
import {ListRow} from '../lists/ListRow';

const TRANSITION_DURATION_MS = 160;
const THUMB_TRAVEL = 20;

function SwitchIndicator({isChecked, isDisabled}) {
  const styles = useStyles();
  const [progress] = useState(() => new Animated.Value(Number(isChecked)));
  const [thumbStyle] = useState(() => ({transform: [{translateX: Animated.multiply(progress, THUMB_TRAVEL)}]}));
  const animateTo = useTransitionTo(progress, TRANSITION_DURATION_MS);
  const wasCheckedRef = useRef(isChecked);

  useEffect(() => {
    if (isChecked !== wasCheckedRef.current) {
      wasCheckedRef.current = isChecked;
      animateTo(Number(isChecked));
    }
  }, [animateTo, isChecked]);

  return (
    <View style={[styles.track, isDisabled && styles.disabled]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.checkedTrack, {opacity: progress}]} />
      <Animated.View style={[styles.thumb, isChecked && styles.checkedThumb, thumbStyle]} />
    </View>
  );
}

/** A ListRow that is one switch, so that the whole row is the touch target. */
export function SwitchRow({title, value, onChange, isDisabled, ...props}) {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      label={title}
      title={title}
      trailing={<SwitchIndicator isChecked={Boolean(value)} isDisabled={isDisabled} />}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = createStyleHook(({colors}) => ({
  track: {width: 50, marginVertical: -3, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.chartNeutral},
  checkedTrack: {borderRadius: RADII.pill, backgroundColor: colors.primary},
  thumb: {width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.onGradient},
  checkedThumb: {backgroundColor: colors.onPrimary},
  disabled: {opacity: 0.5},
}));
