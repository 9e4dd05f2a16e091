import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Badge} from '../../components/Badge';
import {IconButton} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListRow} from '../../components/ListRow';
import {Stepper} from '../../components/Stepper';
import {Thumbnail} from '../../components/Thumbnail';
import {formatActivityCount} from '../../domain/activities';
import {formatDate} from '../../domain/formatting';
import {usePermission} from '../../session/usePermission';
import {deleteRecords} from '../../sync/recordActions';
import {ACTIVITY_ICONS} from './ActivityTile';

function DeleteActivitiesSheet({group: {type, date, records}, onDismiss}) {
  const dispatch = useDispatch();
  const [count, setCount] = useState(1);
  const ids = records.slice(0, count).map((record) => record.id);
  return (
    <ConfirmSheet
      title="Delete from your log?"
      message={`You logged ${formatActivityCount(records.length, type)} on ${formatDate(date)}.`}
      confirmLabel={`Delete ${formatActivityCount(ids.length, type)}`}
      isDestructive
      onConfirm={() => dispatch(deleteRecords('activities', ids))}
      onDismiss={onDismiss}>
      {records.length > 1 && (
        <Stepper label="How many to delete" value={count} maximum={records.length} onChange={setCount} />
      )}
    </ConfirmSheet>
  );
}

function SyncBadge({records}) {
  if (records.some((record) => record.syncState === 'error')) {
    return <Badge label="Couldn’t sync" tone="error" />;
  }
  return records.some((record) => record.syncState === 'pending') && <Badge label="Pending" tone="warning" />;
}

/** The activities of one type on one date. */
export function ActivityGroupRow({group, subtitle}) {
  const canLog = usePermission('log_cases');
  // A virtualized list reuses this component for other groups, so the state names the group.
  const [deletionGroupId, setDeletionGroupId] = useState(null);
  const title = formatActivityCount(group.records.length, group.type);
  return (
    <>
      <ListRow
        leading={<Thumbnail icon={ACTIVITY_ICONS[group.type]} />}
        title={title}
        subtitle={subtitle}
        trailing={<SyncBadge records={group.records} />}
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
