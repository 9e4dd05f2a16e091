import {logError} from '../api/ApiError';
import {queryCache} from '../api/queryCache';
import {selectUserId, sessionClosed, sessionOpened, sessionRestoreFailed} from '../state/sessionSlice';
import {
  checkSchemaVersion,
  clearSignedInUserId,
  loadSignedInUserId,
  saveSignedInUserId,
} from '../storage/deviceStorage';
import {createUserStorage} from '../storage/userStorage';
import {STORAGE_LOCK} from '../storage/userValues';
import {restoreEvictedData} from '../sync/recordStorage';
import {requestSync, SYNC_LOCK} from '../sync/syncEngine';
import {ACCOUNT_KEY, CATALOG_KEY} from '../sync/valueKeys';
import {claimRetainedData, RESTORE_CODES, retainUserData} from './retainedData';
import {loadUserData, removeAllData, removePullCursor, removeSyncedData} from './userData';

/** Loads the data of `userId` into the store. Resolves to false if an interrupted sign-out has removed the account. */
const openSession =
  (userId, tokens) =>
  (dispatch, _getState, {services, apiClient}) =>
    services.instanceChannel.runExclusive(STORAGE_LOCK, async () => {
      const {values, records} = await loadUserData(services.storage, userId);
      if (!values[ACCOUNT_KEY]) {
        return false;
      }
      apiClient.openSession(userId, tokens);
      dispatch(sessionOpened({userId, values, records}));
      dispatch(requestSync());
      // Only a log has data that the server can lack.
      if (values[ACCOUNT_KEY].fellowship) {
        services.storage.requestPersistence().catch(logError);
      }
      return true;
    });

/** Discards the session in this instance's memory. */
export const closeSession =
  (reason) =>
  (dispatch, _getState, {apiClient}) => {
    apiClient.closeSession();
    dispatch(sessionClosed(reason));
    dispatch(queryCache.util.resetApiState());
  };

const clearDevice =
  (userId, reason) =>
  (dispatch, _getState, {services}) =>
    services.instanceChannel.runExclusive(SYNC_LOCK, async () => {
      if (RESTORE_CODES.includes(reason)) {
        await dispatch(retainUserData(userId));
      }
      const removeData = reason === 'account_deleted' ? removeAllData : removeSyncedData;
      await services.instanceChannel.runExclusive(STORAGE_LOCK, () => removeData(services.storage, userId));
      // In another browser tab, a different user may already own the stored tokens.
      if ((await loadSignedInUserId(services.storage)) === userId) {
        await services.tokenStorage.clearTokens();
        await services.files.clearExports();
        await clearSignedInUserId(services.storage);
      }
    });

/** Opens the stored session, if there is one. It needs no network. */
export const restoreSession =
  () =>
  async (dispatch, _getState, {services}) => {
    try {
      const [userId] = await Promise.all([loadSignedInUserId(services.storage), checkSchemaVersion(services.storage)]);
      if (userId === null) {
        dispatch(sessionClosed(null));
      } else if (!(await dispatch(openSession(userId)))) {
        await dispatch(clearDevice(userId, 'signed_out'));
        dispatch(sessionClosed(null));
      }
    } catch (error) {
      logError(error);
      dispatch(sessionRestoreFailed());
    }
  };

/**
 * Signs in with the response of an endpoint that issues tokens.
 *
 * @param {import('../api/types').Schemas['Tokens']} tokens
 */
export const startSession =
  (tokens) =>
  async (dispatch, _getState, {services, apiClient}) => {
    const headers = {Authorization: `Bearer ${tokens.accessToken}`};
    const [account, catalog] = await Promise.all([
      apiClient.sendAnonymousRequest('GET', '/me', {headers, requiredField: 'permissions'}),
      apiClient.sendAnonymousRequest('GET', '/catalog', {headers, requiredField: 'procedures'}),
    ]);
    await services.instanceChannel.runExclusive(SYNC_LOCK, async () => {
      await claimRetainedData(services.storage, account.user);
      // A cursor that was stored after an eviction would skip the evicted records.
      await removePullCursor(services.storage, tokens.userId);
      await services.tokenStorage.saveTokens(tokens);
      await createUserStorage(services.storage, tokens.userId).writeEntries([
        [ACCOUNT_KEY, account],
        [CATALOG_KEY, catalog],
      ]);
      await saveSignedInUserId(services.storage, tokens.userId);
      await dispatch(openSession(tokens.userId, tokens));
    });
    services.instanceChannel.publish({type: 'sessionStarted'});
  };

export const signIn =
  ({email, password}) =>
  async (dispatch, _getState, {services, apiClient}) => {
    const body = {email, password, client: services.clientType};
    await dispatch(startSession(await apiClient.sendAnonymousRequest('POST', '/auth/login', {body})));
  };

/** Ends the session on this device. `reason` is 'signed_out' or the code with which the server refused the session. */
export const endSession =
  (reason) =>
  async (dispatch, getState, {services}) => {
    const state = getState();
    const userId = selectUserId(state);
    if (userId !== null) {
      dispatch(closeSession(reason));
      services.instanceChannel.publish({type: 'sessionEnded', userId, reason});
      await services.instanceChannel.runExclusive(STORAGE_LOCK, () => restoreEvictedData(services.storage, state));
      await dispatch(clearDevice(userId, reason));
    }
  };

export const signOut =
  () =>
  async (dispatch, _getState, {apiClient}) => {
    const refusalCode = await apiClient.revokeTokens();
    const changesCleanup = RESTORE_CODES.includes(refusalCode) || refusalCode === 'account_deleted';
    await dispatch(endSession(changesCleanup ? refusalCode : 'signed_out'));
  };
