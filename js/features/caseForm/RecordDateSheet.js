import {useState} from 'react';
import {useSelector} from 'react-redux';
import {PillGroup, PillScroller} from '../../components/controls/Pill';
import {Field} from '../../components/forms/Field';
import {Sheet} from '../../components/sheets/Sheet';
import {clampDate} from '../../domain/calendar/dates';
import {getDateBounds, validateRecordDate} from '../../domain/cases/caseValidation';
import {listMonthOptions, listRecentDayOptions} from '../../domain/cases/dateOptions';
import {selectToday} from '../../state/deviceSlice';
import {selectProgramFellowship} from '../../sync/accountSelectors';
import {MonthCalendar} from './MonthCalendar';

function OptionLine({label, options, value, error, onChange}) {
  return (
    <Field label={label} error={error}>
      <PillScroller>
        <PillGroup label={label} options={options} value={value} onChange={onChange} />
      </PillScroller>
    </Field>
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
      <OptionLine
        label="Month"
        options={listMonthOptions(minimumDate, maximumDate, today)}
        value={month}
        error={value && validateRecordDate(value, fellowship, today)}
        onChange={setMonth}
      />
      <MonthCalendar month={month} value={value} today={today} isAllowed={isAllowed} onSelect={selectDate} />
    </Sheet>
  );
}
