import {useDispatch, useStore} from 'react-redux';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {useUndoToast} from '../../../components/hooks/useUndoToast';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {useToast} from '../../../components/status/Toast';
import {getSharedValue, validateBulkEdit} from '../../../domain/cases/bulkEdit';
import {CASE_FIELDS} from '../../../domain/cases/caseFields';
import {formatCount} from '../../../domain/text/formatting';
import {CASE_ROLE_LABELS, listOptions} from '../../../domain/text/labels';
import {selectToday} from '../../../state/deviceSlice';
import {useServices} from '../../../state/services';
import {selectProgramFellowship} from '../../../sync/accountSelectors';
import {updateCases} from '../../caseForm/caseActions';
import {FieldPicker} from '../../caseForm/FieldPicker';

/** Chooses one value of `field` for all `records`. It changes all or none, then offers Undo and calls `onEdited`. */
export function BulkEditSheet({field, records, onEdited, onDismiss}) {
  const {haptics} = useServices();
  const store = useStore();
  const dispatch = useDispatch();
  const showToast = useToast();
  const showUndoToast = useUndoToast();

  const [applyValue] = useAsyncAction(async (value) => {
    const changes = {[field]: value};
    const getFellowship = (programId) => selectProgramFellowship(store.getState(), programId);
    const error = validateBulkEdit(records, changes, getFellowship, selectToday(store.getState()));
    if (error) {
      showToast({message: `Nothing was changed. ${error}`, isError: true});
      return;
    }
    const undoAction = await dispatch(updateCases(records, changes));
    haptics.playEffect('success');
    onEdited();
    showUndoToast(`${CASE_FIELDS[field].label} set for ${formatCount(records.length, 'case')}`, undoAction);
  });

  const pickerProps = {value: getSharedValue(records, field), onSelect: applyValue, onDismiss};
  return field === 'role' ? (
    <OptionSheet title="Role" options={listOptions(CASE_ROLE_LABELS)} {...pickerProps} />
  ) : (
    <FieldPicker field={field} programId={records[0].programId} {...pickerProps} />
  );
}
