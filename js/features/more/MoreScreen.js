import {useState} from 'react';
import {useSelector} from 'react-redux';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Avatar} from '../../components/Thumbnail';
import {joinDetails} from '../../domain/formatting';
import {getAccountRoleLabel} from '../../domain/labels';
import {selectAccount} from '../../sync/accountSelectors';
import {SignOutSheet} from './SignOutSheet';

export function MoreScreen() {
  const account = useSelector(selectAccount);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Screen title="More">
      <RowGroup>
        <ListRow
          leading={<Avatar name={account.user.displayName} />}
          title={account.user.displayName}
          subtitle={joinDetails(getAccountRoleLabel(account), account.user.email)}
        />
      </RowGroup>
      <RowGroup>
        <ListRow icon="logout" title="Sign out" color="error" trailing={null} onPress={() => setIsSignOutOpen(true)} />
      </RowGroup>
      {isSignOutOpen && <SignOutSheet onDismiss={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}
