import {invalidateQueries} from '../api/queryCache';
import {saveUserValue} from '../storage/userValues';
import {selectAccount, selectCatalog} from './accountSelectors';
import {selectServerStatus, serverStatusReceived} from './syncSlice';
import {ACCOUNT_KEY, CATALOG_KEY} from './valueKeys';

const CLOCK_TOLERANCE_MS = 60 * 60 * 1000;

/**
 * Returns how far the device's clock is ahead of `serverTime`, or 0 within the tolerance. The system can suspend the app
 * during a request, so `serverTime` may be any time from `requestTime` until now.
 */
function getClockOffsetMs(serverTime, requestTime) {
  const offsetMs = Math.min(Math.max(serverTime, requestTime), Date.now()) - serverTime;
  return Math.abs(offsetMs) > CLOCK_TOLERANCE_MS ? offsetMs : 0;
}

function selectAreQueriesOutdated(state, {account, unreadVersion}) {
  const previousStatus = selectServerStatus(state);
  const isPermissionLost =
    account && selectAccount(state).permissions.some((name) => !account.permissions.includes(name));
  return isPermissionLost || (previousStatus !== null && previousStatus.unreadVersion !== unreadVersion);
}

/** Refreshes the account, the catalog and the mounted queries if they have changed. Resolves to the SyncStatus. */
export const refreshServerStatus =
  () =>
  async (dispatch, getState, {apiClient}) => {
    const query = {
      accountVersion: selectAccount(getState())?.version,
      catalogVersion: selectCatalog(getState()).version,
    };
    const requestTime = Date.now();
    /** @type {import('../api/types').Schemas['SyncStatus']} */
    const status = await apiClient.sendRequest('GET', '/sync/status', {
      params: {query},
      requiredField: 'accountVersion',
    });
    if (selectAreQueriesOutdated(getState(), status)) {
      dispatch(invalidateQueries());
    }
    const {preferencesVersion, unreadVersion, isDeliveryDue} = status;
    const clockOffsetMs = getClockOffsetMs(Date.parse(status.serverTime), requestTime);
    dispatch(serverStatusReceived({preferencesVersion, unreadVersion, isDeliveryDue, clockOffsetMs}));
    // The catalog is first, because a new account can open screens that need it.
    if (status.catalog) {
      await dispatch(saveUserValue(CATALOG_KEY, {...status.catalog, version: status.catalogVersion}));
    }
    if (status.account) {
      await dispatch(saveUserValue(ACCOUNT_KEY, {...status.account, version: status.accountVersion}));
    }
    return status;
  };
