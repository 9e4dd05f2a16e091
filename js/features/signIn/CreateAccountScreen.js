import {useDispatch} from 'react-redux';
import {buildNextKeyProps, CodeField} from '../../components/forms/AccountFields';
import {ResendableCodeField} from '../../components/forms/ResendableCodeField';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {NewAccountFields} from './NewAccountFields';
import {registerAccount} from './signInActions';
import {useEmailCodeFlow} from './useEmailCodeFlow';

const TITLE = 'Create an account';

export function CreateAccountScreen() {
  const dispatch = useDispatch();
  const form = useSubmitForm({
    defaultValues: {code: '', displayName: '', password: ''},
    onSubmit: (values) => dispatch(registerAccount({email, ...values})),
  });
  const flow = useEmailCodeFlow('/auth/register/code', {form});
  const {email, hasSentCode} = flow;
  const codeProps = {control: form.control, ...buildNextKeyProps(() => form.setFocus('displayName'))};

  if (flow.isEmailStep) {
    return (
      <EmailStep
        flow={flow}
        title={TITLE}
        icon="account-plus-outline"
        heading="Start with your email"
        message="We’ll send a code to check that it’s yours. One account works in the app and on the website."
        skipLabel="I have an invitation code"
      />
    );
  }
  return (
    <CodeStep
      flow={flow}
      title={TITLE}
      heading={hasSentCode ? 'Check your email' : 'Accept your invitation'}
      message={hasSentCode ? `We sent an email to ${email}.` : `Enter the code that your program sent to ${email}.`}
      form={form}
      submitLabel="Create account">
      {hasSentCode ? (
        <ResendableCodeField onResend={flow.resendCode} {...codeProps} />
      ) : (
        <CodeField label="Invitation code" {...codeProps} />
      )}
      <NewAccountFields form={form} />
    </CodeStep>
  );
}
