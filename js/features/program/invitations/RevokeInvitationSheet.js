import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';

export function RevokeInvitationSheet({email, onConfirm, onDismiss}) {
  return (
    <ConfirmSheet
      title="Revoke this invitation?"
      message={`The code sent to ${email} stops working.`}
      confirmLabel="Revoke invitation"
      isDestructive
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  );
}
