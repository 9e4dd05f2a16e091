// A device value needs uploading while it is ahead of the cached response of GET /scores.
import {selectUserValue} from '../../../storage/userValues';

/** The best score made on this device, by game id. */
export const LOCAL_SCORES_KEY = 'local/bestScores';
/** The latest leaderboard consent given on this device, as `{isGranted, updatedAt}`. */
export const LOCAL_CONSENT_KEY = 'local/leaderboardConsent';
export const SERVER_SCORES_KEY = 'cache/scores';

const NO_LOCAL_SCORES = {};
const NO_SERVER_SCORES = {items: [], consent: null};

export const selectLocalScores = (state) => selectUserValue(state, LOCAL_SCORES_KEY) ?? NO_LOCAL_SCORES;

/** @returns {import('../../../api/types').Schemas['OwnScores']} */
const selectServerScores = (state) => selectUserValue(state, SERVER_SCORES_KEY) ?? NO_SERVER_SCORES;

const selectServerScore = (state, gameId) =>
  selectServerScores(state).items.find(({game}) => game === gameId)?.score ?? 0;

/** Returns the user's best score on any device, or 0. */
export function selectBestScore(state, gameId) {
  return Math.max(selectLocalScores(state)[gameId] ?? 0, selectServerScore(state, gameId));
}

export function selectPendingScores(state) {
  return Object.entries(selectLocalScores(state))
    .map(([game, score]) => ({game, score}))
    .filter(({game, score}) => score > selectServerScore(state, game));
}

export function selectPendingConsent(state) {
  const localConsent = selectUserValue(state, LOCAL_CONSENT_KEY);
  const serverConsent = selectServerScores(state).consent;
  return localConsent && (!serverConsent || localConsent.updatedAt > serverConsent.updatedAt) ? localConsent : null;
}

/** Returns the user's latest consent, or null if they have never answered. */
export const selectConsent = (state) => selectPendingConsent(state) ?? selectServerScores(state).consent;

export const selectHasPendingUpload = (state) =>
  selectPendingConsent(state) !== null || selectPendingScores(state).length > 0;
