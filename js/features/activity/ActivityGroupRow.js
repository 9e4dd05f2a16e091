import {useState} from 'react';
import {Thumbnail} from '../../components/content/Thumbnail';
import {IconButton} from '../../components/controls/Button';
import {ListRow} from '../../components/lists/ListRow';
import {formatActivityCount, formatActivityDetails, isScholarly} from '../../domain/activities/activities';
import {formatDate, joinDetails} from '../../domain/text/formatting';
import {usePermission} from '../../session/usePermission';
import {useIsNarrowLayout} from '../../theme/layout';
import {SYNC_STATE_LABELS, SyncStateBadge} from '../syncStatus/SyncStateBadge';
import {ActivityDetailsSheet} from './ActivityDetailsSheet';
import {ACTIVITY_ICONS} from './ActivityTile';
import {DeleteActivitiesSheet} from './DeleteActivitiesSheet';

function getUnsyncedState(records) {
  return ['error', 'pending'].find((syncState) => records.some((record) => record.syncState === syncState));
}

const getDetailsPrompt = (group) => (group.type === 'laser' ? 'Add a laser type' : isScholarly(group) && 'Add a title');

/** The activities that have the same date, type and details. */
export function ActivityGroupRow({group, subtitle}) {
  const isNarrow = useIsNarrowLayout();
  const canLog = usePermission('log_cases');
  // A virtualized list reuses this component for other groups, so the state names the group.
  const [openSheet, setOpenSheet] = useState(null);
  const sheetName = openSheet?.groupId === group.id && openSheet.name;
  const showSheet = (name) => setOpenSheet({name, groupId: group.id});
  const closeSheet = () => setOpenSheet(null);
  const title = formatActivityCount(group.records.length, group.type);
  const unsyncedState = getUnsyncedState(group.records);
  // A narrow row has no room for both a thumbnail and a badge.
  const hasThumbnail = !isNarrow || !unsyncedState;
  return (
    <>
      <ListRow
        leading={hasThumbnail && <Thumbnail icon={ACTIVITY_ICONS[group.type]} />}
        title={title}
        label={`Edit ${title}`}
        subtitle={joinDetails(subtitle, formatActivityDetails(group) || (canLog && getDetailsPrompt(group)))}
        onPress={canLog ? () => showSheet('details') : undefined}
        trailing={unsyncedState && <SyncStateBadge syncState={unsyncedState} />}
        trailingLabel={SYNC_STATE_LABELS[unsyncedState]}
        action={
          canLog && (
            <IconButton
              label={`Delete from ${title} on ${formatDate(group.date)}`}
              icon="trash-can-outline"
              color="textMuted"
              onPress={() => showSheet('deletion')}
            />
          )
        }
      />
      {sheetName === 'details' && <ActivityDetailsSheet group={group} onDismiss={closeSheet} />}
      {sheetName === 'deletion' && <DeleteActivitiesSheet group={group} onDismiss={closeSheet} />}
    </>
  );
}
