import {useApiMutation} from '../../components/hooks/useApiMutation';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {RevokeInvitationSheet} from '../program/invitations/RevokeInvitationSheet';

export function RevokeDirectorSheet({program, onDismiss}) {
  const deleteInvitation = useApiMutation('DELETE', '/admin/programs/{programId}/director-invitation');
  return (
    <RevokeInvitationSheet
      email={program.invitation?.email}
      onConfirm={() => deleteInvitation({path: {programId: program.id}}, 'Invitation revoked')}
      onDismiss={onDismiss}
    />
  );
}

export function DeleteProgramSheet({program, onDismiss}) {
  const deleteProgram = useApiMutation('DELETE', '/admin/programs/{programId}');
  return (
    <ConfirmSheet
      title="Delete this program?"
      message={`No one has joined ${program.name}. Its director’s invitation stops working, and any request to join is declined.`}
      confirmLabel="Delete program"
      isDestructive
      onConfirm={() => deleteProgram({path: {programId: program.id}}, 'Program deleted')}
      onDismiss={onDismiss}
    />
  );
}

export function DeclineRequestSheet({request, onDismiss}) {
  const declineRequest = useApiMutation('POST', '/admin/program-requests/{requestId}/decline');
  return (
    <ConfirmSheet
      title="Decline this request?"
      message={`${request.user.displayName} gets an email that says ${request.name} wasn’t added.`}
      confirmLabel="Decline request"
      isDestructive
      onConfirm={() => declineRequest({path: {requestId: request.id}}, 'Request declined')}
      onDismiss={onDismiss}
    />
  );
}
