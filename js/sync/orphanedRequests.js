import {updateStoredRecords} from './recordStorage';
import {selectUnsyncedEntries} from './statusSelectors';
import {buildVersion} from './versions';

function selectOrphanedEntries(state) {
  const entries = selectUnsyncedEntries(state).filter(
    ({collection, record}) => collection === 'feedbackRequests' && !record.deletedAt,
  );
  if (entries.length === 0) {
    return entries;
  }
  const deletedCases = state.records.cases.filter(({deletedAt, syncState}) => deletedAt && syncState === 'synced');
  const deletedCaseIds = new Set(deletedCases.map(({id}) => id));
  return entries.filter(({record}) => deletedCaseIds.has(record.caseId));
}

const buildDeletion = (stored) => buildVersion(stored, {deletedAt: new Date().toISOString()}, Date.now());

/**
 * Deletes each feedback request that is still unsynced after the server has accepted the deletion of its case.
 * The user can no longer correct it or its case. The server withdraws the requests that it has.
 */
export const deleteOrphanedRequests = (userId) => async (dispatch, getState) => {
  const entries = selectOrphanedEntries(getState());
  if (entries.length > 0) {
    await dispatch(updateStoredRecords(userId, entries, buildDeletion));
  }
};
