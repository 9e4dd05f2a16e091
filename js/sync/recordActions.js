// How features change synced records. Each thunk resolves after the storage write, and rejects if that fails.
import {ApiError, SESSION_EXPIRED} from '../api/ApiError';
import {pickFields} from '../domain/collections';
import {selectUserId} from '../state/sessionSlice';
import {listEntries} from './collections';
import {selectConflicts} from './recordSelectors';
import {updateStoredRecords} from './recordStorage';
import {buildVersion, retryVersion} from './versions';

const updateAndSync =
  (entries, mergeRecord) =>
  async (dispatch, getState, {syncScheduler}) => {
    const userId = selectUserId(getState());
    if (userId === null) {
      throw new ApiError(SESSION_EXPIRED);
    }
    await dispatch(updateStoredRecords(userId, entries, mergeRecord));
    syncScheduler.requestUpload();
  };

/**
 * Creates or edits records, all or none: `saveRecords({cases: [{id, ...fields}]})`.
 * An edit needs only the changed fields.
 */
export const saveRecords = (changesByCollection) =>
  updateAndSync(listEntries(changesByCollection), (stored, {record}) => buildVersion(stored, record, Date.now()));

const buildDismissal = ({id}) => ({id, lostValues: {}, deletedAt: new Date().toISOString()});
const buildReopening = ({id, lostValues}) => ({id, lostValues, deletedAt: null});

/** Only the server sets `fellowId`. */
export const isAcceptedByServer = (request) => request.fellowId !== undefined;

function buildDeletionChanges(idsByCollection, deletedAt) {
  return Object.fromEntries(
    Object.entries(idsByCollection).map(([collection, ids]) => [collection, ids.map((id) => ({id, deletedAt}))]),
  );
}

/**
 * Deletes records and dismisses their conflicts, all or none: `deleteRecords({cases: [id]})`.
 * Resolves to the argument of `saveRecords` that undoes both.
 */
export const deleteRecords = (idsByCollection) => async (dispatch, getState) => {
  const recordIds = new Set(Object.values(idsByCollection).flat());
  const conflicts = selectConflicts(getState()).filter(({recordId}) => recordIds.has(recordId));
  const deletions = buildDeletionChanges(idsByCollection, new Date().toISOString());
  await dispatch(saveRecords({...deletions, conflicts: conflicts.map(buildDismissal)}));
  return {...buildDeletionChanges(idsByCollection, null), conflicts: conflicts.map(buildReopening)};
};

/** Queues refused records for another upload. */
export const retryEntries = (entries) => updateAndSync(entries, retryVersion);

export const dismissConflicts = (conflicts) => saveRecords({conflicts: conflicts.map(buildDismissal)});

/**
 * Saves the lost values of `notice` as a new edit of its record.
 *
 * @param {import('./conflictSelectors').ConflictNotice} notice
 */
export const restoreConflict = (notice) =>
  saveRecords({
    [notice.collection]: [{...notice.lostValues, id: notice.record.id}],
    conflicts: [buildDismissal(notice)],
  });

/** Undoes the dismissal of `notice`. */
export const reopenConflict = (notice) => saveRecords({conflicts: [buildReopening(notice)]});

/** Undoes `restoreConflict(notice)`. */
export const undoConflictRestore = (notice) =>
  saveRecords({
    [notice.collection]: [pickFields(notice.record, ['id', ...Object.keys(notice.lostValues)])],
    conflicts: [buildReopening(notice)],
  });
