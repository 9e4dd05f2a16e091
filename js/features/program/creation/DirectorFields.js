import {AccountEmailField, buildNextKeyProps, NameField} from '../../../components/forms/AccountFields';

export function DirectorFields({form}) {
  return (
    <>
      <NameField
        control={form.control}
        name="directorName"
        label="Director’s full name"
        autoComplete="off"
        {...buildNextKeyProps(() => form.setFocus('directorEmail'))}
      />
      <AccountEmailField
        control={form.control}
        name="directorEmail"
        label="Director’s email"
        autoComplete="off"
        hint="The invitation works only for this address."
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
    </>
  );
}
