import {useState} from 'react';
import {DeleteCasesSheet} from '../DeleteCasesSheet';
import {BulkEditSheet} from './BulkEditSheet';
import {DELETE_ACTION, SelectionActions} from './SelectionActions';

/** The actions on the selected `records`, and their sheets. A completed action calls `onComplete`. */
export function SelectionFooter({records, onComplete}) {
  const [action, setAction] = useState(null);
  const closeSheet = () => setAction(null);
  const sheet =
    action === DELETE_ACTION ? (
      <DeleteCasesSheet caseIds={records.map(({id}) => id)} onDeleted={onComplete} onDismiss={closeSheet} />
    ) : (
      <BulkEditSheet field={action} records={records} onEdited={onComplete} onDismiss={closeSheet} />
    );
  return (
    <>
      <SelectionActions isDisabled={records.length === 0} onPress={setAction} />
      {action && records.length > 0 && sheet}
    </>
  );
}
