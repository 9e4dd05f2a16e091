import {useState} from 'react';
import {Pill} from '../../components/controls/Pill';
import {DateRangeSheet} from '../../components/sheets/DateRangeSheet';
import {formatRange} from '../../domain/calendar/dateRanges';

/**
 * Returns `periodPill`, which shows the exact dates that a screen's figures cover, and the `periodSheet` that it opens.
 * They are separate, so that the sheet stays open when a resize moves the pill. There is no pill without a `range`.
 */
export function usePeriodPicker({range, today, onChange}) {
  const [isOpen, setIsOpen] = useState(false);
  const periodPill = range && (
    <Pill
      role="button"
      icon="calendar-blank-outline"
      label={formatRange(range)}
      accessibilityLabel={`Period: ${formatRange(range)}`}
      trailingIcon="chevron-down"
      onPress={() => setIsOpen(true)}
    />
  );
  const periodSheet = isOpen && (
    <DateRangeSheet value={range} today={today} onSelect={onChange} onDismiss={() => setIsOpen(false)} />
  );
  return {periodPill, periodSheet};
}
