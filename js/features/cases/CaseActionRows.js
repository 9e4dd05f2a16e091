import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {RowGroup} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {selectFellowship} from '../../sync/accountSelectors';

export function CaseActionRows({record, onEdit, onDelete}) {
  const openScreen = useOpenScreen();
  // A copy keeps the location, so the server would assign it to the earlier program and refuse its date.
  const canDuplicate = record.programId === useSelector(selectFellowship).programId;
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow icon="pencil-outline" title="Edit case" onPress={onEdit} />
        <ListRow icon="repeat" title="Repeat" onPress={() => openScreen('LogCase', {repeat: record.id})} />
        {canDuplicate && (
          <ListRow
            icon="content-copy"
            title="Bulk duplicate"
            onPress={() => openScreen('BulkDuplicate', {caseId: record.id})}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          title="Delete case"
          color="error"
          trailing={null}
          onPress={() => setIsDeletionOpen(true)}
        />
      </RowGroup>
      {isDeletionOpen && (
        <ConfirmSheet
          title="Delete this case?"
          message="It will leave your log and your totals on every device. This can’t be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={onDelete}
          onDismiss={() => setIsDeletionOpen(false)}
        />
      )}
    </>
  );
}
