import {useDispatch, useSelector} from 'react-redux';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Banner} from '../../components/status/Banner';
import {formatCount} from '../../domain/text/formatting';
import {selectConflictNotices} from '../../sync/conflictSelectors';
import {
  selectIsLogComplete,
  selectPendingEntries,
  selectRefusedEntries,
  selectSyncStatus,
} from '../../sync/statusSelectors';
import {requestSync} from '../../sync/syncEngine';
import {ClockBanner} from './ClockBanner';
import {formatEntryCount} from './entryDescriptions';

function describeLocalData(pendingEntries, isLogComplete) {
  if (!isLogComplete) {
    return 'Your log hasn’t finished downloading.';
  }
  return pendingEntries.length > 0
    ? `${formatEntryCount(pendingEntries)} saved on this device.`
    : 'Your log still works.';
}

/** Reports a sync problem that requires the user's action, and otherwise renders nothing. */
export function SyncBanner() {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const status = useSelector(selectSyncStatus);
  const refusedEntries = useSelector(selectRefusedEntries);
  const replacedCount = useSelector((state) => selectConflictNotices(state).length);
  const localData = describeLocalData(useSelector(selectPendingEntries), useSelector(selectIsLogComplete));
  const reviewAction = {label: 'Review', onPress: () => openScreen('SyncStatus')};

  if (status === 'refused') {
    return <Banner tone="error" message={`${formatEntryCount(refusedEntries)} couldn’t sync.`} action={reviewAction} />;
  }
  if (replacedCount > 0) {
    const message = `Changes on two devices overlapped and replaced ${formatCount(replacedCount, 'edit')}.`;
    return <Banner tone="warning" message={message} action={reviewAction} />;
  }
  if (status === 'offline') {
    return <Banner tone="warning" icon="cloud-off-outline" message={`You’re offline. ${localData}`} />;
  }
  if (status === 'failed') {
    const retryAction = {label: 'Retry', onPress: () => dispatch(requestSync())};
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        message={`Can’t sync right now. ${localData}`}
        action={retryAction}
      />
    );
  }
  return <ClockBanner />;
}
