import {useState} from 'react';
import {isSameRange, listRangePresets, validateRange} from '../../domain/calendar/dateRanges';
import {Button} from '../controls/Button';
import {Pill} from '../controls/Pill';
import {DateField} from '../forms/DateField';
import {Row} from '../layout/Layout';
import {Sheet} from './Sheet';

/** Chooses a `{from, to}` range from presets or by its two ends. */
export function DateRangeSheet({value, today, onSelect, onDismiss}) {
  const [range, setRange] = useState({from: value.from, to: value.to});
  const [unreadableEnds, setUnreadableEnds] = useState({});
  const errors = validateRange(range, unreadableEnds);

  const getFieldProps = (end) => ({
    value: range[end],
    error: errors[end],
    onChange: (date) => setRange({...range, [end]: date}),
    onUnreadableChange: (isUnreadable) => setUnreadableEnds((ends) => ({...ends, [end]: isUnreadable})),
  });

  function selectRange(selectedRange) {
    onDismiss();
    onSelect(selectedRange);
  }

  return (
    <Sheet
      title="Dates"
      footer={
        <Button label="Apply" isDisabled={Boolean(errors.from || errors.to)} onPress={() => selectRange(range)} />
      }
      onDismiss={onDismiss}>
      <Row wrap role="radiogroup" aria-label="Presets">
        {listRangePresets(today).map((preset) => (
          <Pill
            key={preset.label}
            label={preset.label}
            isSelected={isSameRange(preset.range, range)}
            onPress={() => selectRange(preset.range)}
          />
        ))}
      </Row>
      <DateField label="From" {...getFieldProps('from')} />
      <DateField label="To" hint={!range.to && 'Leave it empty to include today.'} {...getFieldProps('to')} />
    </Sheet>
  );
}
