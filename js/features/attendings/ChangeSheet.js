import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FormSheet} from '../../components/FormSheet';

/**
 * A FormSheet that keeps the `preview` of a change visible above its submit button.
 * `alternative` holds the props of a second Button.
 */
export function ChangeSheet({form, preview, submitLabel, isSubmitDisabled, alternative, ...props}) {
  const {submitError} = form;
  const footer = (
    <>
      {Boolean(preview) && !submitError && <Banner icon="swap-horizontal" message={preview} />}
      {submitError && <Banner tone="error" message={submitError.message} />}
      <Button
        label={submitLabel}
        isDisabled={isSubmitDisabled}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      {alternative && <Button variant="text" isDisabled={form.isSubmitting} {...alternative} />}
    </>
  );
  return <FormSheet form={form} footer={footer} {...props} />;
}
