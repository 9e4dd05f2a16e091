// How features change synced records. Each thunk resolves after the storage write, and rejects if that fails.
import {selectUserId} from '../state/sessionSlice';
import {listEntries} from './collections';
import {selectFeedbackRequests} from './recordSelectors';
import {updateStoredRecords} from './recordStorage';
import {requestSync} from './syncEngine';
import {createVersion, PENDING} from './versions';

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

/** Also deletes the unsynced feedback requests of deleted cases, which could wait for their case forever. */
export const deleteRecords = (collection, ids) => (dispatch, getState) => {
  const deletedAt = new Date().toISOString();
  const orphanedRequests = selectFeedbackRequests(getState()).filter(
    (request) => request.syncState !== 'synced' && ids.includes(request.caseId),
  );
  return dispatch(
    saveRecords({
      feedbackRequests: orphanedRequests.map(({id}) => ({id, deletedAt})),
      [collection]: ids.map((id) => ({id, deletedAt})),
    }),
  );
};

/** Queues refused records for another upload. */
export const retryEntries = (entries) =>
  updateAndSync(entries, (stored) => (stored?.syncState === 'error' ? {...stored, ...PENDING} : stored));
