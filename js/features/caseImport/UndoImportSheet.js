import {useDispatch} from 'react-redux';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {useToast} from '../../components/status/Toast';
import {formatRecordCounts} from '../../domain/text/recordCounts';
import {undoImport} from './importActions';

export function UndoImportSheet({batch, onUndone, onDismiss}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const countText = formatRecordCounts(batch);

  async function removeRecords() {
    await dispatch(undoImport(batch.id));
    showToast({message: `${countText} removed`});
    onUndone?.();
  }

  return (
    <ConfirmSheet
      title="Undo this import?"
      message="Everything it added leaves your log, with any edits or feedback added since. The rest of your log stays."
      confirmLabel={`Remove ${countText}`}
      isDestructive
      onConfirm={removeRecords}
      onDismiss={onDismiss}
    />
  );
}
