import {useCallback, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {listChangedFields, toFormValues} from '../../domain/cases/caseFields';
import {selectCase} from '../../sync/recordSelectors';
import {MissingCaseScreen} from '../syncStatus/MissingCaseScreen';
import {RefusalBanner} from '../syncStatus/RefusalBanner';
import {updateCases} from './caseActions';
import {CaseForm} from './CaseForm';

function EditCaseForm({navigation, record}) {
  const dispatch = useDispatch();
  // Sync can change `record` while the form is open, and Save must not revert the fields that the user did not edit.
  const [changes, setChanges] = useState({});
  const changeValues = useCallback((change) => setChanges((previous) => ({...previous, ...change})), []);
  const values = {...toFormValues(record), ...changes};
  const {discardSheet, leaveScreen} = useDiscardGuard(
    listChangedFields(record, values).length > 0,
    'The case will stay as it was.',
  );

  async function saveCase() {
    await dispatch(updateCases([record], changes));
    leaveScreen(() => navigation.popTo('CaseDetail', {caseId: record.id}));
  }

  return (
    <>
      <CaseForm
        title="Edit case"
        notices={record.syncError && <RefusalBanner syncError={record.syncError} />}
        programId={record.programId}
        values={values}
        acceptedValues={record.syncError?.field ? {...record, [record.syncError.field]: undefined} : record}
        onChange={changeValues}
        onSave={saveCase}
      />
      {discardSheet}
    </>
  );
}

export function EditCaseScreen({navigation, route}) {
  const record = useSelector((state) => selectCase(state, route.params.caseId));
  return record ? <EditCaseForm key={record.id} navigation={navigation} record={record} /> : <MissingCaseScreen />;
}
