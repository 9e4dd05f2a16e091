import {Icon} from '../content/Icon';
import {OptionRow} from '../sheets/OptionSheet';

/** An OptionRow for a form, where an empty circle shows that an unselected row is an option. */
export function RadioRow({isSelected, ...props}) {
  const icon = isSelected ? <Icon name="check-circle" /> : <Icon name="circle-outline" color="textMuted" />;
  return <OptionRow {...props} isSelected={isSelected} trailing={icon} />;
}
