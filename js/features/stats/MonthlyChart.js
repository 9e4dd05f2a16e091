import {scaleLinear} from 'd3-scale';
import {memo, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Svg, {Path, Text as SvgText} from 'react-native-svg';
import {useAnimatedNumber} from '../../components/charts/useAnimatedNumber';
import {useChartTextScale} from '../../components/charts/useChartTextScale';
import {Touchable} from '../../components/controls/Touchable';
import {useMeasuredWidth} from '../../components/hooks/useMeasuredWidth';
import {countBothRoles} from '../../domain/progress/logSummary';
import {formatMonth} from '../../domain/progress/months';
import {useTheme} from '../../theme/theme';
import {FONTS, MIN_TOUCH_SIZE} from '../../theme/tokens';

const HEIGHT = 136;
const BASELINE = HEIGHT - 22;
const LABEL_HEIGHT = 18;
const BAR_RADIUS = 6;
const BAR_WIDTH_FRACTION = 0.72;
const MAX_MONTH_WIDTH = 84;
// The edge of one more bar shows that the chart scrolls. A larger fraction would show the last digit of its count.
const PARTIAL_MONTH_FRACTION = 0.24;

/** Returns the outline of a bar from `top` to the baseline, with rounded top corners. */
function buildBarPath(x, width, top, cornerRadius) {
  const radius = Math.min(cornerRadius, BASELINE - top);
  return `M${x} ${BASELINE}V${top + radius}q0 ${-radius} ${radius} ${-radius}h${width - 2 * radius}q${radius} 0 ${radius} ${radius}V${BASELINE}Z`;
}

function getMonthWidth(monthCount, viewportWidth) {
  const maxVisibleCount = Math.max(Math.floor(viewportWidth / MIN_TOUCH_SIZE), 1);
  const visibleCount = monthCount <= maxVisibleCount ? monthCount : maxVisibleCount + PARTIAL_MONTH_FRACTION;
  return Math.min(viewportWidth / visibleCount, MAX_MONTH_WIDTH);
}

const describeMonth = ({month, primary, assisting}) =>
  `${formatMonth(month, 'MMMM YYYY')}: ${primary} primary, ${assisting} assisting`;

/** `width` and the other lengths are before the enlargement by `textScale`. */
function MonthBar({row, width, yScale, textScale, label}) {
  const {colors} = useTheme();
  const total = countBothRoles(row);
  const totalY = useAnimatedNumber(yScale(total));
  const primaryY = useAnimatedNumber(yScale(row.primary));
  const barWidth = width * BAR_WIDTH_FRACTION;
  const x = (width - barWidth) / 2;
  const labelProps = {
    x: width / 2,
    fill: colors.textMuted,
    fontFamily: FONTS.regular,
    fontSize: 12,
    textAnchor: 'middle',
  };
  return (
    <Svg width={width * textScale} height={HEIGHT * textScale} viewBox={`0 0 ${width} ${HEIGHT}`}>
      {row.assisting > 0 && <Path d={buildBarPath(x, barWidth, totalY, BAR_RADIUS)} fill={colors.chartSecondary} />}
      <Path
        d={buildBarPath(x, barWidth, primaryY, Math.max(BAR_RADIUS - (primaryY - totalY), 0))}
        fill={colors.chartPrimary}
      />
      <SvgText {...labelProps} y={totalY - 5}>
        {String(total)}
      </SvgText>
      <SvgText {...labelProps} y={HEIGHT - 5}>
        {label}
      </SvgText>
    </Svg>
  );
}

const MonthColumn = memo(({month, primary, assisting, maxCount, width, textScale, hasYearLabel, onOpenCases}) => {
  const row = {month, primary, assisting};
  const yScale = scaleLinear([0, maxCount], [BASELINE, LABEL_HEIGHT]);
  const label = formatMonth(month, hasYearLabel ? 'YYYY' : 'MMM');
  return (
    <View style={{height: HEIGHT * textScale}}>
      <View aria-hidden>
        {width > 0 && <MonthBar row={row} width={width} yScale={yScale} textScale={textScale} label={label} />}
      </View>
      <Touchable
        label={describeMonth(row)}
        onPress={() => onOpenCases({month})}
        style={[StyleSheet.absoluteFill, styles.button]}
      />
    </View>
  );
});

/** Stacked bars of `months`, each a button. A long fellowship scrolls sideways, starting at the latest month. */
export function MonthlyChart({months, onOpenCases}) {
  const scrollRef = useRef(null);
  const [viewportWidth, viewProps] = useMeasuredWidth();
  const textScale = useChartTextScale();
  const maxCount = Math.max(...months.map(countBothRoles), 1);
  const showLatestMonth = () => {
    scrollRef.current?.scrollToEnd({animated: false});
  };

  useEffect(showLatestMonth, [viewportWidth]);

  return (
    <View {...viewProps}>
      <ScrollView ref={scrollRef} horizontal onContentSizeChange={showLatestMonth}>
        {months.map((row) => (
          <MonthColumn
            key={row.month}
            {...row}
            maxCount={maxCount}
            width={getMonthWidth(months.length, viewportWidth / textScale)}
            textScale={textScale}
            hasYearLabel={months.length > 12 && row.month.endsWith('-01')}
            onOpenCases={onOpenCases}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({button: {borderRadius: BAR_RADIUS}});
