import {useSelector} from 'react-redux';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Banner} from '../../components/status/Banner';
import {usePermission} from '../../session/usePermission';
import {selectUnsyncedEntries} from '../../sync/statusSelectors';
import {formatEntryCount} from '../syncStatus/entryDescriptions';

/** Warns that the server, which builds a data copy, lacks records that are still on this device. */
export function UnsyncedNotice() {
  const openScreen = useOpenScreen();
  const entries = useSelector(selectUnsyncedEntries);
  const canSync = usePermission('sync_own_log');
  return (
    entries.length > 0 && (
      <Banner
        tone="warning"
        message={`Not synced yet: ${formatEntryCount(entries)}. A copy holds only what has synced.`}
        action={canSync && {label: 'Review', onPress: () => openScreen('SyncStatus')}}
      />
    )
  );
}
