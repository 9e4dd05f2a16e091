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
  const errors = validateRange(range);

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
      <DateField label="From" value={range.from} error={errors.from} onChange={(from) => setRange({...range, from})} />
      <DateField
        label="To"
        value={range.to}
        hint={!range.to && 'Leave it empty to include today.'}
        error={errors.to}
        onChange={(to) => setRange({...range, to})}
      />
    </Sheet>
  );
}
