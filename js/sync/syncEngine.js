import {getErrorMessage} from '../api/ApiError';
import {selectUserId} from '../state/sessionSlice';
import {loadSignedInUserId} from '../storage/deviceStorage';
import {saveUserValue} from '../storage/userValues';
import {selectAccount} from './accountSelectors';
import {pullRecords, pushRecords} from './replication';
import {syncFailed, syncSucceeded} from './syncSlice';
import {ACCOUNT_KEY, CATALOG_KEY} from './valueKeys';

/** Held for a whole sync, and while a session opens or closes. */
export const SYNC_LOCK = 'sync';

// After a restore, a fellow can hold records while they wait to be admitted again.
const canSyncLog = (state) => selectAccount(state)?.permissions.includes('sync_own_log');

const exchangeData =
  (userId) =>
  async (dispatch, getState, {apiClient}) => {
    // The push is first, so that a brief signal is spent on the user's unsynced work.
    if (canSyncLog(getState())) {
      await dispatch(pushRecords(userId));
    }
    const account = await apiClient.sendRequest('GET', '/me');
    await dispatch(saveUserValue(CATALOG_KEY, await apiClient.sendRequest('GET', '/catalog')));
    await dispatch(saveUserValue(ACCOUNT_KEY, account));
    if (canSyncLog(getState())) {
      await dispatch(pullRecords(userId));
    }
  };

/** Runs one sync, and resolves to false if it should be retried. Only the scheduler dispatches it. */
export const runSync =
  () =>
  (dispatch, getState, {services}) =>
    services.instanceChannel.runExclusive(SYNC_LOCK, async () => {
      const userId = selectUserId(getState());
      try {
        // Another instance of the app may have closed the session while this one waited for the lock.
        if (userId !== null && userId === (await loadSignedInUserId(services.storage))) {
          await dispatch(exchangeData(userId));
          dispatch(syncSucceeded(new Date().toISOString()));
        }
        return true;
      } catch (error) {
        if (selectUserId(getState()) === userId) {
          dispatch(syncFailed(getErrorMessage(error)));
        }
        return false;
      }
    });

/** Uploads pending records and refreshes the account, the catalog and the log. It never rejects. */
export const requestSync =
  () =>
  (_dispatch, _getState, {syncScheduler}) =>
    syncScheduler.requestRun();
