import {combineSlices, configureStore, createListenerMiddleware, isRejectedWithValue} from '@reduxjs/toolkit';
import {createApiClient} from './api/apiClient';
import {invalidateQueryIds, queryCache} from './api/queryCache';
import {createQueryReaders} from './api/queryReaders';
import {createScoreUploadListener} from './features/breakRoom/scores/scoreActions';
import {endSession} from './session/sessionActions';
import {deviceSlice, selectIsOnline} from './state/deviceSlice';
import {sessionClosed, sessionSlice} from './state/sessionSlice';
import {userValuesSlice} from './storage/userValues';
import {createBatchSizers} from './sync/batchSizer';
import {recordsSlice} from './sync/recordsSlice';
import {requestSync, runSync} from './sync/syncEngine';
import {createSyncScheduler} from './sync/syncScheduler';
import {syncSlice} from './sync/syncSlice';

const reduceSlices = combineSlices(deviceSlice, queryCache, recordsSlice, sessionSlice, syncSlice, userValuesSlice);

/** Closing a session resets every slice except `device`, so the next user starts with nothing of the previous one. */
function reduceState(state, action) {
  return reduceSlices(sessionClosed.match(action) ? {device: state.device} : state, action);
}

/** A mutation can change the account or the catalog, and a 403 shows that the account may have changed. */
function createAccountRefreshListener() {
  const listener = createListenerMiddleware();
  listener.startListening({
    predicate: (action) =>
      queryCache.endpoints.writeResource.matchFulfilled(action) ||
      (isRejectedWithValue(action) && action.payload.status === 403),
    effect: (_action, {dispatch}) => dispatch(requestSync()),
  });
  return listener.middleware;
}

/** @param {import('./state/services').Services} services */
export function createStore(services) {
  const extraArgument = {
    services,
    apiClient: createApiClient({
      services,
      isOnline: () => selectIsOnline(store.getState()),
      onSessionRefused: (code) => store.dispatch(endSession(code)),
    }),
    syncScheduler: createSyncScheduler((options) => store.dispatch(runSync(options))),
    batchSizers: createBatchSizers(),
    queryReaders: createQueryReaders((queryId) => store.dispatch(invalidateQueryIds([queryId]))),
  };
  const store = configureStore({
    reducer: reduceState,
    devTools: __DEV__,
    // The two development checks traverse every record on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({thunk: {extraArgument}, immutableCheck: false, serializableCheck: false}).concat(
        queryCache.middleware,
        createAccountRefreshListener(),
        createScoreUploadListener(),
      ),
  });
  return store;
}
