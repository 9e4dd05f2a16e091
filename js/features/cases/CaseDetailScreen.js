import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Stack} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import {usePermission} from '../../session/usePermission';
import {selectToday} from '../../state/deviceSlice';
import {selectLocationsById} from '../../sync/accountSelectors';
import {selectCase, selectProcedureLookup} from '../../sync/recordSelectors';
import {requestSync} from '../../sync/syncEngine';
import {CaseFeedbackCard} from '../feedback/CaseFeedbackCard';
import {deleteCaseWithRequests} from '../feedback/feedbackActions';
import {CaseSummary} from './CaseSummary';
import {CaseSyncState} from './CaseSyncState';
import {MissingCaseScreen} from './MissingCaseScreen';

export function CaseDetailScreen({navigation, route}) {
  const {caseId} = route.params;
  const dispatch = useDispatch();
  const showToast = useToast();
  const record = useSelector((state) => selectCase(state, caseId));
  const getProcedure = useSelector(selectProcedureLookup);
  const locationsById = useSelector(selectLocationsById);
  const today = useSelector(selectToday);
  const canLog = usePermission('log_cases');
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  if (!record) {
    return <MissingCaseScreen />;
  }

  const editCase = () => navigation.navigate('EditCase', {caseId});

  async function deleteCase() {
    await dispatch(deleteCaseWithRequests(caseId));
    navigation.goBack();
    showToast({message: 'Case deleted'});
  }

  const footer = (
    <>
      <Button label="Done" variant="outlined" onPress={navigation.goBack} />
      <Stack fill>
        <Button label="Log another" icon="plus" onPress={() => navigation.replace('LogCase')} />
      </Stack>
    </>
  );

  return (
    <Screen title="Case" footer={canLog && footer} onRefresh={() => dispatch(requestSync())}>
      <CaseSummary
        record={record}
        procedure={getProcedure(record.procedureId)}
        locationName={locationsById.get(record.locationId)?.name}
        today={today}>
        <CaseSyncState record={record} onEdit={editCase} />
      </CaseSummary>
      <CaseFeedbackCard record={record} />
      {canLog && (
        <RowGroup>
          <ListRow icon="pencil-outline" title="Edit case" onPress={editCase} />
          <ListRow icon="repeat" title="Repeat" onPress={() => navigation.navigate('LogCase', {repeat: caseId})} />
          <ListRow
            icon="content-copy"
            title="Bulk duplicate"
            onPress={() => navigation.navigate('BulkDuplicate', {caseId})}
          />
          <ListRow
            icon="trash-can-outline"
            title="Delete case"
            color="error"
            trailing={null}
            onPress={() => setIsDeletionOpen(true)}
          />
        </RowGroup>
      )}
      {isDeletionOpen && (
        <ConfirmSheet
          title="Delete this case?"
          message="It will leave your log and your totals on every device. This can’t be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteCase}
          onDismiss={() => setIsDeletionOpen(false)}
        />
      )}
    </Screen>
  );
}
