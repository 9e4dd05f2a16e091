import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {RowGroup} from '../../components/layout/Card';
import {Section} from '../../components/layout/Section';
import {ListRow} from '../../components/lists/ListRow';
import {dismissConflicts, restoreConflict} from '../../sync/recordActions';
import {selectConflicts, selectProcedureLookup} from '../../sync/recordSelectors';
import {describeEntryGroup, summarizeRecord} from './entryDescriptions';

function ConflictRow({conflict}) {
  const dispatch = useDispatch();
  const {collection, recordId, lostValues} = conflict;
  const getProcedure = useSelector(selectProcedureLookup);
  const record = useSelector((state) => state.records[collection].find(({id}) => id === recordId));
  const [restoreValues] = useAsyncAction(() => dispatch(restoreConflict(conflict)));
  return (
    record && (
      <ListRow
        title={describeEntryGroup([{collection, record}], getProcedure)}
        subtitle={summarizeRecord(lostValues)}
        action={<Button isCompact label="Restore" variant="outlined" onPress={restoreValues} />}
      />
    )
  );
}

export function ConflictSection() {
  const dispatch = useDispatch();
  const conflicts = useSelector(selectConflicts);
  const [dismissAll] = useAsyncAction(() => dispatch(dismissConflicts(conflicts)));
  return (
    conflicts.length > 0 && (
      <Section title="Edits that were replaced" action={{label: 'Dismiss', onPress: dismissAll}}>
        <RowGroup>
          {conflicts.map((conflict) => (
            <ConflictRow key={conflict.id} conflict={conflict} />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
