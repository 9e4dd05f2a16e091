import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../../theme/theme';

/** Plana's mark: a fundus with the optic disc, two arcades and the fovea. */
export function Logo({size = 64, color = 'onGradient'}) {
  const {colors} = useTheme();
  const stroke = {fill: 'none', stroke: colors[color], strokeWidth: 3.2, strokeLinecap: 'round'};
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Circle cx="32" cy="32" r="29.5" {...stroke} />
        <Path d="M48 20C38 11 20 16 18 32C20 48 38 53 48 44" {...stroke} />
        <Circle cx="18" cy="32" r="5.4" fill={colors[color]} />
        <Circle cx="38.5" cy="32" r="4" fill={colors.accent} />
      </Svg>
    </View>
  );
}
