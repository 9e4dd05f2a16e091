import {ConfirmSheet} from '../../components/ConfirmSheet';
import {FormSheet} from '../../components/FormSheet';
import {Text} from '../../components/Text';
import {useSubmitForm} from '../../components/useSubmitForm';
import {buildAssignmentValues} from './roleAssignment';
import {RoleFields} from './RoleFields';
import {useProgramMutation} from './useProgramMutation';

export function ApprovalSheet({request, onDismiss}) {
  const approveRequest = useProgramMutation('POST', '/program/join-requests/{memberId}/approve');
  const form = useSubmitForm({
    defaultValues: buildAssignmentValues(request),
    async onSubmit(body) {
      await approveRequest({path: {memberId: request.id}, body}, `${request.displayName} joined the program`);
      onDismiss();
    },
  });
  return (
    <FormSheet title={`Approve ${request.displayName}`} submitLabel="Add to program" form={form} onDismiss={onDismiss}>
      <Text color="textMuted">{request.email}</Text>
      <RoleFields form={form} />
    </FormSheet>
  );
}

export function DeclineSheet({request, onDismiss}) {
  const declineRequest = useProgramMutation('POST', '/program/join-requests/{memberId}/decline');
  return (
    <ConfirmSheet
      title={`Decline ${request.displayName}?`}
      message="They’ll see that the request was declined. You can still invite them later."
      confirmLabel="Decline request"
      isDestructive
      onConfirm={() => declineRequest({path: {memberId: request.id}}, 'Request declined')}
      onDismiss={onDismiss}
    />
  );
}
