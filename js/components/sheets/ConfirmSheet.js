import {useState} from 'react';
import {getErrorMessage} from '../../api/ApiError';
import {Text} from '../content/Text';
import {Button} from '../controls/Button';
import {useExclusiveAction} from '../hooks/useExclusiveAction';
import {Banner} from '../status/Banner';
import {Sheet} from './Sheet';

/** Asks before an action. It stays open until `onConfirm` resolves, and shows the error if `onConfirm` rejects. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onDismiss,
  children,
}) {
  const [error, setError] = useState(null);
  const [confirmAction, isSubmitting] = useExclusiveAction(async () => {
    setError(null);
    await onConfirm();
    onDismiss();
  }, setError);
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        isLoading={isSubmitting}
        onPress={confirmAction}
      />
      <Button label={cancelLabel} variant="subtle" isDisabled={isSubmitting} onPress={onDismiss} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onDismiss={() => isSubmitting || onDismiss()}>
      <Text color="textMuted">{message}</Text>
      {children}
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
    </Sheet>
  );
}
