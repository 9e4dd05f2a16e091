import {FormField} from '../../components/forms/FormField';
import {MAX_LENGTHS} from '../../domain/cases/caseValidation';

export function NameField({form, validate, ...props}) {
  return (
    <FormField
      control={form.control}
      maxLength={MAX_LENGTHS.attendingName}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      rules={{validate}}
      onSubmitEditing={form.submitForm}
      {...props}
    />
  );
}
