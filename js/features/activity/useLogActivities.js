import {useDispatch, useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {useToast} from '../../components/status/Toast';
import {formatActivityCount} from '../../domain/activities/activities';
import {useServices} from '../../state/services';
import {selectFellowship} from '../../sync/accountSelectors';
import {deleteRecords, saveRecords} from '../../sync/recordActions';

/** Returns `logActivities({type, date, count})`, which saves the entries and offers Undo. It rejects if the save fails. */
export function useLogActivities() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {haptics} = useServices();
  const {programId} = useSelector(selectFellowship);
  const [undoEntries] = useAsyncAction((ids) => dispatch(deleteRecords({activities: ids})));

  return async function logActivities({type, date, count}) {
    const createdAt = new Date().toISOString();
    const ids = Array.from({length: count}, () => createUuid());
    await dispatch(saveRecords({activities: ids.map((id) => ({id, programId, type, date, createdAt}))}));
    haptics.playEffect('impact');
    showToast({
      message: `${formatActivityCount(count, type)} logged`,
      action: {label: 'Undo', onPress: () => undoEntries(ids)},
    });
  };
}
