import {ConfirmSheet} from './ConfirmSheet';

export function DiscardSheet({message, onDiscard, onKeepEditing}) {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onDismiss={onKeepEditing}
    />
  );
}
