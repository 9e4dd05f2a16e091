import {Button} from '../../components/controls/Button';
import {CurrentPasswordField} from '../../components/forms/AccountFields';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {Banner} from '../../components/status/Banner';
import {describeMethod} from './biometricMethods';
import {useLock} from './LockContext';

export function UnlockPasswordForm({onUnlock}) {
  const {name} = describeMethod(useLock().method);
  const connectionMessage = `Checking your password needs a connection. Without one, use ${name}.`;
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
        <Banner tone="error" message={submitError.status === 0 ? connectionMessage : submitError.message} />
      )}
    </>
  );
}
