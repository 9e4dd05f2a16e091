import {useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {Button} from '../../components/controls/Button';
import {selectFellowship, selectProgram} from '../../sync/accountSelectors';
import {selectCase, selectCases} from '../../sync/recordSelectors';
import {createCases} from './caseActions';
import {CaseForm} from './CaseForm';
import {selectDefaultValues} from './defaultValues';
import {DraftOffer} from './DraftOffer';
import {removeDraft, saveDraft} from './drafts';
import {FellowshipDatesBanner} from './FellowshipDatesBanner';

// The form holds the values whether or not its draft is written, and Save reports a storage failure.
const ignoreDraftFailure = () => {};

/** The `repeat` parameter is the id of a case to copy. */
export function LogCaseScreen({navigation, route}) {
  const repeatedCaseId = route.params?.repeat;
  const dispatch = useDispatch();
  const {programId} = useSelector(selectFellowship);
  const {feedbackEnabled} = useSelector(selectProgram);
  const hasCases = useSelector((state) => selectCases(state).length > 0);
  const defaultValues = useSelector((state) => selectDefaultValues(state, repeatedCaseId));
  // Null until the first change, so that a form that stays open overnight moves to the new date.
  const [draftValues, setDraftValues] = useState(null);
  const isDraftLogged = useSelector((state) => Boolean(draftValues && selectCase(state, draftValues.id)));
  const isSubmittedRef = useRef(false);

  const enteredValues = draftValues ?? defaultValues;
  const values = {...enteredValues, isFeedbackRequested: feedbackEnabled && enteredValues.isFeedbackRequested};

  // Each Repeat on Recents returns here with new parameters.
  useEffect(() => {
    setDraftValues(null);
  }, [route.params]);

  // Another form, such as in a second browser tab, can resume this form's draft and save it.
  useEffect(() => {
    if (isDraftLogged && !isSubmittedRef.current) {
      setDraftValues(null);
    }
  }, [isDraftLogged]);

  function changeValues(changes) {
    const nextValues = {...values, ...changes, id: values.id ?? createUuid()};
    setDraftValues(nextValues);
    dispatch(saveDraft(nextValues)).catch(ignoreDraftFailure);
  }

  async function saveCase() {
    // A second tap can arrive after the write and before the screen is replaced.
    if (isSubmittedRef.current) {
      return;
    }
    const caseId = values.id ?? createUuid();
    isSubmittedRef.current = true;
    try {
      await dispatch(createCases([{...values, id: caseId}]));
    } catch (error) {
      isSubmittedRef.current = false;
      throw error;
    }
    navigation.replace('CaseDetail', {caseId});
    dispatch(removeDraft(caseId)).catch(ignoreDraftFailure);
  }

  const notices = (
    <>
      <FellowshipDatesBanner />
      {!draftValues && <DraftOffer onResume={(draft) => setDraftValues(draft.values)} />}
    </>
  );
  return (
    <CaseForm
      title="Log case"
      actions={hasCases && <Button label="Recents" variant="text" onPress={() => navigation.navigate('Recents')} />}
      notices={notices}
      programId={programId}
      values={values}
      isRoleCarriedOver={!repeatedCaseId && values.role !== null && values.role === defaultValues.role}
      canRequestFeedback={feedbackEnabled}
      onChange={changeValues}
      onSave={saveCase}
    />
  );
}
