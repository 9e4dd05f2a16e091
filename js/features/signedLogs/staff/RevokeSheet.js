import {Text} from '../../../components/content/Text';
import {CurrentPasswordField} from '../../../components/forms/AccountFields';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {ReasonField} from '../ReasonField';

export function RevokeSheet({signedLog, onDismiss}) {
  const postRevocation = useApiMutation('POST', '/program/signed-logs/{attestationId}/revocation');
  const form = useSubmitForm({
    defaultValues: {reason: '', password: ''},
    async onSubmit(body) {
      await postRevocation({path: {attestationId: signedLog.id}, body}, 'Signature revoked');
      onDismiss();
    },
  });
  return (
    <FormSheet isDestructive title="Revoke this signature?" form={form} submitLabel="Revoke" onDismiss={onDismiss}>
      <Text color="textMuted">
        Its verification link will say that it was revoked, but not why. This can’t be undone. {signedLog.fellowName}{' '}
        can ask for a new signature.
      </Text>
      <ReasonField control={form.control} />
      <CurrentPasswordField control={form.control} />
    </FormSheet>
  );
}
