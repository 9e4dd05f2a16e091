import moment from 'moment';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {RowGroup} from '../../components/layout/Card';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/status/EmptyState';
import {retryEntries} from '../../sync/recordActions';
import {selectPendingEntries, selectRefusedEntries, selectSyncStatus} from '../../sync/statusSelectors';
import {requestSync} from '../../sync/syncEngine';
import {selectSyncProgress} from '../../sync/syncSlice';
import {ClockBanner} from './ClockBanner';
import {ConflictSection} from './conflicts/ConflictSection';
import {summarizeRecord} from './entryDescriptions';
import {EntrySection} from './EntrySection';
import {SYNC_STATUS_BADGES} from './SyncStatusButton';

function describeStatus(status, {failureMessage, lastSyncedAt}) {
  const messages = {
    synced: lastSyncedAt
      ? `Everything was up to date at ${moment(lastSyncedAt).format('h:mm\u00a0A')}.`
      : 'Nothing is waiting to upload.',
    syncing: 'You can keep working while this finishes.',
    offline: 'Your work is saved on this device and uploads when you reconnect.',
    failed: failureMessage,
    refused: 'Your work is saved on this device. Fix what’s listed below, or try again.',
  };
  return messages[status];
}

const getRefusalReason = (record) => record.syncError.message;

export function SyncStatusScreen() {
  const dispatch = useDispatch();
  const status = useSelector(selectSyncStatus);
  const progress = useSelector(selectSyncProgress);
  const refusedEntries = useSelector(selectRefusedEntries);
  const pendingEntries = useSelector(selectPendingEntries);
  const [syncNow, isSyncing] = useAsyncAction(() => dispatch(requestSync()));
  const [retryAll] = useAsyncAction(() => dispatch(retryEntries(refusedEntries)));
  const {label, tone, icon} = SYNC_STATUS_BADGES[status];

  return (
    <Screen title="Sync" onRefresh={syncNow}>
      <ClockBanner />
      <RowGroup>
        <EmptyState isCompact icon={icon} tone={tone} title={label} message={describeStatus(status, progress)}>
          {status === 'refused' ? (
            <Button label="Retry all" icon="refresh" variant="outlined" onPress={retryAll} />
          ) : (
            <Button label="Sync now" icon="sync" variant="outlined" isLoading={isSyncing} onPress={syncNow} />
          )}
        </EmptyState>
      </RowGroup>
      <EntrySection title="Couldn’t sync" entries={refusedEntries} getSubtitle={getRefusalReason} />
      <ConflictSection />
      <EntrySection title="Waiting to upload" entries={pendingEntries} getSubtitle={summarizeRecord} />
    </Screen>
  );
}
