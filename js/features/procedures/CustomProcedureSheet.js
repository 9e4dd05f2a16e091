import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {RowGroup} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {deleteRecords, saveRecords} from '../../sync/recordActions';
import {buildCustomProcedure} from './procedureActions';
import {ProcedureFormSheet} from './ProcedureFormSheet';

function RemovalRow({onRemove}) {
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="trash-can-outline"
          title="Remove from your list"
          color="error"
          trailing={null}
          onPress={() => setIsConfirmationOpen(true)}
        />
      </RowGroup>
      {isConfirmationOpen && (
        <ConfirmSheet
          title="Remove this procedure?"
          message="It leaves your procedure list. Cases that already use it keep it, and still count."
          confirmLabel="Remove procedure"
          isDestructive
          onConfirm={onRemove}
          onDismiss={() => setIsConfirmationOpen(false)}
        />
      )}
    </>
  );
}

/** Edits `procedure`, or creates it if it has no id and then calls `onCreate(id)`. */
export function CustomProcedureSheet({procedure, onCreate, onDismiss}) {
  const dispatch = useDispatch();
  const isNew = procedure.id === undefined;

  async function saveProcedure(values) {
    const record = buildCustomProcedure({id: procedure.id, ...values});
    await dispatch(saveRecords({procedures: [record]}));
    onDismiss();
    if (isNew) {
      onCreate(record.id);
    }
  }

  async function removeProcedure() {
    await dispatch(deleteRecords({procedures: [procedure.id]}));
    onDismiss();
  }

  return (
    <ProcedureFormSheet
      procedure={procedure}
      submitLabel={isNew ? 'Add procedure' : 'Save procedure'}
      onSubmit={saveProcedure}
      onDismiss={onDismiss}>
      {!isNew && <RemovalRow onRemove={removeProcedure} />}
    </ProcedureFormSheet>
  );
}
