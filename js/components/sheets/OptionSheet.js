import {Icon} from '../content/Icon';
import {RowGroup} from '../layout/Card';
import {ListRow} from '../lists/ListRow';
import {Sheet} from './Sheet';

/** A ListRow that is one choice of several. */
export function OptionRow({isSelected, ...props}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      label={props.title}
      trailing={isSelected ? <Icon name="check-circle" /> : null}
      {...props}
    />
  );
}

/** A single choice among `options`, which are `{value, label, description?}`. Choosing one closes the sheet. */
export function OptionSheet({title, options, value, onSelect, onDismiss}) {
  function selectOption(option) {
    onDismiss();
    onSelect(option.value);
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <RowGroup>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
