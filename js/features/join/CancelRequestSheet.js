import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';

export function CancelRequestSheet({message, onConfirm, onDismiss}) {
  return (
    <ConfirmSheet
      title="Cancel your request?"
      message={message}
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep waiting"
      isDestructive
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  );
}
