import {scaleBand, scaleLinear} from 'd3-scale';
import {useRef, useState} from 'react';
import {ScrollView} from 'react-native';
import Svg, {G, Path, Text as SvgText} from 'react-native-svg';
import {countBothRoles} from '../../domain/progress/logSummary';
import {formatMonth} from '../../domain/progress/months';
import {useTheme} from '../../theme/theme';
import {FONTS} from '../../theme/tokens';

const HEIGHT = 136;
const BASELINE = HEIGHT - 22;
const LABEL_HEIGHT = 18;
const BAR_RADIUS = 6;
const MIN_MONTH_WIDTH = 36;
const MAX_MONTH_WIDTH = 84;
// The edge of one more bar shows that the chart scrolls. A larger fraction would show the last digit of its count.
const PARTIAL_MONTH_FRACTION = 0.24;

/** Returns the outline of a bar from `top` to the baseline, with rounded top corners. */
function buildBarPath(x, width, top, cornerRadius) {
  const radius = Math.min(cornerRadius, BASELINE - top);
  return `M${x} ${BASELINE}V${top + radius}q0 ${-radius} ${radius} ${-radius}h${width - 2 * radius}q${radius} 0 ${radius} ${radius}V${BASELINE}Z`;
}

function getMonthWidth(monthCount, viewportWidth) {
  const maxVisibleCount = Math.max(Math.floor(viewportWidth / MIN_MONTH_WIDTH), 1);
  const visibleCount = monthCount <= maxVisibleCount ? monthCount : maxVisibleCount + PARTIAL_MONTH_FRACTION;
  return Math.min(viewportWidth / visibleCount, MAX_MONTH_WIDTH);
}

const describeMonth = ({month, primary, assisting}) =>
  `${formatMonth(month, 'MMMM YYYY')}: ${primary} primary, ${assisting} assisting`;

/** Stacked bars of `months`. A long fellowship scrolls sideways, starting at the latest month. */
export function MonthlyChart({months}) {
  const {colors} = useTheme();
  const scrollRef = useRef(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const width = months.length * getMonthWidth(months.length, viewportWidth);
  const xScale = scaleBand(
    months.map((row) => row.month),
    [0, width],
  )
    .paddingInner(0.28)
    .paddingOuter(0.14);
  const yScale = scaleLinear([0, Math.max(...months.map(countBothRoles), 1)], [BASELINE, LABEL_HEIGHT]);
  const labelProps = {fill: colors.textMuted, fontFamily: FONTS.regular, fontSize: 12, textAnchor: 'middle'};

  const showLatestMonth = () => scrollRef.current?.scrollToEnd({animated: false});

  function handleLayout(event) {
    setViewportWidth(event.nativeEvent.layout.width);
    showLatestMonth();
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      accessible
      role="img"
      tabIndex={0}
      aria-label={`Cases by month. ${months.map(describeMonth).join('. ')}`}
      onLayout={handleLayout}
      onContentSizeChange={showLatestMonth}>
      <Svg width={width} height={HEIGHT}>
        {months.map((row) => {
          const x = xScale(row.month);
          const barWidth = xScale.bandwidth();
          const total = countBothRoles(row);
          const assistingHeight = yScale(row.primary) - yScale(total);
          const showsYear = months.length > 12 && row.month.endsWith('-01');
          return (
            <G key={row.month}>
              {row.assisting > 0 && (
                <Path d={buildBarPath(x, barWidth, yScale(total), BAR_RADIUS)} fill={colors.chartSecondary} />
              )}
              <Path
                d={buildBarPath(x, barWidth, yScale(row.primary), Math.max(BAR_RADIUS - assistingHeight, 0))}
                fill={colors.chartPrimary}
              />
              <SvgText {...labelProps} x={x + barWidth / 2} y={yScale(total) - 5}>
                {String(total)}
              </SvgText>
              <SvgText {...labelProps} x={x + barWidth / 2} y={HEIGHT - 5}>
                {formatMonth(row.month, showsYear ? 'YYYY' : 'MMM')}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </ScrollView>
  );
}
