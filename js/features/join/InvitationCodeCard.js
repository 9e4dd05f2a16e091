import {Button} from '../../components/controls/Button';
import {CodeField} from '../../components/forms/AccountFields';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {Banner} from '../../components/status/Banner';
import {MessageCard} from '../../components/status/MessageCard';
import {useInvitationRedemption} from './useInvitationRedemption';

export function InvitationCodeCard({email}) {
  const {redeemCode, leaveSheet} = useInvitationRedemption();
  const {control, submitForm, submitError, isSubmitting} = useSubmitForm({
    defaultValues: {code: ''},
    onSubmit: ({code}) => redeemCode(code),
  });
  return (
    <MessageCard icon="email-open-outline" title="Have an invitation?" message={`Enter the code sent to ${email}.`}>
      <CodeField control={control} label="Invitation code" enterKeyHint="go" onSubmitEditing={submitForm} />
      {submitError && <Banner tone="error" message={submitError.message} />}
      <Button label="Join program" isLoading={isSubmitting} onPress={submitForm} />
      {leaveSheet}
    </MessageCard>
  );
}
