// The device's position in the server's log: its pull cursor and its sync epoch.
import {ApiError} from '../api/ApiError';
import {saveUserValue, selectUserValue} from '../storage/userValues';
import {COLLECTIONS} from './collections';
import {markAllRecordsPending} from './recordStorage';
import {PULL_STATE_KEY} from './valueKeys';

// A cursor is valid only for the collections and fields that were read up to it.
const PULL_FORMAT = JSON.stringify(COLLECTIONS);

export const EPOCH_CHANGED = {status: 0, code: 'epoch_changed', message: 'Couldn’t finish syncing. Try again shortly.'};

/** A sync epoch is `<database epoch>:<program id>`. */
const getDatabaseEpoch = (syncEpoch) => syncEpoch.split(':')[0];

export const selectPullState = (state) => selectUserValue(state, PULL_STATE_KEY) ?? {};

/** Returns the `since` of the next pull. It stays a string, because a Date would drop its microseconds. */
export function selectValidCursor(state) {
  const {cursor, format} = selectPullState(state);
  return format === PULL_FORMAT ? cursor : undefined;
}

/** @param {?import('../api/types').Schemas['LogPosition']} logPosition */
export function selectIsLogCurrent(state, logPosition) {
  const {epoch, isComplete} = selectPullState(state);
  return Boolean(isComplete) && logPosition?.syncEpoch === epoch && logPosition.cursor === selectValidCursor(state);
}

/** @param {import('../api/types').Schemas['PullPage']} page */
export const savePageCursor = (page) => (dispatch, getState) => {
  const isComplete = selectPullState(getState()).isComplete || !page.hasMore;
  const pullState = {cursor: page.nextCursor, format: PULL_FORMAT, epoch: page.syncEpoch, isComplete};
  return dispatch(saveUserValue(PULL_STATE_KEY, pullState));
};

/** Stores `syncEpoch`. If it replaces another one, queues every record, resets the cursor and throws EPOCH_CHANGED. */
export const adoptEpoch = (userId, syncEpoch) => async (dispatch, getState) => {
  const {epoch, isComplete} = selectPullState(getState());
  if (epoch === syncEpoch) {
    return;
  }
  if (epoch) {
    const isServerRestored = getDatabaseEpoch(epoch) !== getDatabaseEpoch(syncEpoch);
    await dispatch(markAllRecordsPending(userId, {isServerRestored}));
  }
  await dispatch(saveUserValue(PULL_STATE_KEY, {epoch: syncEpoch, isComplete}));
  if (epoch) {
    throw new ApiError(EPOCH_CHANGED);
  }
};
