import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Line, Path, Rect, Text as SvgText} from 'react-native-svg';
import {useChartTextScale} from '../../../components/charts/useChartTextScale';
import {useMeasuredWidth} from '../../../components/hooks/useMeasuredWidth';
import {parseDate} from '../../../domain/calendar/dates';
import {buildCurve} from '../../../domain/progress/curves';
import {countDays, listLeaves} from '../../../domain/progress/trainingDays';
import {formatNumber} from '../../../domain/text/formatting';
import {useIsWideLayout, useTheme} from '../../../theme/theme';
import {getSeriesColor, FONTS} from '../../../theme/tokens';
import {getPaceLabelPosition, LABEL_FONT_SIZE, layOutCurve, truncateLine} from './curveLayout';

const MIN_LEAVE_LABEL_WIDTH = 32;

function Label({color = 'textMuted', weight = 'regular', ...props}) {
  const {colors} = useTheme();
  return (
    <SvgText
      fill={colors[color]}
      fontFamily={FONTS[weight]}
      fontSize={LABEL_FONT_SIZE}
      textAnchor="middle"
      {...props}
    />
  );
}

function describeCompletion({isMet}, {date}, fellowship) {
  const month = parseDate(date).format('MMM YYYY');
  return isMet ? `Met ${month}` : `Projected ${month}${date > fellowship.end ? ', after the end' : ''}`;
}

function Axes({layout: {plot, getX, getY, countTicks, monthTicks}}) {
  const {colors} = useTheme();
  return (
    <>
      {countTicks.map((count) => (
        <G key={count}>
          <Line x1={plot.left} x2={plot.right} y1={getY(count)} y2={getY(count)} stroke={colors.border} />
          <Label x={plot.left - 8} y={getY(count) + 4} textAnchor="end">
            {formatNumber(count)}
          </Label>
        </G>
      ))}
      {monthTicks.map(({day, label}, index) => (
        <Label
          key={day}
          x={getX(day)}
          y={plot.bottom + 18}
          textAnchor={index === monthTicks.length - 1 ? 'end' : 'middle'}>
          {label}
        </Label>
      ))}
    </>
  );
}

function LeaveBands({fellowship, layout: {plot, getX}}) {
  const {colors} = useTheme();
  return listLeaves(fellowship).map(({start, end}) => {
    const x = getX(countDays(fellowship.start, start) - 1);
    const width = getX(countDays(fellowship.start, end)) - x;
    return (
      <G key={start}>
        <Rect
          x={x}
          y={plot.top}
          width={width}
          height={plot.bottom - plot.top}
          fill={colors.chartNeutral}
          opacity={0.25}
        />
        {width >= MIN_LEAVE_LABEL_WIDTH && (
          <Label x={x + width / 2} y={plot.bottom - 4}>
            Leave
          </Label>
        )}
      </G>
    );
  });
}

function EvenPace({points, isLate, layout: {plot, getY, buildPath}}) {
  const {colors} = useTheme();
  const {x, y} = getPaceLabelPosition(plot, getY(points.at(-1).count), isLate);
  return (
    <>
      <Path d={buildPath(points)} fill="none" stroke={colors.textMuted} strokeWidth={1.2} opacity={0.75} />
      <Label x={x} y={y} textAnchor="end">
        Even pace
      </Label>
    </>
  );
}

/** The mark and label of the day on which the minimum was or will be reached, and the dotted line to a future one. */
function Completion({progress, curve: {points, completion}, fellowship, layout}) {
  const {colors} = useTheme();
  const {plot, getX, getY, fitLabel, buildPath} = layout;
  const lastDay = countDays(fellowship.start, fellowship.end);
  const projection = truncateLine([points.at(-1), {day: completion.day, count: progress.minimum}], 'day', lastDay);
  const text = describeCompletion(progress, completion, fellowship);
  return (
    <>
      {!progress.isMet && (
        <Path
          d={buildPath(projection)}
          fill="none"
          stroke={colors.chartPrimary}
          strokeWidth={2}
          strokeDasharray="3 4"
        />
      )}
      {progress.isMet && (
        <Path
          d={`M${getX(completion.day)} ${plot.top - 8}V${getY(progress.minimum)}`}
          stroke={colors.accent}
          strokeDasharray="2 3"
        />
      )}
      {completion.day <= lastDay && (
        <Circle cx={getX(completion.day)} cy={getY(progress.minimum)} r={5} fill={colors.accent} />
      )}
      <Label {...fitLabel(completion.day, text)} y={plot.top - 13} color="text" weight="semibold">
        {text}
      </Label>
    </>
  );
}

/** `width` and `height` are the size before the enlargement by `textScale`. */
function Plot({progress, curve, fellowship, earlierCurves, width, height, textScale}) {
  const {colors} = useTheme();
  const {minimum, count} = progress;
  const maxCount = Math.max(minimum, count, ...earlierCurves.map((earlier) => earlier.count));
  const layout = layOutCurve({width, height, fellowship, minimum, maxCount});
  const {plot, getX, getY, buildPath} = layout;
  const isLate = !curve.completion || curve.completion.date > fellowship.end;
  const curvePath = buildPath(curve.points);
  return (
    <Svg width={width * textScale} height={height * textScale} viewBox={`0 0 ${width} ${height}`}>
      <LeaveBands fellowship={fellowship} layout={layout} />
      <Axes layout={layout} />
      <Path d={`${curvePath}V${plot.bottom}Z`} fill={colors.brand} opacity={0.16} />
      <EvenPace points={curve.pacePoints} isLate={isLate} layout={layout} />
      {earlierCurves.map(({fellow, points}, index) => (
        <Path
          key={fellow.id}
          d={buildPath(truncateLine(points, 'count', maxCount))}
          fill="none"
          stroke={colors[getSeriesColor(index)]}
          strokeWidth={1.5}
          opacity={0.6}
        />
      ))}
      <Path
        d={curvePath}
        fill="none"
        stroke={colors.chartPrimary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {curve.completion && <Completion progress={progress} curve={curve} fellowship={fellowship} layout={layout} />}
      <Circle
        cx={getX(curve.points.at(-1).day)}
        cy={getY(count)}
        r={5.5}
        fill={colors.chartPrimary}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </Svg>
  );
}

/** One requirement's cumulative count over the whole fellowship, against an even pace and any `earlierCurves`. */
export function CurveChart({progress, fellowship, date, earlierCurves = []}) {
  const height = useIsWideLayout() ? 220 : 156;
  const textScale = useChartTextScale();
  const [width, viewProps] = useMeasuredWidth();
  const curve = useMemo(() => buildCurve(progress, fellowship, date), [progress, fellowship, date]);
  const sentences = [
    `Cumulative count: ${formatNumber(progress.count)} of ${formatNumber(progress.minimum)}`,
    `Even pace: ${formatNumber(progress.expectedCount)}`,
    curve.completion && describeCompletion(progress, curve.completion, fellowship),
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={sentences.filter(Boolean).join('. ')}
      {...viewProps}
      style={{height: height * textScale}}>
      {width > 0 && (
        <Plot
          progress={progress}
          curve={curve}
          fellowship={fellowship}
          earlierCurves={earlierCurves}
          width={width / textScale}
          height={height}
          textScale={textScale}
        />
      )}
    </View>
  );
}
