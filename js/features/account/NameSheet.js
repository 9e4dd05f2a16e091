import {FormSheet} from '../../components/FormSheet';
import {useToast} from '../../components/Toast';
import {useSubmitForm} from '../../components/useSubmitForm';
import {NameField} from './AccountFields';
import {useAccountMutation} from './useAccountMutation';

export function NameSheet({displayName, onDismiss}) {
  const showToast = useToast();
  const updateProfile = useAccountMutation('PATCH', '/me');
  const form = useSubmitForm({
    defaultValues: {displayName},
    async onSubmit(values) {
      await updateProfile(values);
      onDismiss();
      showToast({message: 'Name saved'});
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
