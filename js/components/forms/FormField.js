import {useController} from 'react-hook-form';
import {TextField} from './TextField';

/** Binds a text field to a React Hook Form `control`. `as` is TextField or one of its variants. */
export function FormField({as: Input = TextField, control, name, rules, ...props}) {
  const {maxLength} = props;
  const lengthRule = maxLength && {maxLength: {value: maxLength, message: `Use at most ${maxLength} characters.`}};
  const {field, fieldState} = useController({control, name, rules: {...lengthRule, ...rules}});
  return (
    <Input
      {...props}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
