import {useDispatch, useSelector} from 'react-redux';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {listChangedFields, toFormValues} from '../../domain/cases/caseFields';
import {selectCase} from '../../sync/recordSelectors';
import {MissingCaseScreen} from '../syncStatus/MissingCaseScreen';
import {RefusalBanner} from '../syncStatus/RefusalBanner';
import {updateCases} from './caseActions';
import {CaseForm} from './CaseForm';
import {FormContext, useCaseForm, useFormContext, useFormState} from './formHooks';

const selectHasChanges = ({baseValues, values}) => listChangedFields(baseValues, values).length > 0;

function GuardedForm({navigation, record}) {
  const dispatch = useDispatch();
  const form = useFormContext();
  const {discardSheet, leaveScreen} = useDiscardGuard(useFormState(selectHasChanges), 'The case will stay as it was.');

  // Sync can change `record` while the form is open, and Save must not revert the fields that the user did not edit.
  async function saveCase() {
    await dispatch(updateCases([record], form.getState().changes));
    leaveScreen(() => navigation.popTo('CaseDetail', {caseId: record.id}));
  }

  const notices = record.syncError && <RefusalBanner syncError={record.syncError} />;
  return (
    <>
      <CaseForm title="Edit case" notices={notices} onSave={saveCase} />
      {discardSheet}
    </>
  );
}

function EditCaseForm({navigation, record}) {
  const form = useCaseForm({
    programId: record.programId,
    baseValues: toFormValues(record),
    acceptedValues: record.syncError?.field ? {...record, [record.syncError.field]: undefined} : record,
  });
  return (
    <FormContext value={form}>
      <GuardedForm navigation={navigation} record={record} />
    </FormContext>
  );
}

export function EditCaseScreen({navigation, route}) {
  const record = useSelector((state) => selectCase(state, route.params.caseId));
  return record ? <EditCaseForm key={record.id} navigation={navigation} record={record} /> : <MissingCaseScreen />;
}
