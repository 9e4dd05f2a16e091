import {useDispatch} from 'react-redux';
import {buildNextKeyProps, NewPasswordField} from '../../components/forms/AccountFields';
import {ResendableCodeField} from '../../components/forms/ResendableCodeField';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useToast} from '../../components/status/Toast';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {resetPassword} from './signInActions';
import {useEmailCodeFlow} from './useEmailCodeFlow';

const TITLE = 'Reset password';

/** `onExit` is for a screen that shows the flow in place of its own content. */
export function PasswordResetFlow({initialEmail, onExit}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const form = useSubmitForm({
    defaultValues: {code: '', password: ''},
    async onSubmit(values) {
      await dispatch(resetPassword({email: flow.email, ...values}));
      showToast({message: 'Password changed'});
    },
  });
  const flow = useEmailCodeFlow('/auth/password-reset/code', {form, initialEmail, onExit});
  const instruction = flow.hasSentCode ? `We sent an email to ${flow.email}.` : `Enter the code sent to ${flow.email}.`;

  if (flow.isEmailStep) {
    return (
      <EmailStep
        flow={flow}
        title={TITLE}
        icon="lock-reset"
        heading="Forgot your password?"
        message="Enter the email that you sign in with, and we’ll send a code to choose a new one."
        skipLabel="I already have a code"
      />
    );
  }
  return (
    <CodeStep
      flow={flow}
      title={TITLE}
      heading="Check your email"
      message={`${instruction} A new password signs you out on your other devices.`}
      form={form}
      submitLabel="Save password">
      <ResendableCodeField
        control={form.control}
        onResend={flow.resendCode}
        {...buildNextKeyProps(() => form.setFocus('password'))}
      />
      <NewPasswordField control={form.control} label="New password" onSubmitEditing={form.submitForm} />
    </CodeStep>
  );
}

export function ResetPasswordScreen({route}) {
  return <PasswordResetFlow initialEmail={route.params?.email} />;
}
