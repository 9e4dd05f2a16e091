import {Text} from '../../../components/content/Text';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {useAssignmentDefaults} from '../members/roleAssignment';
import {RoleFields} from '../members/RoleFields';
import {useExclusionNotice} from '../members/useExclusionNotice';

export function ApprovalSheet({request, onDismiss}) {
  const approveRequest = useApiMutation('POST', '/program/join-requests/{memberId}/approve');
  const defaultValues = useAssignmentDefaults(request);
  const form = useSubmitForm({
    defaultValues,
    async onSubmit(body) {
      await approveRequest({path: {memberId: request.id}, body}, `${request.displayName} joined the program`);
      onDismiss();
    },
  });
  const exclusionNotice = useExclusionNotice(form, request);
  return (
    <FormSheet
      notice={exclusionNotice}
      title={`Approve ${request.displayName}`}
      submitLabel="Add to program"
      form={form}
      onDismiss={onDismiss}>
      <Text color="textMuted">{request.email}</Text>
      <RoleFields form={form} email={request.email} />
    </FormSheet>
  );
}

export function DeclineSheet({request, onDismiss}) {
  const declineRequest = useApiMutation('POST', '/program/join-requests/{memberId}/decline');
  return (
    <ConfirmSheet
      title={`Decline ${request.displayName}?`}
      message="They get an email that says so. You can still invite them later."
      confirmLabel="Decline request"
      isDestructive
      onConfirm={() => declineRequest({path: {memberId: request.id}}, 'Request declined')}
      onDismiss={onDismiss}
    />
  );
}
