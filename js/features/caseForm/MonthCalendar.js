import {View} from 'react-native';
import {Text} from '../../components/content/Text';
import {Touchable} from '../../components/controls/Touchable';
import {Row} from '../../components/layout/Layout';
import {parseDate} from '../../domain/calendar/dates';
import {SHORT_WEEKDAY_NAMES} from '../../domain/calendar/weeklySchedule';
import {listCalendarWeeks} from '../../domain/cases/dateOptions';
import {useIsNarrowLayout} from '../../theme/layout';
import {createStyleHook} from '../../theme/theme';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../theme/tokens';

// Seven columns have no room for larger text.
const MAX_FONT_SCALE = 1.4;

function DayCell({date, isSelected, isToday, isAllowed, onSelect}) {
  const styles = useStyles();
  const day = parseDate(date);
  const color = isAllowed ? 'text' : 'chartNeutral';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={day.format('dddd, MMMM D')}
      isDisabled={!isAllowed}
      onPress={() => onSelect(date)}
      style={styles.cell}>
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          weight={isSelected || isToday ? 'bold' : 'medium'}
          color={isSelected ? 'onPrimary' : color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {day.date()}
        </Text>
      </View>
    </Touchable>
  );
}

/** The days of `month`. Its height is the same for every month, so that the controls above it do not move. */
export function MonthCalendar({month, value, today, isAllowed, onSelect}) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const title = parseDate(`${month}-01`).format('MMMM YYYY');
  const renderCell = (date, weekday) =>
    date ? (
      <DayCell
        key={weekday}
        date={date}
        isSelected={date === value}
        isToday={date === today}
        isAllowed={isAllowed(date)}
        onSelect={onSelect}
      />
    ) : (
      <View key={weekday} style={styles.cell} />
    );
  return (
    <View role="radiogroup" aria-label={title} style={[styles.calendar, isNarrow && styles.narrowCalendar]}>
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Row aria-hidden gap="none">
        {SHORT_WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            variant="small"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}>
            {name}
          </Text>
        ))}
      </Row>
      {listCalendarWeeks(month).map((week, weekIndex) => (
        <Row key={weekIndex} gap="none">
          {week.map(renderCell)}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({colors, cardShadow}) => ({
  calendar: {
    padding: SPACING.sm,
    paddingTop: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  // Seven touch targets need the whole width of a small phone.
  narrowCalendar: {marginHorizontal: -SPACING.md, paddingHorizontal: 0},
  weekday: {flex: 1, paddingTop: SPACING.md, paddingBottom: SPACING.xs, textAlign: 'center'},
  cell: {flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill},
  circle: {width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill},
  today: {backgroundColor: colors.selectedBackground},
  selected: {backgroundColor: colors.primary},
}));
