import {useState} from 'react';
import {Pill, PillGroup, PillScroller} from '../../../components/controls/Pill';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {useIsWideLayout} from '../../../theme/theme';

const WIDE_PILL_COUNT = 2;

/** One line of pills. It scrolls on a phone. In the wide layout, the last pill opens the whole list. */
export function RequirementPills({requirements, value, onChange}) {
  const [isListOpen, setIsListOpen] = useState(false);
  const options = requirements.map(({key, label}) => ({value: key, label}));
  const pillCount = useIsWideLayout() ? WIDE_PILL_COUNT : options.length;
  const listedChoice = options.slice(pillCount).find((option) => option.value === value);
  return (
    <>
      <PillScroller>
        <PillGroup
          label="Requirement to chart"
          options={options.slice(0, pillCount)}
          value={value}
          onChange={onChange}
        />
        {options.length > pillCount && (
          <Pill
            role="button"
            label={listedChoice?.label ?? 'Others'}
            isSelected={Boolean(listedChoice)}
            trailingIcon="chevron-down"
            onPress={() => setIsListOpen(true)}
          />
        )}
      </PillScroller>
      {isListOpen && (
        <OptionSheet
          title="Requirement"
          options={options}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
