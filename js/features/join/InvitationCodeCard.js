import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {MessageCard} from '../../components/MessageCard';
import {useSubmitForm} from '../../components/useSubmitForm';
import {CodeField} from '../account/AccountFields';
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
