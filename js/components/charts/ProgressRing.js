import {View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {useTheme} from '../../theme/theme';
import {Text} from '../content/Text';
import {useAnimatedNumber} from './useAnimatedNumber';

/** A ring around a whole `percent`. `isOnGradient` selects the colors for the teal header. */
export function ProgressRing({label, percent, size = 72, isOnGradient = false}) {
  const {colors} = useTheme();
  const shownPercent = useAnimatedNumber(percent);
  return (
    <View accessible role="img" aria-label={`${label}: ${percent}%`}>
      <CircularProgress
        size={size}
        width={size / 10}
        fill={shownPercent}
        rotation={0}
        lineCap="round"
        tintColor={isOnGradient ? colors.gradientHighlight : colors.brand}
        backgroundColor={isOnGradient ? colors.gradientTrack : colors.border}>
        {() => (
          <Text
            weight="bold"
            color={isOnGradient ? 'onGradient' : 'text'}
            allowFontScaling={false}
            style={{fontSize: size / 4, lineHeight: size / 3}}>
            {Math.round(shownPercent)}%
          </Text>
        )}
      </CircularProgress>
    </View>
  );
}
