import {useState} from 'react';
import {Pill} from '../../../components/controls/Pill';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {SORT_OPTIONS} from './sortOptions';

export function SortPill({sort, onChange}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pill
        role="button"
        icon="sort"
        label={sort.label}
        accessibilityLabel={`Sort by: ${sort.label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Sort by"
          options={SORT_OPTIONS.map((option) => ({...option, value: option.key}))}
          value={sort.key}
          onSelect={(key) => onChange(SORT_OPTIONS.find((option) => option.key === key))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
