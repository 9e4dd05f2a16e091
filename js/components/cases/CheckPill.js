import {toggleItem} from '../../domain/collections';
import {memoizeControl} from '../controls/memoizeControl';
import {Pill} from '../controls/Pill';
import {Row} from '../layout/Layout';

/** A choice that is added to others, such as a step or a complication. */
export const CheckPill = memoizeControl(({isSelected, ...props}) => (
  <Pill role="checkbox" icon={isSelected ? 'check' : 'plus'} isSelected={isSelected} {...props} />
));

/** Any number of `options`, which are `{value, label}`. `values` can hold others too, which are kept. */
export function CheckPillGroup({label, options, values, onChange}) {
  return (
    <Row wrap role="group" aria-label={label}>
      {options.map((option) => (
        <CheckPill
          key={option.value}
          label={option.label}
          isSelected={values.includes(option.value)}
          onPress={() => onChange(toggleItem(values, option.value))}
        />
      ))}
    </Row>
  );
}
