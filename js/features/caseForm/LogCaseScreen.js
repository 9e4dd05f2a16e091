import {useCallback, useDeferredValue, useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {Button} from '../../components/controls/Button';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Banner} from '../../components/status/Banner';
import {useToast} from '../../components/status/Toast';
import {clearArchivedLocation} from '../../domain/cases/suggestions';
import {selectFellowship, selectProgram} from '../../sync/accountSelectors';
import {selectCase, selectCases} from '../../sync/recordSelectors';
import {createCases} from './caseActions';
import {CaseForm} from './CaseForm';
import {selectDefaultValues, selectOwnLocations} from './defaultValues';
import {DraftOffer} from './DraftOffer';
import {removeDraft, saveDraft} from './drafts';
import {FellowshipDatesBanner} from './FellowshipDatesBanner';

// The form holds the values whether or not its draft is written, and Save reports a storage failure.
const ignoreDraftFailure = () => {};

function RecentsButton() {
  const openScreen = useOpenScreen();
  const hasCases = useSelector((state) => selectCases(state).length > 0);
  return hasCases && <Button label="Recents" variant="text" onPress={() => openScreen('Recents')} />;
}

const HEADER_ACTIONS = <RecentsButton />;

/** The `repeat` parameter is the id of a case to copy, and `date` replaces today as the default date. */
export function LogCaseScreen({navigation, route}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {programId} = useSelector(selectFellowship);
  const {feedbackEnabled} = useSelector(selectProgram);
  const locations = useSelector(selectOwnLocations);
  const defaultValues = useSelector((state) => selectDefaultValues(state, route.params));
  // Null until the first change, so that a form that stays open overnight moves to the new date.
  const [draftValues, setDraftValues] = useState(null);
  // The search for the draft's case reads the whole log, so it follows the first change in the background.
  const draftId = useDeferredValue(draftValues?.id);
  const isDraftLogged = useSelector((state) => Boolean(draftId && selectCase(state, draftId)));
  const isSubmittedRef = useRef(false);

  const enteredValues = draftValues ?? defaultValues;
  const isRequestBlocked = enteredValues.isFeedbackRequested && !feedbackEnabled;
  const values = isRequestBlocked ? {...enteredValues, isFeedbackRequested: false} : enteredValues;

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

  useEffect(() => {
    if (draftValues) {
      dispatch(saveDraft(draftValues)).catch(ignoreDraftFailure);
    }
  }, [dispatch, draftValues]);

  const defaultValuesRef = useRef(defaultValues);
  useEffect(() => {
    defaultValuesRef.current = defaultValues;
  }, [defaultValues]);

  const changeValues = useCallback((changes) => {
    const newDraft = {...defaultValuesRef.current, id: createUuid()};
    setDraftValues((draft) => ({...(draft ?? newDraft), ...changes}));
  }, []);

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
    if (isRequestBlocked) {
      showToast({message: 'Case saved. Your request wasn’t sent, because feedback is turned off.'});
    }
  }

  const notices = (
    <>
      <FellowshipDatesBanner />
      {!draftValues && <DraftOffer onResume={(draft) => setDraftValues(clearArchivedLocation(draft, locations))} />}
    </>
  );
  return (
    <CaseForm
      title="Log case"
      actions={HEADER_ACTIONS}
      notices={notices}
      programId={programId}
      values={values}
      isRoleCarriedOver={values.role !== null && values.role === defaultValues.role}
      canRequestFeedback={feedbackEnabled}
      onChange={changeValues}
      onSave={saveCase}>
      {isRequestBlocked && (
        <Banner
          tone="warning"
          message="Your program has turned feedback off, so your request and its note won’t be sent."
        />
      )}
    </CaseForm>
  );
}
