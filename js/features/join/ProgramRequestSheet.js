import {useSelector} from 'react-redux';
import {Text} from '../../components/content/Text';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {selectAccount} from '../../sync/accountSelectors';
import {ProgramFormSheet} from '../program/creation/ProgramFormSheet';

export function ProgramRequestSheet({initialName = '', onDismiss}) {
  const {user} = useSelector(selectAccount);
  const sendRequest = useApiMutation('POST', '/program-requests');
  return (
    <ProgramFormSheet
      title="Ask for your program"
      submitLabel="Send to the Plana team"
      initialValues={{name: initialName}}
      onSubmit={(body) => sendRequest({body}, 'Request sent')}
      onDismiss={onDismiss}>
      <Text color="textMuted">
        The Plana team adds the program and invites its director. If that’s you, enter your own name and email. We’ll
        answer at {user.email}.
      </Text>
    </ProgramFormSheet>
  );
}
