import {Badge} from '../../components/status/Badge';

export const SYNC_STATE_LABELS = {synced: 'Synced', pending: 'Pending', error: 'Couldn’t sync'};

const SYNC_STATE_TONES = {synced: 'success', pending: 'warning', error: 'error'};

/** The `syncState` of a record. */
export function SyncStateBadge({syncState, icon}) {
  return <Badge label={SYNC_STATE_LABELS[syncState]} tone={SYNC_STATE_TONES[syncState]} icon={icon} />;
}
