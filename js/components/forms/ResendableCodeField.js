import {useState} from 'react';
import {Banner} from '../status/Banner';
import {CodeField} from './AccountFields';
import {useSubmitForm} from './useSubmitForm';

/** A CodeField whose "Send a new code" action awaits `onResend`. */
export function ResendableCodeField({onResend, ...props}) {
  const [isSent, setIsSent] = useState(false);
  const {submitForm, submitError, isSubmitting} = useSubmitForm({
    defaultValues: {},
    async onSubmit() {
      setIsSent(false);
      await onResend();
      setIsSent(true);
    },
  });
  return (
    <>
      <CodeField action={{label: 'Send a new code', isLoading: isSubmitting, onPress: submitForm}} {...props} />
      {isSent && <Banner tone="success" message="Sent. If it doesn’t arrive, check your spam folder." />}
      {submitError && <Banner tone="error" message={submitError.message} />}
    </>
  );
}
