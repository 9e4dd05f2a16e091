import {useSelector} from 'react-redux';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {RowGroup} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {selectFellowship} from '../../sync/accountSelectors';

export function CaseActionRows({record, onDelete}) {
  const openScreen = useOpenScreen();
  // A copy keeps the location, so the server would assign it to the earlier program and refuse its date.
  const canDuplicate = record.programId === useSelector(selectFellowship).programId;
  return (
    <RowGroup>
      <ListRow icon="repeat" title="Repeat" onPress={() => openScreen('LogCase', {repeat: record.id})} />
      {canDuplicate && (
        <ListRow
          icon="content-copy"
          title="Bulk duplicate"
          onPress={() => openScreen('BulkDuplicate', {caseId: record.id})}
        />
      )}
      <ListRow icon="trash-can-outline" title="Delete case" color="error" trailing={null} onPress={onDelete} />
    </RowGroup>
  );
}
