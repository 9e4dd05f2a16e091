import {useState} from 'react';
import {Thumbnail} from '../../components/content/Thumbnail';
import {IconButton} from '../../components/controls/Button';
import {ListRow} from '../../components/lists/ListRow';
import {formatActivityCount} from '../../domain/activities/activities';
import {formatDate} from '../../domain/text/formatting';
import {usePermission} from '../../session/usePermission';
import {useIsNarrowLayout} from '../../theme/layout';
import {SyncStateBadge} from '../syncStatus/SyncStateBadge';
import {ACTIVITY_ICONS} from './ActivityTile';
import {DeleteActivitiesSheet} from './DeleteActivitiesSheet';

function getUnsyncedState(records) {
  return ['error', 'pending'].find((syncState) => records.some((record) => record.syncState === syncState));
}

/** The activities of one type on one date. */
export function ActivityGroupRow({group, subtitle}) {
  const isNarrow = useIsNarrowLayout();
  const canLog = usePermission('log_cases');
  // A virtualized list reuses this component for other groups, so the state names the group.
  const [deletionGroupId, setDeletionGroupId] = useState(null);
  const title = formatActivityCount(group.records.length, group.type);
  const unsyncedState = getUnsyncedState(group.records);
  // A narrow row has no room for both a thumbnail and a badge.
  const hasThumbnail = !isNarrow || !unsyncedState;
  return (
    <>
      <ListRow
        leading={hasThumbnail && <Thumbnail icon={ACTIVITY_ICONS[group.type]} />}
        title={title}
        subtitle={subtitle}
        trailing={unsyncedState && <SyncStateBadge syncState={unsyncedState} />}
        action={
          canLog && (
            <IconButton
              label={`Delete from ${title} on ${formatDate(group.date)}`}
              icon="trash-can-outline"
              color="textMuted"
              onPress={() => setDeletionGroupId(group.id)}
            />
          )
        }
      />
      {deletionGroupId === group.id && (
        <DeleteActivitiesSheet group={group} onDismiss={() => setDeletionGroupId(null)} />
      )}
    </>
  );
}
