import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useApiMutation} from '../../api/hooks';
import {useSubmitForm} from '../../components/useSubmitForm';
import {buildNextKeyProps, CodeField} from '../account/AccountFields';
import {ResendableCodeField} from '../account/ResendableCodeField';
import {EmailStep, StepLink} from './EmailStep';
import {NewAccountFields} from './NewAccountFields';
import {registerAccount} from './signInActions';
import {StepScreen} from './StepScreen';

const TITLE = 'Create an account';

function DetailsStep({email, hasInvitation, onResend, onChangeEmail}) {
  const dispatch = useDispatch();
  const form = useSubmitForm({
    defaultValues: {code: '', displayName: '', password: ''},
    onSubmit: (values) => dispatch(registerAccount({email, ...values})),
  });
  const codeProps = {control: form.control, ...buildNextKeyProps(() => form.setFocus('displayName'))};

  return (
    <StepScreen
      title={TITLE}
      icon="email-check-outline"
      heading={hasInvitation ? 'Accept your invitation' : 'Check your email'}
      message={hasInvitation ? `Enter the code that your program sent to ${email}.` : `We sent an email to ${email}.`}
      form={form}
      submitLabel="Create account">
      {hasInvitation ? (
        <CodeField label="Invitation code" {...codeProps} />
      ) : (
        <ResendableCodeField onResend={onResend} {...codeProps} />
      )}
      <NewAccountFields form={form} />
      <StepLink label="Use a different email" onPress={onChangeEmail} />
    </StepScreen>
  );
}

export function CreateAccountScreen() {
  const [requestCode] = useApiMutation('POST', '/auth/register/code', {isAnonymous: true});
  const [step, setStep] = useState({name: 'email', email: ''});
  const sendCode = (email) => requestCode({body: {email}});

  if (step.name === 'email') {
    return (
      <EmailStep
        title={TITLE}
        icon="account-plus-outline"
        heading="Start with your email"
        message="We’ll send a code to check that it’s yours. One account works in the app and on the website."
        defaultEmail={step.email}
        skipLabel="I have an invitation code"
        onSendCode={sendCode}
        onContinue={(email) => setStep({name: 'verification', email})}
        onSkip={(email) => setStep({name: 'invitation', email})}
      />
    );
  }
  return (
    <DetailsStep
      email={step.email}
      hasInvitation={step.name === 'invitation'}
      onResend={() => sendCode(step.email)}
      onChangeEmail={() => setStep({...step, name: 'email'})}
    />
  );
}
