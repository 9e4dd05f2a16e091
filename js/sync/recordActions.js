// How features change synced records. Each thunk resolves after the storage write, and rejects if that fails.
import {selectUserId} from '../state/sessionSlice';
import {listEntries} from './collections';
import {selectFeedbackRequests} from './recordSelectors';
import {updateStoredRecords} from './recordStorage';
import {requestSync} from './syncEngine';
import {createVersion, retryVersion} from './versions';

const updateAndSync = (entries, mergeRecord) => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  if (userId === null) {
    throw new Error('Cannot change records: no user is signed in');
  }
  await dispatch(updateStoredRecords(userId, entries, mergeRecord));
  dispatch(requestSync());
};

/**
 * Creates or edits records, all or none: `saveRecords({cases: [{id, ...fields}]})`.
 * An edit needs only the changed fields.
 */
export const saveRecords = (changesByCollection) =>
  updateAndSync(listEntries(changesByCollection), (stored, {record}) => createVersion(stored, record, Date.now()));

/** Only the server sets `fellowId`. */
export const isAcceptedByServer = (request) => request.fellowId !== undefined;

/**
 * Deletes records, all or none: `deleteRecords({cases: [id]})`. The server withdraws the feedback requests that it has
 * for a deleted case. Any other is deleted here, because it could wait indefinitely for a case that was refused.
 */
export const deleteRecords = (idsByCollection) => (dispatch, getState) => {
  const deletedAt = new Date().toISOString();
  const caseIds = new Set(idsByCollection.cases);
  const feedbackRequests = selectFeedbackRequests(getState())
    .filter((request) => caseIds.has(request.caseId) && !isAcceptedByServer(request))
    .map(({id}) => ({id, deletedAt}));
  const deletions = Object.entries(idsByCollection).map(([name, ids]) => [name, ids.map((id) => ({id, deletedAt}))]);
  return dispatch(saveRecords({feedbackRequests, ...Object.fromEntries(deletions)}));
};

/** Queues refused records for another upload. */
export const retryEntries = (entries) => updateAndSync(entries, retryVersion);

const buildDismissal = ({id}) => ({id, lostValues: {}, deletedAt: new Date().toISOString()});

export const dismissConflicts = (conflicts) => saveRecords({conflicts: conflicts.map(buildDismissal)});

/** Saves the lost values of `conflict` as a new edit of its record. */
export const restoreConflict = (conflict) =>
  saveRecords({
    [conflict.collection]: [{...conflict.lostValues, id: conflict.recordId}],
    conflicts: [buildDismissal(conflict)],
  });
