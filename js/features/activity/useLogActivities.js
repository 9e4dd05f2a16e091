import {useDispatch, useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {useUndoToast} from '../../components/hooks/useUndoToast';
import {formatActivityCount} from '../../domain/activities/activities';
import {useServices} from '../../state/services';
import {selectFellowship} from '../../sync/accountSelectors';
import {deleteRecords, saveRecords} from '../../sync/recordActions';

/** Returns `logActivities({type, date, count})`, which saves the entries and offers Undo. It rejects if the save fails. */
export function useLogActivities() {
  const dispatch = useDispatch();
  const showUndoToast = useUndoToast();
  const {haptics} = useServices();
  const {programId} = useSelector(selectFellowship);

  return async function logActivities({type, date, count}) {
    const createdAt = new Date().toISOString();
    const ids = Array.from({length: count}, () => createUuid());
    await dispatch(saveRecords({activities: ids.map((id) => ({id, programId, type, date, createdAt}))}));
    haptics.playEffect('impact');
    showUndoToast(`${formatActivityCount(count, type)} logged`, deleteRecords({activities: ids}));
  };
}
