import {Text} from '../../components/content/Text';
import {buildNextKeyProps, CurrentPasswordField, NewPasswordField} from '../../components/forms/AccountFields';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {FormSheet} from '../../components/sheets/FormSheet';

export function PasswordSheet({onDismiss}) {
  const changePassword = useApiMutation('PUT', '/me/password');
  const form = useSubmitForm({
    defaultValues: {currentPassword: '', newPassword: ''},
    async onSubmit(body) {
      await changePassword({body}, 'Password changed');
      onDismiss();
    },
  });
  return (
    <FormSheet title="Change password" form={form} submitLabel="Save password" onDismiss={onDismiss}>
      <Text color="textMuted">You’ll stay signed in here, and be signed out on your other devices.</Text>
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        {...buildNextKeyProps(() => form.setFocus('newPassword'))}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
