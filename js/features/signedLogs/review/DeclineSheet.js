import {Text} from '../../../components/content/Text';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {ReasonField} from '../ReasonField';

export function DeclineSheet({request, onDecline, onDismiss}) {
  const postDecline = useApiMutation('POST', '/program/sign-off-requests/{requestId}/decline');
  const form = useSubmitForm({
    defaultValues: {reason: ''},
    async onSubmit(body) {
      await postDecline({path: {requestId: request.id}, body}, 'Request declined');
      onDecline();
    },
  });
  return (
    <FormSheet isDestructive title="Decline to sign" form={form} submitLabel="Decline request" onDismiss={onDismiss}>
      <Text color="textMuted">{request.fellowName} can correct the log and ask again.</Text>
      <ReasonField control={form.control} placeholder="What needs to change?" />
    </FormSheet>
  );
}
