import {useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Pill, PillGroup, PillScroller} from '../../components/controls/Pill';
import {Field} from '../../components/forms/Field';
import {Row, Stack} from '../../components/layout/Layout';
import {Sheet} from '../../components/sheets/Sheet';
import {clampDate} from '../../domain/calendar/dates';
import {getDateBounds, validateRecordDate} from '../../domain/cases/caseValidation';
import {listMonthOptions, listRecentDayOptions} from '../../domain/cases/dateOptions';
import {selectToday} from '../../state/deviceSlice';
import {selectProgramFellowship} from '../../sync/accountSelectors';
import {useIsWideLayout} from '../../theme/theme';
import {MonthCalendar} from './MonthCalendar';

const PRECEDING_OPTION_COUNT = 3;

function OptionLine({label, options, value, error, onChange}) {
  return (
    <Field label={label} error={error}>
      <PillScroller>
        <PillGroup label={label} options={options} value={value} onChange={onChange} />
      </PillScroller>
    </Field>
  );
}

/** A list that scrolls within the height of its row. It opens at the selected option. */
function OptionColumn({label, options, value, onChange}) {
  const scrollRef = useRef(null);

  function showSelectedOption(_contentWidth, contentHeight) {
    const topIndex = Math.max(options.findIndex((option) => option.value === value) - PRECEDING_OPTION_COUNT, 0);
    scrollRef.current?.scrollTo({y: (topIndex / options.length) * contentHeight, animated: false});
  }

  return (
    <View style={styles.optionColumn}>
      <ScrollView ref={scrollRef} onContentSizeChange={showSelectedOption} style={StyleSheet.absoluteFill}>
        <Stack role="radiogroup" aria-label={label} gap="sm">
          {options.map((option) => (
            <Pill
              key={option.value}
              label={option.label}
              accessibilityLabel={option.accessibilityLabel}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Stack>
      </ScrollView>
    </View>
  );
}

/** `children` are the calendar. In a dialog, wrapped months would move its last weeks out of view. */
function MonthField({error, children, ...optionProps}) {
  return useIsWideLayout() ? (
    <Field label="Month" error={error}>
      <Row gap="md" style={styles.columns}>
        <OptionColumn label="Month" {...optionProps} />
        <Stack fill>{children}</Stack>
      </Row>
    </Field>
  ) : (
    <>
      <OptionLine label="Month" error={error} {...optionProps} />
      {children}
    </>
  );
}

/**
 * Chooses the date of a case or an activity: a day of the last week or the shown month in one tap, any other in two.
 * The platform's calendar is not used, because it takes a tap to open, one for each month and one to confirm.
 */
export function RecordDateSheet({programId, value, onSelect, onDismiss}) {
  const today = useSelector(selectToday);
  const fellowship = useSelector((state) => selectProgramFellowship(state, programId));
  const {minimumDate, maximumDate} = getDateBounds(fellowship, today);
  const [month, setMonth] = useState(clampDate(value ?? today, minimumDate, maximumDate).slice(0, 7));
  const isAllowed = (date) => date >= fellowship.start && date <= maximumDate;
  const recentDays = listRecentDayOptions(today).filter((option) => isAllowed(option.value));

  function selectDate(date) {
    onDismiss();
    onSelect(date);
  }

  return (
    <Sheet title="Date" onDismiss={onDismiss}>
      {recentDays.length > 0 && (
        <OptionLine label="Recent days" options={recentDays} value={value} onChange={selectDate} />
      )}
      <MonthField
        options={listMonthOptions(minimumDate, maximumDate, today)}
        value={month}
        error={value && validateRecordDate(value, fellowship, today)}
        onChange={setMonth}>
        <MonthCalendar month={month} value={value} today={today} isAllowed={isAllowed} onSelect={selectDate} />
      </MonthField>
    </Sheet>
  );
}

const styles = StyleSheet.create({columns: {alignItems: 'stretch'}, optionColumn: {width: 108}});
