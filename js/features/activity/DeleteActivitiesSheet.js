import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Stepper} from '../../components/controls/Stepper';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {formatActivityCount} from '../../domain/activities/activities';
import {formatDate} from '../../domain/text/formatting';
import {deleteRecords} from '../../sync/recordActions';

export function DeleteActivitiesSheet({group: {type, date, records}, onDismiss}) {
  const dispatch = useDispatch();
  const [count, setCount] = useState(1);
  const ids = records.slice(0, count).map((record) => record.id);
  return (
    <ConfirmSheet
      title="Delete from your log?"
      message={`You logged ${formatActivityCount(records.length, type)} on ${formatDate(date)}.`}
      confirmLabel={`Delete ${formatActivityCount(ids.length, type)}`}
      isDestructive
      onConfirm={() => dispatch(deleteRecords({activities: ids}))}
      onDismiss={onDismiss}>
      {records.length > 1 && (
        <Stepper label="How many to delete" value={count} maximum={records.length} onChange={setCount} />
      )}
    </ConfirmSheet>
  );
}
