import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {BrandScreen} from '../../components/BrandScreen';
import {Button} from '../../components/Button';
import {FormField} from '../../components/FormField';
import {EmailField, PasswordField} from '../../components/TextField';
import {useSubmitForm} from '../../components/useSubmitForm';
import {signIn} from '../../session/sessionActions';
import {selectSessionEndReason} from '../../state/sessionSlice';

function SessionEndNotice() {
  const reason = useSelector(selectSessionEndReason);
  if (reason === null || reason === 'signed_out') {
    return null;
  }
  const isDeleted = reason === 'account_deleted';
  return (
    <Banner
      message={
        isDeleted
          ? 'This account has been deleted.'
          : 'Please sign in again. Anything that hasn’t synced is still saved here.'
      }
    />
  );
}

export function SignInScreen() {
  const dispatch = useDispatch();
  const {control, setFocus, submitForm, submitError, isSubmitting} = useSubmitForm({
    defaultValues: {email: '', password: ''},
    onSubmit: (credentials) => dispatch(signIn(credentials)),
  });
  const canRetry = submitError?.status === 0 || submitError?.status >= 500;

  return (
    <BrandScreen>
      <SessionEndNotice />
      <FormField
        as={EmailField}
        control={control}
        name="email"
        rules={{required: 'Enter your email.'}}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        as={PasswordField}
        control={control}
        name="password"
        rules={{required: 'Enter your password.'}}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {submitError && (
        <Banner tone="error" message={submitError.message} action={canRetry && {label: 'Retry', onPress: submitForm}} />
      )}
      <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
    </BrandScreen>
  );
}
