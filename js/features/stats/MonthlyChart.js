import {scaleLinear} from 'd3-scale';
import {memo, useEffect, useMemo, useRef} from 'react';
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

/** The lengths are those before the enlargement by the text scale. */
const MonthBar = memo(({label, primary, assisting, left, width, yScale}) => {
  const {colors} = useTheme();
  const total = primary + assisting;
  const totalY = useAnimatedNumber(yScale(total));
  const primaryY = useAnimatedNumber(yScale(primary));
  const barWidth = width * BAR_WIDTH_FRACTION;
  const x = left + (width - barWidth) / 2;
  const labelProps = {
    x: left + width / 2,
    fill: colors.textMuted,
    fontFamily: FONTS.regular,
    fontSize: 12,
    textAnchor: 'middle',
  };
  return (
    <>
      {assisting > 0 && <Path d={buildBarPath(x, barWidth, totalY, BAR_RADIUS)} fill={colors.chartSecondary} />}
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
    </>
  );
});

function MonthBars({months, monthWidth, textScale}) {
  const maxCount = Math.max(...months.map(countBothRoles), 1);
  const yScale = useMemo(() => scaleLinear([0, maxCount], [BASELINE, LABEL_HEIGHT]), [maxCount]);
  const width = months.length * monthWidth;
  return (
    <Svg width={width * textScale} height={HEIGHT * textScale} viewBox={`0 0 ${width} ${HEIGHT}`}>
      {months.map(({month, primary, assisting}, index) => (
        <MonthBar
          key={month}
          label={formatMonth(month, months.length > 12 && month.endsWith('-01') ? 'YYYY' : 'MMM')}
          primary={primary}
          assisting={assisting}
          left={index * monthWidth}
          width={monthWidth}
          yScale={yScale}
        />
      ))}
    </Svg>
  );
}

const MonthButton = memo(({month, primary, assisting, onOpenCases}) => (
  <Touchable
    label={`${formatMonth(month, 'MMMM YYYY')}: ${primary} primary, ${assisting} assisting`}
    onPress={() => onOpenCases({month})}
    style={styles.button}
  />
));

/** Stacked bars of `months`, each a button. A long fellowship scrolls sideways, starting at the latest month. */
export function MonthlyChart({months, onOpenCases}) {
  const scrollRef = useRef(null);
  const [viewportWidth, viewProps] = useMeasuredWidth();
  const textScale = useChartTextScale();
  const monthWidth = getMonthWidth(months.length, viewportWidth / textScale);
  const showLatestMonth = () => {
    scrollRef.current?.scrollToEnd({animated: false});
  };

  useEffect(showLatestMonth, [viewportWidth]);

  return (
    <View {...viewProps}>
      <ScrollView ref={scrollRef} horizontal onContentSizeChange={showLatestMonth}>
        <View>
          <View aria-hidden style={{height: HEIGHT * textScale}}>
            {monthWidth > 0 && <MonthBars months={months} monthWidth={monthWidth} textScale={textScale} />}
          </View>
          <View style={[StyleSheet.absoluteFill, styles.buttons]}>
            {months.map((row) => (
              <MonthButton key={row.month} {...row} onOpenCases={onOpenCases} />
            ))}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({buttons: {flexDirection: 'row'}, button: {flex: 1, borderRadius: BAR_RADIUS}});
