import {View} from 'react-native';
import {createStyleHook, useTheme} from '../../theme/theme';
import {RADII} from '../../theme/tokens';
import {useAnimatedNumber} from './useAnimatedNumber';

/** A decorative bar, filled to `fraction`, with a tick at `markFraction`. Text beside it must give the numbers. */
export function ProgressBar({fraction, markFraction, color = 'brand'}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const shownFraction = useAnimatedNumber(fraction);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, {width: `${shownFraction * 100}%`, backgroundColor: colors[color]}]} />
      {markFraction > 0 && <View style={[styles.mark, {left: `${markFraction * 100}%`}]} />}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  track: {height: 8, borderRadius: RADII.pill, backgroundColor: colors.border},
  fill: {height: 8, borderRadius: RADII.pill},
  mark: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 14,
    marginLeft: -2,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
