import {useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {Button} from '../../components/Button';
import {getDateBounds} from '../../domain/caseValidation';
import {getToday} from '../../domain/dates';
import {copyCaseContext, getCarryOver} from '../../domain/suggestions';
import {selectActiveLocations, selectFellowship, selectProgram} from '../../sync/accountSelectors';
import {selectCase, selectCases} from '../../sync/recordSelectors';
import {createCases} from './caseActions';
import {CaseForm} from './CaseForm';
import {DraftOffer} from './DraftOffer';
import {removeDraft, saveDraft} from './drafts';

const EMPTY_VALUES = {
  procedureId: null,
  diagnosis: '',
  role: null,
  locationId: null,
  attendingName: '',
  patientCode: '',
  isFeedbackRequested: false,
  note: '',
};

function buildInitialValues(state, repeatedCaseId) {
  const fellowship = selectFellowship(state);
  const locations = selectActiveLocations(state, fellowship.programId);
  const repeated = selectCase(state, repeatedCaseId);
  const copiedValues = repeated
    ? {...copyCaseContext(repeated, locations), procedureId: repeated.procedureId, diagnosis: repeated.diagnosis}
    : getCarryOver(selectCases(state), locations);
  const surgeryDate = getDateBounds(fellowship, getToday()).maximumDate;
  return {...EMPTY_VALUES, ...copiedValues, id: createUuid(), surgeryDate};
}

// The form holds the values whether or not its draft is written, and Save reports a storage failure.
const ignoreDraftFailure = () => {};

function NewCaseForm({navigation, repeatedCaseId}) {
  const dispatch = useDispatch();
  const store = useStore();
  const {programId} = useSelector(selectFellowship);
  const {feedbackEnabled} = useSelector(selectProgram);
  const hasCases = useSelector((state) => selectCases(state).length > 0);
  const [initialValues] = useState(() => buildInitialValues(store.getState(), repeatedCaseId));
  const [values, setValues] = useState(initialValues);
  const isRoleCarriedOver =
    !repeatedCaseId && values.id === initialValues.id && values.role !== null && values.role === initialValues.role;

  function changeValues(nextValues) {
    setValues(nextValues);
    dispatch(saveDraft(nextValues)).catch(ignoreDraftFailure);
  }

  async function saveCase() {
    // A second tap can arrive after the write and before the screen is replaced.
    if (selectCase(store.getState(), values.id)) {
      return;
    }
    await dispatch(createCases([{...values, isFeedbackRequested: feedbackEnabled && values.isFeedbackRequested}]));
    navigation.replace('CaseDetail', {caseId: values.id});
    dispatch(removeDraft(values.id)).catch(ignoreDraftFailure);
  }

  return (
    <CaseForm
      title="Log case"
      actions={hasCases && <Button label="Recents" variant="text" onPress={() => navigation.navigate('Recents')} />}
      notice={values === initialValues && <DraftOffer onResume={(draft) => setValues(draft.values)} />}
      programId={programId}
      values={values}
      isRoleCarriedOver={isRoleCarriedOver}
      canRequestFeedback={feedbackEnabled}
      onChange={changeValues}
      onSave={saveCase}
    />
  );
}

/** The `repeat` parameter is the id of a case to copy. */
export function LogCaseScreen({navigation, route}) {
  const repeatedCaseId = route.params?.repeat;
  return <NewCaseForm key={repeatedCaseId} navigation={navigation} repeatedCaseId={repeatedCaseId} />;
}
