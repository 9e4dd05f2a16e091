// Connects the store to the events of the device.
import {AppState} from 'react-native';
import {invalidateQueries} from '../api/queryCache';
import {getToday} from '../domain/calendar/dates';
import {connectivityChanged, dateChanged, selectIsOnline, selectToday} from '../state/deviceSlice';
import {selectUserId} from '../state/sessionSlice';
import {syncFailureCleared} from '../sync/syncSlice';
import {closeSession, restoreSession} from './sessionActions';
import {reloadUserData} from './userData';

const DATE_CHECK_INTERVAL_MS = 10_000;

const updateDate = () => (dispatch, getState) => {
  if (selectToday(getState()) !== getToday()) {
    dispatch(dateChanged(getToday()));
  }
};

const refreshData =
  () =>
  (dispatch, _getState, {syncScheduler}) => {
    dispatch(updateDate());
    dispatch(invalidateQueries());
    syncScheduler.requestRefresh();
  };

const handleConnectivity = (isOnline) => (dispatch, getState) => {
  const wasOnline = selectIsOnline(getState());
  dispatch(connectivityChanged(isOnline));
  if (isOnline && !wasOnline) {
    dispatch(syncFailureCleared());
    dispatch(refreshData());
  }
};

const handleInstanceMessage = (message) => (dispatch, getState) => {
  if (message.type === 'storageChanged') {
    dispatch(reloadUserData(message.userId, message.keys));
  } else if (message.type === 'sessionStarted') {
    dispatch(closeSession(null));
    dispatch(restoreSession());
  } else if (message.type === 'sessionEnded' && message.userId === selectUserId(getState())) {
    dispatch(closeSession(message.reason));
  }
};

/** Restores the session and starts syncing. Returns a function that stops every subscription and timer. */
export const startLifecycle =
  () =>
  (dispatch, _getState, {services, apiClient, syncScheduler}) => {
    syncScheduler.start();
    const dateTimer = setInterval(() => dispatch(updateDate()), DATE_CHECK_INTERVAL_MS);
    const unsubscribeConnectivity = services.connectivity.subscribe((isOnline) =>
      dispatch(handleConnectivity(isOnline)),
    );
    const unsubscribeInstances = services.instanceChannel.subscribe((message) =>
      dispatch(handleInstanceMessage(message)),
    );
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        dispatch(refreshData());
      }
    });
    dispatch(restoreSession());

    return () => {
      syncScheduler.stop();
      apiClient.closeSession();
      clearInterval(dateTimer);
      unsubscribeConnectivity();
      unsubscribeInstances();
      appStateSubscription.remove();
    };
  };
