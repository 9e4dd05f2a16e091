import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Path, Text as SvgText} from 'react-native-svg';
import {Text} from '../../../components/content/Text';
import {Card} from '../../../components/layout/Card';
import {
  computeAutonomyTrend,
  countAnswers,
  getLevelScore,
  getNearestLevel,
  ZWISCH_LEVELS,
} from '../../../domain/feedback/autonomy';
import {countMonthsBetween, listLabeledPoints, positionTrendPoints} from '../../../domain/feedback/trendLayout';
import {formatMonth} from '../../../domain/progress/months';
import {formatCount, formatNumber} from '../../../domain/text/formatting';
import {ZWISCH_LEVEL_LABELS} from '../../../domain/text/labels';
import {useTheme} from '../../../theme/theme';
import {FONTS} from '../../../theme/tokens';

const LEVEL_HEIGHT = 38;
const LEVEL_LABEL_WIDTH = 84;
const FIRST_POINT_X = LEVEL_LABEL_WIDTH + 12;
const MONTH_LABEL_WIDTH = 50;
const MONTH_LABEL_HEIGHT = 12;
const HEIGHT = ZWISCH_LEVELS.length * LEVEL_HEIGHT + MONTH_LABEL_HEIGHT;

const getScoreY = (score) => (ZWISCH_LEVELS.length + 0.5 - score) * LEVEL_HEIGHT;

function describePoint({month, meanScore, answerCount}) {
  const level = ZWISCH_LEVEL_LABELS[getNearestLevel(meanScore)];
  return `${formatMonth(month, 'MMMM YYYY')}: ${level}, ${formatNumber(meanScore)} of 4, ${formatCount(answerCount, 'answer')}`;
}

function TrendPlot({trend, width}) {
  const {colors} = useTheme();
  const points = positionTrendPoints(trend, FIRST_POINT_X, width - MONTH_LABEL_WIDTH / 2);
  const linePath = `M${points.map(({x, meanScore}) => `${x} ${getScoreY(meanScore)}`).join('L')}`;
  const isWithinYear = countMonthsBetween(trend[0], trend.at(-1)) < 12;
  return (
    <Svg width={width} height={HEIGHT}>
      {ZWISCH_LEVELS.map((level) => {
        const y = getScoreY(getLevelScore(level));
        return <Line key={level} x1={LEVEL_LABEL_WIDTH} x2={width} y1={y} y2={y} stroke={colors.border} />;
      })}
      <Path d={`${linePath}V${getScoreY(1)}H${points[0].x}Z`} fill={colors.brand} fillOpacity={0.14} />
      <Path d={linePath} fill="none" stroke={colors.chartPrimary} strokeWidth={2.5} strokeLinejoin="round" />
      {points.map(({month, x, meanScore}) => (
        <Circle
          key={month}
          cx={x}
          cy={getScoreY(meanScore)}
          r={isWithinYear ? 4.5 : 3.5}
          fill={colors.chartPrimary}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      ))}
      {listLabeledPoints(points, MONTH_LABEL_WIDTH).map(({month, x}) => (
        <SvgText
          key={month}
          x={x}
          y={HEIGHT - 6}
          fill={colors.textMuted}
          fontFamily={FONTS.regular}
          fontSize={11}
          textAnchor="middle">
          {formatMonth(month, isWithinYear ? 'MMM' : 'MMM ’YY')}
        </SvgText>
      ))}
    </Svg>
  );
}

/** A card with the monthly mean level of `answers`, which must not be empty. */
export function AutonomyChart({answers}) {
  const [width, setWidth] = useState(0);
  const trend = computeAutonomyTrend(answers);
  return (
    <Card title="Autonomy over time">
      <View
        accessible
        role="img"
        aria-label={`Average level by month. ${trend.map(describePoint).join('. ')}`}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}>
        {ZWISCH_LEVELS.map((level) => (
          <View key={level} style={styles.levelLabel}>
            <Text variant="small" weight="regular" color="textMuted" allowFontScaling={false}>
              {ZWISCH_LEVEL_LABELS[level]}
            </Text>
          </View>
        ))}
        <View style={StyleSheet.absoluteFill}>{width > 0 && <TrendPlot trend={trend} width={width} />}</View>
      </View>
      <Text variant="caption" color="textMuted">
        Monthly average of {formatCount(countAnswers(answers), 'answer')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: {height: HEIGHT, flexDirection: 'column-reverse', paddingBottom: MONTH_LABEL_HEIGHT},
  levelLabel: {width: LEVEL_LABEL_WIDTH, height: LEVEL_HEIGHT, justifyContent: 'center'},
});
