import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {PillGroup} from '../../components/controls/Pill';
import {DateField} from '../../components/forms/DateField';
import {Sheet} from '../../components/sheets/Sheet';
import {addDays, parseDate} from '../../domain/calendar/dates';
import {getDateBounds, validateRecordDate} from '../../domain/cases/caseValidation';
import {formatRelativeDate} from '../../domain/text/formatting';
import {selectToday} from '../../state/deviceSlice';
import {selectProgramFellowship} from '../../sync/accountSelectors';

const SHORTCUT_DAY_COUNT = 7;

function listRecentDays(fellowship, today) {
  return Array.from({length: SHORTCUT_DAY_COUNT}, (_, dayOffset) => {
    const date = addDays(today, -dayOffset);
    return {value: date, label: dayOffset < 2 ? formatRelativeDate(date, today) : parseDate(date).format('ddd D')};
  }).filter(({value}) => !validateRecordDate(value, fellowship, today));
}

/** Chooses the date of a case or an activity. Each day of the last week takes one tap. */
export function RecordDateSheet({programId, value, onSelect, onDismiss}) {
  const today = useSelector(selectToday);
  const fellowship = useSelector((state) => selectProgramFellowship(state, programId));
  const [date, setDate] = useState(value);
  const error = validateRecordDate(date, fellowship, today);

  function selectDate(selectedDate) {
    onDismiss();
    onSelect(selectedDate);
  }

  return (
    <Sheet
      title="Date"
      footer={<Button label="Use this date" isDisabled={Boolean(error)} onPress={() => selectDate(date)} />}
      onDismiss={onDismiss}>
      <PillGroup label="Recent days" options={listRecentDays(fellowship, today)} value={date} onChange={selectDate} />
      <DateField
        label="Another date"
        value={date}
        error={error}
        {...getDateBounds(fellowship, today)}
        onChange={setDate}
      />
    </Sheet>
  );
}
