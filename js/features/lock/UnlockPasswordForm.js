import {Button} from '../../components/controls/Button';
import {CurrentPasswordField} from '../../components/forms/AccountFields';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {Banner} from '../../components/status/Banner';

const CONNECTION_MESSAGE = 'Checking your password needs a connection. The button below works without one.';

export function UnlockPasswordForm({onUnlock}) {
  const checkPassword = useApiMutation('POST', '/lock/password-check');
  const {control, submitForm, submitError, isSubmitting} = useSubmitForm({
    defaultValues: {password: ''},
    async onSubmit(body) {
      await checkPassword({body});
      onUnlock();
    },
  });
  return (
    <>
      <CurrentPasswordField control={control} enterKeyHint="go" onSubmitEditing={submitForm} />
      <Button label="Unlock" isLoading={isSubmitting} onPress={submitForm} />
      {submitError && (
        <Banner tone="error" message={submitError.status === 0 ? CONNECTION_MESSAGE : submitError.message} />
      )}
    </>
  );
}
