import {NameField} from '../../components/forms/AccountFields';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {FormSheet} from '../../components/sheets/FormSheet';

export function NameSheet({displayName, onDismiss}) {
  const updateProfile = useApiMutation('PATCH', '/me', {waitsForSync: true});
  const form = useSubmitForm({
    defaultValues: {displayName},
    async onSubmit(values) {
      await updateProfile({body: values}, 'Name saved');
      onDismiss();
    },
  });
  return (
    <FormSheet title="Your name" form={form} submitLabel="Save name" onDismiss={onDismiss}>
      <NameField
        control={form.control}
        hint="Shown to your program, on your exports and with your high scores."
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
