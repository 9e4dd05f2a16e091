import {useSelector} from 'react-redux';
import {FormSheet} from '../../components/FormSheet';
import {Text} from '../../components/Text';
import {useSubmitForm} from '../../components/useSubmitForm';
import {selectAccount} from '../../sync/accountSelectors';
import {CodeField} from '../account/AccountFields';
import {useInvitationRedemption} from './useInvitationRedemption';

export function InvitationCodeSheet({onDismiss}) {
  const {user} = useSelector(selectAccount);
  const {redeemCode, leaveSheet} = useInvitationRedemption(onDismiss);
  const form = useSubmitForm({defaultValues: {code: ''}, onSubmit: ({code}) => redeemCode(code)});
  return (
    leaveSheet ?? (
      <FormSheet title="Join with a code" form={form} submitLabel="Join program" onDismiss={onDismiss}>
        <Text color="textMuted">Enter the code that the program sent to {user.email}.</Text>
        <CodeField control={form.control} label="Invitation code" enterKeyHint="go" onSubmitEditing={form.submitForm} />
      </FormSheet>
    )
  );
}
