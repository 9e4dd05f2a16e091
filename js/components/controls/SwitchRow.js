import {View} from 'react-native';
import {createStyleHook} from '../../theme/theme';
import {RADII} from '../../theme/tokens';
import {ListRow} from '../lists/ListRow';

/** A ListRow that is one switch, so that the whole row is the touch target. */
export function SwitchRow({title, value, onChange, isDisabled, ...props}) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabled]}>
      <View style={[styles.thumb, value && styles.checkedThumb]} />
    </View>
  );
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      label={title}
      title={title}
      trailing={indicator}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = createStyleHook(({colors}) => ({
  track: {width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.chartNeutral},
  checkedTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.onGradient},
  checkedThumb: {backgroundColor: colors.onPrimary},
  disabled: {opacity: 0.5},
}));
