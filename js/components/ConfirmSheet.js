import {Banner} from './Banner';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {useSubmitForm} from './useSubmitForm';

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
  const {submitForm, submitError, isSubmitting} = useSubmitForm({
    defaultValues: {},
    async onSubmit() {
      await onConfirm();
      onDismiss();
    },
  });
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      <Button label={cancelLabel} variant="subtle" isDisabled={isSubmitting} onPress={onDismiss} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onDismiss={() => isSubmitting || onDismiss()}>
      <Text color="textMuted">{message}</Text>
      {children}
      {submitError && <Banner tone="error" message={submitError.message} />}
    </Sheet>
  );
}
