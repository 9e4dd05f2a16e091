import {useState} from 'react';
import {DateRangeSheet} from '../../components/DateRangeSheet';
import {Pill} from '../../components/Pill';
import {formatRange} from '../../domain/dateRanges';

/** Shows the exact dates that a screen's figures cover, and opens the date range sheet. */
export function PeriodPill({range, today, onChange}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pill
        role="button"
        icon="calendar-blank-outline"
        label={formatRange(range)}
        accessibilityLabel={`Period: ${formatRange(range)}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateRangeSheet value={range} today={today} onSelect={onChange} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
