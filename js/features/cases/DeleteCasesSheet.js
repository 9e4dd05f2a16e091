import {useDispatch} from 'react-redux';
import {useUndoToast} from '../../components/hooks/useUndoToast';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {formatCount} from '../../domain/text/formatting';
import {FeedbackDeletionNotice} from '../feedback/fellow/FeedbackDeletionNotice';
import {deleteCases} from './deleteCases';

/** Asks before it deletes the cases of `caseIds`, then offers Undo and calls `onDeleted`. */
export function DeleteCasesSheet({caseIds, onDeleted, onDismiss}) {
  const dispatch = useDispatch();
  const showUndoToast = useUndoToast();
  const isSingle = caseIds.length === 1;
  const countText = formatCount(caseIds.length, 'case');

  async function confirmDeletion() {
    const undoAction = await dispatch(deleteCases(caseIds));
    onDeleted?.();
    showUndoToast(isSingle ? 'Case deleted' : `${countText} deleted`, undoAction);
  }

  return (
    <ConfirmSheet
      title={isSingle ? 'Delete this case?' : `Delete ${countText}?`}
      message={`${isSingle ? 'It' : 'They'} will be removed from your log and your totals on every device.`}
      confirmLabel={isSingle ? 'Delete' : `Delete ${countText}`}
      isDestructive
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}>
      <FeedbackDeletionNotice caseIds={caseIds} />
    </ConfirmSheet>
  );
}
