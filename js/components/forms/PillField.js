import {useController} from 'react-hook-form';
import {PillGroup} from '../controls/Pill';
import {Field} from './Field';

/** Binds a labelled PillGroup to a React Hook Form `control`. Other props go to Field. */
export function PillField({control, name, rules, label, options, ...props}) {
  const {field, fieldState} = useController({control, name, rules});
  return (
    <Field {...props} label={label} error={fieldState.error?.message}>
      <PillGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
