import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useApiMutation} from '../../api/hooks';
import {useToast} from '../../components/Toast';
import {useSubmitForm} from '../../components/useSubmitForm';
import {buildNextKeyProps, NewPasswordField} from '../account/AccountFields';
import {ResendableCodeField} from '../account/ResendableCodeField';
import {EmailStep, StepLink} from './EmailStep';
import {resetPassword} from './signInActions';
import {StepScreen} from './StepScreen';

const TITLE = 'Reset password';

function NewPasswordStep({email, onResend, onChangeEmail}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const form = useSubmitForm({
    defaultValues: {code: '', password: ''},
    async onSubmit(values) {
      await dispatch(resetPassword({email, ...values}));
      showToast({message: 'Password changed'});
    },
  });
  return (
    <StepScreen
      title={TITLE}
      icon="email-check-outline"
      heading="Check your email"
      message={`We sent an email to ${email}. A new password signs you out on your other devices.`}
      form={form}
      submitLabel="Save password">
      <ResendableCodeField
        control={form.control}
        onResend={onResend}
        {...buildNextKeyProps(() => form.setFocus('password'))}
      />
      <NewPasswordField control={form.control} label="New password" onSubmitEditing={form.submitForm} />
      <StepLink label="Use a different email" onPress={onChangeEmail} />
    </StepScreen>
  );
}

export function ResetPasswordScreen({route}) {
  const [requestCode] = useApiMutation('POST', '/auth/password-reset/code', {isAnonymous: true});
  const [step, setStep] = useState({name: 'email', email: route.params?.email ?? ''});
  const sendCode = (email) => requestCode({body: {email}});

  if (step.name === 'email') {
    return (
      <EmailStep
        title={TITLE}
        icon="lock-reset"
        heading="Forgot your password?"
        message="Enter the email that you sign in with, and we’ll send a code to choose a new one."
        defaultEmail={step.email}
        skipLabel="I already have a code"
        onSendCode={sendCode}
        onContinue={(email) => setStep({name: 'password', email})}
      />
    );
  }
  return (
    <NewPasswordStep
      email={step.email}
      onResend={() => sendCode(step.email)}
      onChangeEmail={() => setStep({...step, name: 'email'})}
    />
  );
}
