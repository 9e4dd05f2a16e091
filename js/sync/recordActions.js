// How features change synced records. Each thunk resolves after the storage write, and rejects if that fails.
import {selectUserId} from '../state/sessionSlice';
import {listEntries} from './collections';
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

export function deleteRecords(collection, ids) {
  const deletedAt = new Date().toISOString();
  return saveRecords({[collection]: ids.map((id) => ({id, deletedAt}))});
}

/** Queues refused records for another upload. */
export const retryEntries = (entries) =>
  updateAndSync(entries, (stored) => (stored?.syncState === 'error' ? {...stored, ...PENDING} : stored));
