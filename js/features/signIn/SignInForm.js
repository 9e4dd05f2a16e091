import {useDispatch} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {AccountEmailField, buildNextKeyProps, CurrentPasswordField} from '../../components/forms/AccountFields';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Stack} from '../../components/layout/Layout';
import {Banner} from '../../components/status/Banner';
import {signIn} from '../../session/sessionActions';

/** `children` are further buttons below Sign in. `onForgotPassword(email)` replaces the link to Reset password. */
export function SignInForm({email = '', onForgotPassword, children}) {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const {control, getValues, setFocus, submitForm, submitError, isSubmitting} = useSubmitForm({
    defaultValues: {email, password: ''},
    onSubmit: (credentials) => dispatch(signIn(credentials)),
  });
  const startReset = onForgotPassword ?? ((typedEmail) => openScreen('ResetPassword', {email: typedEmail}));
  const canRetry = submitError?.status === 0 || submitError?.status >= 500;

  return (
    <>
      <AccountEmailField control={control} autoComplete="username" {...buildNextKeyProps(() => setFocus('password'))} />
      <CurrentPasswordField
        control={control}
        action={{label: 'Forgot password?', onPress: () => startReset(getValues('email'))}}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {submitError && (
        <Banner tone="error" message={submitError.message} action={canRetry && {label: 'Retry', onPress: submitForm}} />
      )}
      <Stack>
        <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
        {children}
      </Stack>
    </>
  );
}
