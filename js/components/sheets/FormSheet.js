import {useState} from 'react';
import {useIsTextLarge} from '../../theme/layout';
import {Button} from '../controls/Button';
import {Banner} from '../status/Banner';
import {DiscardSheet} from './DiscardSheet';
import {Sheet} from './Sheet';

/**
 * A Sheet for the fields of a useSubmitForm `form`. Its footer holds the submit button and the submit error.
 * It asks before it closes while it `hasChanges`, and stays open until a submission settles.
 * `notice` starts the footer, and `alternative` holds the props of a second Button that ends it.
 */
export function FormSheet({
  form,
  submitLabel,
  isDestructive = false,
  isSubmitDisabled = false,
  notice,
  alternative,
  hasChanges = form.formState.isDirty,
  onDismiss,
  children,
  ...props
}) {
  // With large text, `notice` scrolls with the fields, because it could push the submit button off the screen.
  const isTextLarge = useIsTextLarge();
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
      <DiscardSheet
        message="What you entered won’t be saved."
        onDiscard={onDismiss}
        onKeepEditing={() => setIsDiscardOpen(false)}
      />
    );
  }
  // An invalid text field takes the focus. Any other invalid field can be out of view.
  const hasUnfocusedError = Object.values(form.formState.errors).some((error) => !error.ref?.focus);
  const footer = (
    <>
      {!isTextLarge && notice}
      {hasUnfocusedError && <Banner tone="warning" message="Check the fields above." />}
      {form.submitError && <Banner tone="error" message={form.submitError.message} />}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        isDisabled={isSubmitDisabled}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      {alternative && <Button variant="text" isDisabled={form.isSubmitting} {...alternative} />}
    </>
  );
  return (
    <Sheet footer={footer} {...props} onDismiss={requestDismissal}>
      {children}
      {isTextLarge && notice}
    </Sheet>
  );
}
