import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {selectCase} from '../../sync/recordSelectors';
import {MissingCaseScreen} from '../cases/MissingCaseScreen';
import {updateCase} from './caseActions';
import {CaseForm} from './CaseForm';

function EditCaseForm({navigation, record}) {
  const dispatch = useDispatch();
  const [initialValues] = useState({...record, patientCode: record.patientCode ?? ''});
  const [values, setValues] = useState(initialValues);
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(!isSaved && !shallowEqual(values, initialValues), ({data}) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) {
      navigation.popTo('CaseDetail', {caseId: record.id});
    }
  }, [isSaved, navigation, record.id]);

  async function saveCase() {
    await dispatch(updateCase(record, values));
    setIsSaved(true);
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
      {blockedAction && (
        <ConfirmSheet
          title="Discard your changes?"
          message="The case will stay as it was."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onDismiss={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}

export function EditCaseScreen({navigation, route}) {
  const record = useSelector((state) => selectCase(state, route.params.caseId));
  return record ? <EditCaseForm key={record.id} navigation={navigation} record={record} /> : <MissingCaseScreen />;
}
