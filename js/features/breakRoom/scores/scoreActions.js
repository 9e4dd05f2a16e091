// The store imports this module, so it must not import game code, which the website loads on demand.
import {createListenerMiddleware} from '@reduxjs/toolkit';
import {invalidateQueries} from '../../../api/queryCache';
import {saveUserValue} from '../../../storage/userValues';
import {selectAccount} from '../../../sync/accountSelectors';
import {syncSucceeded} from '../../../sync/syncSlice';
import {getNextUpdatedAt} from '../../../sync/versions';
import {
  LOCAL_CONSENT_KEY,
  LOCAL_SCORES_KEY,
  selectBestScore,
  selectConsent,
  selectHasPendingUpload,
  selectLocalScores,
  selectPendingConsent,
  selectPendingScores,
  SERVER_SCORES_KEY,
} from './scoreSelectors';

/**
 * Uploads the pending consent and scores, then caches the server's values.
 * It never rejects: a failed upload stays pending until the next sync.
 */
export const syncScores =
  () =>
  async (dispatch, getState, {apiClient}) => {
    const hasPendingUpload = selectHasPendingUpload(getState());
    try {
      // The consent is first, so that a score made after a withdrawal is never published.
      const consent = selectPendingConsent(getState());
      if (consent) {
        await apiClient.sendRequest('PUT', '/scores/consent', {body: consent});
      }
      await Promise.allSettled(
        selectPendingScores(getState()).map((body) => apiClient.sendRequest('POST', '/scores', {body})),
      );
      await dispatch(saveUserValue(SERVER_SCORES_KEY, await apiClient.sendRequest('GET', '/scores')));
    } catch {
      return;
    }
    if (hasPendingUpload) {
      dispatch(invalidateQueries());
    }
  };

/** Stores `score` on the device if it is the user's best, and starts a sync. Rejects if the write fails. */
export const saveScore = (gameId, score) => async (dispatch, getState) => {
  if (score > selectBestScore(getState(), gameId)) {
    await dispatch(saveUserValue(LOCAL_SCORES_KEY, {...selectLocalScores(getState()), [gameId]: score}));
  }
  dispatch(syncScores());
};

/** Stores whether the user's scores may appear on leaderboards, and starts a sync. Rejects if the write fails. */
export const saveConsent = (isGranted) => async (dispatch, getState) => {
  const updatedAt = getNextUpdatedAt(selectConsent(getState()), Date.now());
  await dispatch(saveUserValue(LOCAL_CONSENT_KEY, {isGranted, updatedAt}));
  dispatch(syncScores());
};

/** Retries pending uploads after each successful sync, on whichever screen is open. */
export function createScoreUploadListener() {
  const listener = createListenerMiddleware();
  listener.startListening({
    predicate: (action, state) =>
      syncSucceeded.match(action) &&
      selectHasPendingUpload(state) &&
      selectAccount(state).permissions.includes('play_games'),
    effect: (_action, {dispatch}) => dispatch(syncScores()),
  });
  return listener.middleware;
}
