import {useState} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useSubmitForm} from '../../components/useSubmitForm';
import {CodeField} from '../account/AccountFields';
import {JoinRequestSheet} from './JoinRequestSheet';
import {MessageCard} from './MessageCard';
import {ProgramSearchSheet} from './ProgramSearchSheet';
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

export function JoinRequestCard() {
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [program, setProgram] = useState(null);
  return (
    <MessageCard
      icon="hospital-building"
      title="No code?"
      message="Ask to join. Your program’s director or coordinator approves the request.">
      <Button label="Find your program" icon="magnify" variant="outlined" onPress={() => setIsSearchOpen(true)} />
      {isSearchOpen && <ProgramSearchSheet onSelect={setProgram} onDismiss={() => setIsSearchOpen(false)} />}
      {program && <JoinRequestSheet program={program} onDismiss={() => setProgram(null)} />}
    </MessageCard>
  );
}
