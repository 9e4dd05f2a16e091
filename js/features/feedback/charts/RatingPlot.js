import {View} from 'react-native';
import Svg, {Circle, Line, Polyline} from 'react-native-svg';
import {Text} from '../../../components/content/Text';
import {useMeasuredWidth} from '../../../components/hooks/useMeasuredWidth';
import {ZWISCH_LEVELS} from '../../../domain/feedback/autonomy';
import {getLevelY, layOutRatings, PLOT_HEIGHT} from '../../../domain/feedback/ratingPlot';
import {useTheme} from '../../../theme/theme';

/** One dot for each of `ratings`, oldest first. Its parent provides the text equivalent. */
export function RatingPlot({group, ratings}) {
  const {colors, groupColors} = useTheme();
  const [width, viewProps] = useMeasuredWidth();
  const {dots, radius, linePoints} = layOutRatings(ratings, width);
  const color = groupColors[group];
  return (
    <View aria-hidden {...viewProps} style={{minHeight: PLOT_HEIGHT}}>
      {width > 0 && (
        <>
          <Svg width="100%" height={PLOT_HEIGHT}>
            {ZWISCH_LEVELS.map(getLevelY).map((y) => (
              <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} strokeOpacity={0.7} />
            ))}
            <Polyline points={linePoints} fill="none" stroke={color} strokeOpacity={0.35} strokeWidth={2} />
            {dots.map(({x, y}) => (
              <Circle key={x} cx={x} cy={y} r={radius} fill={color} />
            ))}
          </Svg>
          {dots.length < ratings.length && (
            <Text variant="small" weight="regular" color="textMuted">
              The latest {dots.length} answers
            </Text>
          )}
        </>
      )}
    </View>
  );
}
