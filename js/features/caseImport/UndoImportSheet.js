import {useDispatch} from 'react-redux';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {useToast} from '../../components/status/Toast';
import {formatCount} from '../../domain/text/formatting';
import {undoImport} from './importActions';

export function UndoImportSheet({importBatchId, caseCount, onUndone, onDismiss}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const caseCountText = formatCount(caseCount, 'case');

  async function removeCases() {
    await dispatch(undoImport(importBatchId));
    showToast({message: `${caseCountText} removed`});
    onUndone?.();
  }

  return (
    <ConfirmSheet
      title="Undo this import?"
      message="Its cases leave your log, with any edits or feedback added since. Your other cases stay."
      confirmLabel={`Remove ${caseCountText}`}
      isDestructive
      onConfirm={removeCases}
      onDismiss={onDismiss}
    />
  );
}
