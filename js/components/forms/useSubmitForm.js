import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {getErrorMessage, logError} from '../../api/ApiError';

/**
 * React Hook Form's useForm, plus `submitForm`, which validates and calls `onSubmit(values)` once at a time.
 * A rejection that names a form field becomes that field's error. Any other becomes `submitError`.
 */
export function useSubmitForm({defaultValues, onSubmit}) {
  const form = useForm({defaultValues});
  const [submitError, setSubmitError] = useState(null);
  const isActiveRef = useRef(false);

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      if (error.field in defaultValues) {
        form.setError(error.field, {message: error.message}, {shouldFocus: true});
      } else {
        logError(error);
        setSubmitError({status: error.status, code: error.code, message: getErrorMessage(error)});
      }
    }
  }

  async function submitForm() {
    if (!isActiveRef.current) {
      isActiveRef.current = true;
      setSubmitError(null);
      await form.handleSubmit(submitValues)();
      isActiveRef.current = false;
    }
  }

  return {...form, submitForm, submitError, isSubmitting: form.formState.isSubmitting};
}
