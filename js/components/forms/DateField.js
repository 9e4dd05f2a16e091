import {useServices} from '../../state/services';
import {Field} from './Field';

/**
 * A labelled calendar date. A browser lets the user clear the date or type one outside `minimumDate` and
 * `maximumDate`, so `onChange` can receive null and the form must validate the range.
 */
export function DateField({label, accessibilityLabel = label, hint, error, ...props}) {
  const {DateInput} = useServices();
  return (
    <Field label={label} hint={hint} error={error}>
      <DateInput {...props} label={accessibilityLabel} hasError={Boolean(error)} />
    </Field>
  );
}
