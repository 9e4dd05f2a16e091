import {useLayoutEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {Button} from '../../components/controls/Button';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {useStableCallback} from '../../components/hooks/useStableCallback';
import {useToast} from '../../components/status/Toast';
import {selectFellowship, selectProgram} from '../../sync/accountSelectors';
import {selectCases} from '../../sync/recordSelectors';
import {createCases} from './caseActions';
import {CaseForm} from './CaseForm';
import {selectDefaultValues} from './defaultValues';
import {DraftOffer} from './DraftOffer';
import {ignoreDraftFailure, removeDraft} from './drafts';
import {DraftWriter} from './DraftWriter';
import {FellowshipDatesBanner} from './FellowshipDatesBanner';
import {FormContext, useCaseForm} from './formHooks';

function RecentsButton() {
  const openScreen = useOpenScreen();
  const hasCases = useSelector((state) => selectCases(state).length > 0);
  return hasCases && <Button label="Recents" variant="text" onPress={() => openScreen('Recents')} />;
}

const HEADER_ACTIONS = <RecentsButton />;
const NOTICES = (
  <>
    <FellowshipDatesBanner />
    <DraftOffer />
  </>
);

// The form's `changes` are its draft. Until the first one, a form that stays open overnight moves to the new date.
const createDraftValues = (defaultValues) => ({...defaultValues, id: createUuid()});

/** The `repeat` parameter is the id of a case to copy, and `date` replaces today as the default date. */
export function LogCaseScreen({navigation, route}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {programId} = useSelector(selectFellowship);
  const {feedbackEnabled} = useSelector(selectProgram);
  const defaultValues = useSelector((state) => selectDefaultValues(state, route.params));
  const form = useCaseForm({
    programId,
    baseValues: defaultValues,
    createChanges: createDraftValues,
    carriedOverRole: defaultValues.role,
    canRequestFeedback: feedbackEnabled,
  });

  // Each Repeat on Recents returns here with new parameters.
  useLayoutEffect(() => form.updateState({changes: null}), [form, route.params]);

  const saveCase = useStableCallback(async () => {
    const {values, isRequestBlocked, isSubmitted} = form.getState();
    // A second tap can arrive after the write and before the screen is replaced.
    if (isSubmitted) {
      return;
    }
    const caseId = values.id ?? createUuid();
    form.updateState({isSubmitted: true});
    try {
      await dispatch(createCases([{...values, id: caseId}]));
    } catch (error) {
      form.updateState({isSubmitted: false});
      throw error;
    }
    navigation.replace('CaseDetail', {caseId});
    dispatch(removeDraft(caseId)).catch(ignoreDraftFailure);
    if (isRequestBlocked) {
      showToast({message: 'Case saved. Your request wasn’t sent, because feedback is turned off.'});
    }
  });

  return (
    <FormContext value={form}>
      <CaseForm title="Log case" actions={HEADER_ACTIONS} notices={NOTICES} onSave={saveCase} />
      <DraftWriter />
    </FormContext>
  );
}
