import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {CaseValueRows, OperationCard} from '../../components/cases/CaseSummary';
import {Button} from '../../components/controls/Button';
import {Columns, Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {usePermission} from '../../session/usePermission';
import {selectToday} from '../../state/deviceSlice';
import {selectLocationsById} from '../../sync/accountSelectors';
import {selectCase, selectCases, selectProcedureLookup} from '../../sync/recordSelectors';
import {requestSync} from '../../sync/syncEngine';
import {CaseFeedbackCard} from '../feedback/fellow/CaseFeedbackCard';
import {RecordConflicts} from '../syncStatus/conflicts/RecordConflicts';
import {MissingCaseScreen} from '../syncStatus/MissingCaseScreen';
import {SyncStateBadge} from '../syncStatus/SyncStateBadge';
import {CaseActionRows} from './CaseActionRows';
import {CaseRefusal} from './CaseRefusal';
import {selectZwischLevel} from './caseSelectors';
import {CreditCard} from './CreditCard';
import {DeleteCasesSheet} from './DeleteCasesSheet';
import {LogAnotherButton} from './LogAnotherButton';
import {PrivateCard} from './PrivateCard';

export function CaseDetailScreen({navigation, route}) {
  // While it is preloaded, it holds the latest case, so that Save only has to update it.
  const caseId = useSelector((state) => route.params?.caseId ?? selectCases(state)[0]?.id);
  const dispatch = useDispatch();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  // A deleted case stays visible while the screen closes, so that "Case not found" does not flash.
  const [retainedRecord, setRetainedRecord] = useState(null);
  const [isDeleted, setIsDeleted] = useState(false);
  const storedRecord = useSelector((state) => selectCase(state, caseId));
  const record = isDeletionOpen || isDeleted ? retainedRecord : storedRecord;
  const isAnswered = useSelector((state) => Boolean(selectZwischLevel(state, caseId)));
  const getProcedure = useSelector(selectProcedureLookup);
  const locationsById = useSelector(selectLocationsById);
  const today = useSelector(selectToday);
  const canLog = usePermission('log_cases');

  if (!record) {
    return <MissingCaseScreen />;
  }

  const procedure = getProcedure(record.procedureId);
  const isRefused = record.syncState === 'error';
  const editCase = () => navigation.navigate('EditCase', {caseId});

  function openDeletion() {
    setRetainedRecord(record);
    setIsDeletionOpen(true);
  }

  function leaveDeletedCase() {
    setIsDeleted(true);
    navigation.goBack();
  }

  const footer = (
    <>
      <Button label="Done" variant="outlined" onPress={navigation.goBack} />
      <LogAnotherButton date={record.surgeryDate} />
    </>
  );

  return (
    <Screen
      title="Case"
      width="full"
      actions={canLog && <Button label="Edit" accessibilityLabel="Edit case" variant="text" onPress={editCase} />}
      footer={canLog && footer}
      onRefresh={() => dispatch(requestSync())}>
      <Columns>
        <Stack>
          <RecordConflicts recordId={record.id} />
          <OperationCard
            record={record}
            procedure={procedure}
            badge={!isRefused && <SyncStateBadge syncState={record.syncState} />}>
            {isRefused && <CaseRefusal record={record} onEdit={editCase} />}
          </OperationCard>
          {isAnswered && <CaseFeedbackCard record={record} />}
          <CreditCard record={record} procedure={procedure} />
        </Stack>
        <Stack>
          <CaseValueRows record={record} locationName={locationsById.get(record.locationId)?.name} today={today} />
          <PrivateCard record={record} />
          {!isAnswered && <CaseFeedbackCard record={record} />}
          {canLog && <CaseActionRows record={record} onDelete={openDeletion} />}
        </Stack>
      </Columns>
      {isDeletionOpen && (
        <DeleteCasesSheet caseIds={[caseId]} onDeleted={leaveDeletedCase} onDismiss={() => setIsDeletionOpen(false)} />
      )}
    </Screen>
  );
}
