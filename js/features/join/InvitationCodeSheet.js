import {useSelector} from 'react-redux';
import {Text} from '../../components/content/Text';
import {CodeField} from '../../components/forms/AccountFields';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {FormSheet} from '../../components/sheets/FormSheet';
import {selectAccount} from '../../sync/accountSelectors';
import {useInvitationRedemption} from './useInvitationRedemption';

export function InvitationCodeSheet({onDismiss}) {
  const {user} = useSelector(selectAccount);
  const {redeemCode, leaveSheet} = useInvitationRedemption(onDismiss);
  const form = useSubmitForm({defaultValues: {code: ''}, onSubmit: ({code}) => redeemCode(code)});
  return (
    leaveSheet ?? (
      <FormSheet title="Join with a code" form={form} submitLabel="Join program" onDismiss={onDismiss}>
        <Text color="textMuted">
          Enter the code that the program sent to {user.email}. No code? Ask the program to invite you.
        </Text>
        <CodeField control={form.control} label="Invitation code" enterKeyHint="go" onSubmitEditing={form.submitForm} />
      </FormSheet>
    )
  );
}
