import {useDispatch, useSelector} from 'react-redux';
import {Thumbnail} from '../../components/content/Thumbnail';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {RowGroup} from '../../components/layout/Card';
import {Columns} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/lists/ListRow';
import {MessageCard} from '../../components/status/MessageCard';
import {usePermission} from '../../session/usePermission';
import {selectAccount} from '../../sync/accountSelectors';
import {requestSync} from '../../sync/syncEngine';
import {HomeRedirect} from './HomeRedirect';
import {InvitationCodeCard} from './InvitationCodeCard';
import {JoinRequestCard} from './JoinRequestCard';
import {PendingRequest} from './PendingRequest';
import {ProgramRequestCard} from './ProgramRequestCard';

function OwnLogLinks() {
  const openScreen = useOpenScreen();
  return (
    <RowGroup>
      <ListRow
        leading={<Thumbnail icon="notebook-outline" />}
        title="Your case log"
        subtitle="Still yours to read and export"
        onPress={() => openScreen('Cases')}
      />
      <ListRow
        leading={<Thumbnail icon="chart-box-outline" />}
        title="Your stats"
        subtitle="Totals and requirement progress"
        onPress={() => openScreen('Stats')}
      />
    </RowGroup>
  );
}

function NonMemberContent({account: {user, membership, program}}) {
  const hasOwnLog = usePermission('sync_own_log');
  return (
    <>
      {membership?.status === 'declined' && (
        <MessageCard
          icon="account-cancel-outline"
          tone="warning"
          title="Your request wasn’t approved"
          message={`If that’s a mistake, check with ${program.name} and ask again.`}
        />
      )}
      {membership?.status === 'removed' && (
        <MessageCard
          icon="account-arrow-right-outline"
          tone="warning"
          title="Your membership has ended"
          message={`You’re no longer in ${program.name}. If that’s a mistake, ask them to invite you again.`}
        />
      )}
      {hasOwnLog && <OwnLogLinks />}
      <Columns>
        <InvitationCodeCard email={user.email} />
        <JoinRequestCard />
      </Columns>
      <ProgramRequestCard />
    </>
  );
}

export function JoinScreen() {
  const dispatch = useDispatch();
  const account = useSelector(selectAccount);
  const isAdmin = usePermission('administer_app');
  const status = account.membership?.status;

  if (status === 'active' || isAdmin) {
    return <HomeRedirect />;
  }
  return (
    <Screen
      title="Join a program"
      eyebrow={account.user.displayName}
      width="full"
      onRefresh={() => dispatch(requestSync())}>
      {status === 'pending' ? <PendingRequest account={account} /> : <NonMemberContent account={account} />}
    </Screen>
  );
}
