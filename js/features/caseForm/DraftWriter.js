import {useDeferredValue, useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectCase} from '../../sync/recordSelectors';
import {ignoreDraftFailure, saveDraft} from './drafts';
import {useFormContext, useFormState} from './formHooks';

/** Stores each change to the Log case form in its draft. */
export function DraftWriter() {
  const dispatch = useDispatch();
  const form = useFormContext();
  const draftValues = useFormState(({changes}) => changes);
  // The search for the draft's case reads the whole log, so it follows the first change in the background.
  const draftId = useDeferredValue(draftValues?.id);
  const isDraftLogged = useSelector((state) => Boolean(draftId && selectCase(state, draftId)));

  // Another form, such as in a second browser tab, can resume this form's draft and save it.
  useEffect(() => {
    if (isDraftLogged && !form.getState().isSubmitted) {
      form.updateState({changes: null});
    }
  }, [form, isDraftLogged]);

  useEffect(() => {
    if (draftValues) {
      dispatch(saveDraft(draftValues)).catch(ignoreDraftFailure);
    }
  }, [dispatch, draftValues]);

  return null;
}
