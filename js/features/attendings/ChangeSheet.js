import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useToast} from '../../components/Toast';
import {useSubmitForm} from '../../components/useSubmitForm';

/** A form whose `applyChange(values)` resolves to the message of a toast. The sheet then closes. */
export function useChangeForm({defaultValues, applyChange, onDismiss}) {
  const showToast = useToast();
  return useSubmitForm({
    defaultValues,
    async onSubmit(values) {
      showToast({message: await applyChange(values)});
      onDismiss();
    },
  });
}

/**
 * A sheet that keeps the `preview` of a change visible above its submit button.
 * `alternative` holds the props of a second Button.
 */
export function ChangeSheet({form, preview, submitLabel, alternative, ...props}) {
  const {submitError} = form;
  const footer = (
    <>
      {Boolean(preview) && !submitError && <Banner icon="swap-horizontal" message={preview} />}
      {submitError && <Banner tone="error" message={submitError.message} />}
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
      {alternative && <Button variant="text" {...alternative} />}
    </>
  );
  return <Sheet footer={footer} {...props} />;
}
