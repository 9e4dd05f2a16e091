import {Button} from '../../../components/controls/Button';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {MenuSheet} from '../../../components/sheets/MenuSheet';
import {useRoleAccess} from '../members/roleAssignment';

/** Returns `[resendInvitation, isResending]`. */
function useInvitationResend({id, email}) {
  const sendNewCode = useApiMutation('POST', '/program/invitations/{invitationId}/resend');
  return useAsyncAction(() => sendNewCode({path: {invitationId: id}}, `New code sent to ${email}`));
}

/** Resend and Revoke, for a row of the table. */
export function InvitationButtons({invitation, onRevoke}) {
  const canManageRole = useRoleAccess();
  const [resendInvitation, isResending] = useInvitationResend(invitation);
  return (
    canManageRole(invitation.role) && (
      <>
        <Button
          isCompact
          label="Resend"
          accessibilityLabel={`Resend the invitation to ${invitation.email}`}
          variant="subtle"
          isLoading={isResending}
          onPress={resendInvitation}
        />
        <Button
          label="Revoke"
          accessibilityLabel={`Revoke the invitation to ${invitation.email}`}
          variant="text"
          onPress={() => onRevoke(invitation)}
        />
      </>
    )
  );
}

/** Resend and Revoke, for a phone. */
export function InvitationMenuSheet({invitation, onRevoke, onDismiss}) {
  const [resendInvitation] = useInvitationResend(invitation);
  const actions = [
    {
      label: 'Resend',
      description: `Sends a new code to ${invitation.email}. The old one stops working.`,
      icon: 'email-sync-outline',
      onPress: resendInvitation,
    },
    {label: 'Revoke', icon: 'email-remove-outline', isDestructive: true, onPress: () => onRevoke(invitation)},
  ];
  return <MenuSheet title="Invitation" actions={actions} onDismiss={onDismiss} />;
}
