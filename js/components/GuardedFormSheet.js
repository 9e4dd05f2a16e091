import {useState} from 'react';
import {ConfirmSheet} from './ConfirmSheet';
import {FormSheet} from './FormSheet';

/** A FormSheet that asks before it closes while it `hasChanges`, and stays open until a submission settles. */
export function GuardedFormSheet({form, hasChanges = form.formState.isDirty, onDismiss, ...props}) {
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  function requestDismissal() {
    if (form.isSubmitting) {
      return;
    }
    if (hasChanges) {
      setIsDiscardOpen(true);
    } else {
      onDismiss();
    }
  }

  if (isDiscardOpen) {
    return (
      <ConfirmSheet
        title="Discard your changes?"
        message="What you entered won’t be saved."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onDismiss}
        onDismiss={() => setIsDiscardOpen(false)}
      />
    );
  }
  return <FormSheet {...props} form={form} onDismiss={requestDismissal} />;
}
