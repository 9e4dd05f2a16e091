import {getErrorMessage, logError} from '../api/ApiError';
import {selectUserId} from '../state/sessionSlice';
import {loadSignedInUserId} from '../storage/deviceStorage';
import {STORAGE_LOCK} from '../storage/userValues';
import {selectAccount} from './accountSelectors';
import {deleteOrphanedRequests} from './orphanedRequests';
import {EPOCH_CHANGED, selectIsLogCurrent} from './pullState';
import {restoreEvictedData} from './recordStorage';
import {convertReplacedEdits} from './replacedEdits';
import {pullRecords, pushRecords} from './replication';
import {refreshServerStatus} from './serverStatus';
import {selectPendingEntries} from './statusSelectors';
import {syncFailed, syncSucceeded} from './syncSlice';

/** Held for a whole sync, and while a session opens or closes. */
export const SYNC_LOCK = 'sync';

// The next sync uploads any version that is still pending after this many extra pushes.
const MAX_EXTRA_PUSH_COUNT = 10;

// After a restore, a fellow can hold records while they wait to be admitted again.
const canSyncLog = (state) => selectAccount(state)?.permissions.includes('sync_own_log');

const exchangeData = (userId, isUploadOnly) => async (dispatch, getState) => {
  // A feedback request stays pending while its case is refused, so each version is pushed once per sync.
  const pushedRecords = new Set();

  async function pushNewVersions() {
    await dispatch(deleteOrphanedRequests(userId));
    const records = selectPendingEntries(getState()).map(({record}) => record);
    if (!canSyncLog(getState()) || records.every((record) => pushedRecords.has(record))) {
      return false;
    }
    records.forEach((record) => pushedRecords.add(record));
    await dispatch(pushRecords(userId));
    return true;
  }

  // The push is first, so that a short connection uploads the user's unsynced work.
  await pushNewVersions();
  const status = isUploadOnly ? null : await dispatch(refreshServerStatus());
  if (canSyncLog(getState()) && !selectIsLogCurrent(getState(), status?.log)) {
    await dispatch(pullRecords(userId));
  }
  // A merge can reapply an edit or create a conflict.
  for (let pushCount = 0; pushCount < MAX_EXTRA_PUSH_COUNT && (await pushNewVersions()); pushCount++) {
    await dispatch(pullRecords(userId));
  }
};

/** A new sync epoch restarts the exchange. A second one fails the sync, because a proxy can alternate two of them. */
const exchangeDataWithRestart = (userId, isUploadOnly) => async (dispatch) => {
  try {
    await dispatch(exchangeData(userId, isUploadOnly));
  } catch (error) {
    if (error.code !== EPOCH_CHANGED.code) {
      throw error;
    }
    await dispatch(exchangeData(userId, isUploadOnly));
  }
};

/**
 * Runs one sync, and resolves to the error that stopped it, or null. It needs no scheduler.
 * With `isUploadOnly`, it exchanges records and does not request the server's status.
 */
export const runSync =
  ({isUploadOnly = false} = {}) =>
  (dispatch, getState, {services: {instanceChannel, storage}}) =>
    instanceChannel.runExclusive(SYNC_LOCK, async () => {
      const userId = selectUserId(getState());
      try {
        await instanceChannel.runExclusive(STORAGE_LOCK, () => restoreEvictedData(storage, getState()));
        // Another instance of the app may have closed the session while this one waited for the lock.
        if (userId !== null && userId === (await loadSignedInUserId(storage))) {
          await dispatch(convertReplacedEdits(userId));
          await dispatch(exchangeDataWithRestart(userId, isUploadOnly));
          dispatch(syncSucceeded(new Date().toISOString()));
        }
        return null;
      } catch (error) {
        logError(error);
        if (selectUserId(getState()) === userId) {
          dispatch(syncFailed(getErrorMessage(error)));
        }
        return error;
      }
    });

/** Uploads pending records and refreshes the account, the catalog and the log. It never rejects. */
export const requestSync =
  () =>
  (_dispatch, _getState, {syncScheduler}) =>
    syncScheduler.requestRun();
