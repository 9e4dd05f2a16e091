import {Banner} from './Banner';
import {Button} from './Button';
import {Sheet} from './Sheet';

/** A Sheet for the fields of a useSubmitForm `form`. Its footer holds the submit button and the submit error. */
export function FormSheet({form, submitLabel, isDestructive = false, ...props}) {
  const footer = (
    <>
      {form.submitError && <Banner tone="error" message={form.submitError.message} />}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return <Sheet footer={footer} {...props} />;
}
