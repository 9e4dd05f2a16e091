// A draft is the values of an unsaved form, stored under the id that its case will have.
import {createSelector} from '@reduxjs/toolkit';
import {FREE_TEXT_FIELDS, toFormValues} from '../../domain/cases/caseFields';
import {containsIdentifier} from '../../domain/text/deidentification';
import {saveUserValue, selectUserValues} from '../../storage/userValues';

const DRAFT_KEY_PREFIX = 'local/drafts/';

/** The drafts, latest first. A draft whose case exists was left by an interrupted save, and is omitted. */
export const selectDrafts = createSelector([selectUserValues, (state) => state.records.cases], (userValues, cases) =>
  Object.entries(userValues)
    .filter(([key, draft]) => key.startsWith(DRAFT_KEY_PREFIX) && !cases.some(({id}) => id === draft.values.id))
    .map(([, draft]) => ({...draft, values: {...draft.values, ...toFormValues(draft.values)}}))
    .sort((first, second) => second.savedAt - first.savedAt),
);

// The form holds the values whether or not its draft is written, and Save reports a storage failure.
export const ignoreDraftFailure = () => {};

export function saveDraft(values) {
  const clearedFields = [...FREE_TEXT_FIELDS, 'note']
    .filter((field) => containsIdentifier(values[field]))
    .map((field) => [field, '']);
  const draft = {values: {...values, ...Object.fromEntries(clearedFields)}, savedAt: Date.now()};
  return saveUserValue(DRAFT_KEY_PREFIX + values.id, draft);
}

export function removeDraft(caseId) {
  return saveUserValue(DRAFT_KEY_PREFIX + caseId, null);
}
