import {useState} from 'react';
import {ALL_DATES, describeRange, isSameRange} from '../../domain/calendar/dateRanges';
import {DateRangeSheet} from '../sheets/DateRangeSheet';
import {OptionSheet} from '../sheets/OptionSheet';
import {Pill} from './Pill';

export const findOptionLabel = (options, value) => options.find((option) => option.value === value)?.label;

function MenuPill({label, selectedLabel, onPress}) {
  return (
    <Pill
      role="button"
      label={selectedLabel ?? label}
      accessibilityLabel={`${label} filter: ${selectedLabel ?? 'All'}`}
      trailingIcon="chevron-down"
      isSelected={selectedLabel !== undefined}
      onPress={onPress}
    />
  );
}

/** Filters by one of `options`, which are `{value, label}`. A null `value` means no filter. */
export function FilterPill({label, options, value, onChange}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuPill label={label} selectedLabel={findOptionLabel(options, value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{value: null, label: 'All'}, ...options]}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Filters by a `{from, to}` range. */
export function DateRangePill({value, today, onChange}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuPill
        label="Dates"
        selectedLabel={isSameRange(value, ALL_DATES) ? undefined : describeRange(value, today)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateRangeSheet value={value} today={today} onSelect={onChange} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
