import {AccountEmailField} from '../../components/forms/AccountFields';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {StepLink} from './StepLink';
import {StepScreen} from './StepScreen';

/**
 * The first step of a useEmailCodeFlow `flow`. The button named `skipLabel` is for a user who already has a code.
 * Other props go to StepScreen.
 */
export function EmailStep({flow, skipLabel, ...props}) {
  const form = useSubmitForm({defaultValues: {email: flow.email}, onSubmit: ({email}) => flow.sendCode(email.trim())});
  return (
    <StepScreen form={form} submitLabel="Send code" {...props}>
      <AccountEmailField control={form.control} enterKeyHint="send" onSubmitEditing={form.submitForm} />
      <StepLink label={skipLabel} onPress={form.handleSubmit(({email}) => flow.skipSending(email.trim()))} />
    </StepScreen>
  );
}
