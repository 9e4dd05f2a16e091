import {useSelector} from 'react-redux';
import {Button} from '../../../components/controls/Button';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {EmptyState} from '../../../components/status/EmptyState';
import {usePermission} from '../../../session/usePermission';
import {selectAccount} from '../../../sync/accountSelectors';

/** Explains a mailed link whose token was removed, and offers the ways to answer without it. */
export function IncompleteLink() {
  const openScreen = useOpenScreen();
  const isSignedIn = Boolean(useSelector(selectAccount));
  const hasInbox = usePermission('answer_feedback');
  return (
    <EmptyState
      isCompact
      icon="link-variant-off"
      tone="warning"
      title="Part of this link is missing"
      message="Some hospital mail filters cut off the end of a link. Copy the whole link from the email, with the part after “#”, and paste it into your browser. You can also answer from your Plana inbox.">
      {hasInbox && <Button label="Open your inbox" onPress={() => openScreen('Inbox')} />}
      {!isSignedIn && (
        <>
          <Button label="Sign in" onPress={() => openScreen('SignIn')} />
          <Button label="No password yet? Create one" variant="text" onPress={() => openScreen('CreateAccount')} />
        </>
      )}
    </EmptyState>
  );
}
