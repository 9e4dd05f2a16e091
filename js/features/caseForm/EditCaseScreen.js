import {useState} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {useDiscardGuard} from '../../components/useDiscardGuard';
import {selectCase} from '../../sync/recordSelectors';
import {MissingCaseScreen} from '../cases/MissingCaseScreen';
import {updateCase} from './caseActions';
import {CaseForm} from './CaseForm';

function EditCaseForm({navigation, record}) {
  const dispatch = useDispatch();
  const [initialValues] = useState({...record, patientCode: record.patientCode ?? ''});
  const [values, setValues] = useState(initialValues);
  const {discardSheet, leaveScreen} = useDiscardGuard(
    !shallowEqual(values, initialValues),
    'The case will stay as it was.',
  );

  async function saveCase() {
    await dispatch(updateCase(record, values));
    leaveScreen(() => navigation.popTo('CaseDetail', {caseId: record.id}));
  }

  return (
    <>
      <CaseForm
        title="Edit case"
        programId={record.programId}
        values={values}
        acceptedDate={record.syncError?.field === 'surgeryDate' ? undefined : record.surgeryDate}
        onChange={setValues}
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
