import {buildNextKeyProps, NameField, NewPasswordField} from '../../components/forms/AccountFields';

export function NewAccountFields({form}) {
  return (
    <>
      <NameField control={form.control} {...buildNextKeyProps(() => form.setFocus('password'))} />
      <NewPasswordField control={form.control} onSubmitEditing={form.submitForm} />
    </>
  );
}
