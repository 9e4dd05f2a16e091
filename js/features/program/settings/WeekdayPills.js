import {StyleSheet, View} from 'react-native';
import {Pill} from '../../../components/controls/Pill';
import {Grid} from '../../../components/layout/Layout';
import {SHORT_WEEKDAY_NAMES, WEEKDAY_NAMES} from '../../../domain/calendar/weeklySchedule';
import {useIsNarrowLayout} from '../../../theme/layout';

/** One pill per weekday, from Sunday, which is 0. `role` is 'checkbox' if several can be selected, or 'radio'. */
export function WeekdayPills({label, role, selectedWeekdays, onPress}) {
  // Seven touch targets do not fit in one row of a small phone.
  const columnCount = useIsNarrowLayout() ? 4 : WEEKDAY_NAMES.length;
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
      <Grid columnCount={columnCount} gap="xs">
        {WEEKDAY_NAMES.map((name, weekday) => (
          <Pill
            key={name}
            role={role}
            label={SHORT_WEEKDAY_NAMES[weekday]}
            accessibilityLabel={name}
            isSelected={selectedWeekdays.includes(weekday)}
            onPress={() => onPress(weekday)}
            style={styles.pill}
          />
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({pill: {paddingHorizontal: 0}});
