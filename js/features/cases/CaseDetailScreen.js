import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {CaseSummary} from '../../components/cases/CaseSummary';
import {Button} from '../../components/controls/Button';
import {Columns, Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {useToast} from '../../components/status/Toast';
import {usePermission} from '../../session/usePermission';
import {selectToday} from '../../state/deviceSlice';
import {selectLocationsById} from '../../sync/accountSelectors';
import {deleteRecords} from '../../sync/recordActions';
import {selectCase, selectProcedureLookup} from '../../sync/recordSelectors';
import {requestSync} from '../../sync/syncEngine';
import {useIsWideLayout} from '../../theme/theme';
import {CaseFeedbackCard} from '../feedback/fellow/CaseFeedbackCard';
import {RecordConflicts} from '../syncStatus/conflicts/RecordConflicts';
import {MissingCaseScreen} from '../syncStatus/MissingCaseScreen';
import {CaseActionRows} from './CaseActionRows';
import {CaseSyncState} from './CaseSyncState';

export function CaseDetailScreen({navigation, route}) {
  const {caseId} = route.params;
  const dispatch = useDispatch();
  const showToast = useToast();
  const isWide = useIsWideLayout();
  // A deleted case stays visible while the screen closes, so that "Case not found" does not flash.
  const [deletedRecord, setDeletedRecord] = useState(null);
  const record = useSelector((state) => selectCase(state, caseId)) ?? deletedRecord;
  const getProcedure = useSelector(selectProcedureLookup);
  const locationsById = useSelector(selectLocationsById);
  const today = useSelector(selectToday);
  const canLog = usePermission('log_cases');

  if (!record) {
    return <MissingCaseScreen />;
  }

  const editCase = () => navigation.navigate('EditCase', {caseId});

  async function deleteCase() {
    setDeletedRecord(record);
    await dispatch(deleteRecords({cases: [caseId]}));
    navigation.goBack();
    showToast({message: 'Case deleted'});
  }

  const footer = (
    <>
      <Button label="Done" variant="outlined" onPress={navigation.goBack} />
      <Stack fill={!isWide}>
        <Button label="Log another" icon="plus" onPress={() => navigation.replace('LogCase')} />
      </Stack>
    </>
  );

  return (
    <Screen title="Case" width="full" footer={canLog && footer} onRefresh={() => dispatch(requestSync())}>
      <Columns>
        <Stack>
          <RecordConflicts recordId={record.id} />
          <CaseSummary
            record={record}
            procedure={getProcedure(record.procedureId)}
            locationName={locationsById.get(record.locationId)?.name}
            today={today}>
            <CaseSyncState record={record} onEdit={editCase} />
          </CaseSummary>
        </Stack>
        <Stack>
          <CaseFeedbackCard record={record} />
          {canLog && <CaseActionRows record={record} onEdit={editCase} onDelete={deleteCase} />}
        </Stack>
      </Columns>
    </Screen>
  );
}
