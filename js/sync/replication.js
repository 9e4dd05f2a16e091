// The push and pull phases. Each tolerates being interrupted and repeated.
import {indexById, splitIntoChunks} from '../domain/collections';
import {saveUserValue, selectUserValue} from '../storage/userValues';
import {groupEntries, listEntries} from './collections';
import {markAllRecordsPending, updateStoredRecords} from './recordStorage';
import {selectPendingEntries, selectReplacedEdits} from './statusSelectors';
import {PULL_STATE_KEY, REPLACED_EDITS_KEY} from './valueKeys';
import {buildPushItem, isUnsyncedEditReplaced, mergePushResult, mergeServerRecord} from './versions';

const PUSH_BATCH_SIZE = 500;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

const isRefusal = ({status}) => status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);

/** Like updateStoredRecords, and records each unsynced edit that the merge replaces. */
const storeServerChanges = (userId, entries, mergeRecord) => async (dispatch, getState) => {
  const replacedEdits = [];
  await dispatch(
    updateStoredRecords(userId, entries, (stored, entry) => {
      const merged = mergeRecord(stored, entry.record);
      if (isUnsyncedEditReplaced(entry.collection, stored, merged)) {
        replacedEdits.push({collection: entry.collection, record: stored});
      }
      return merged;
    }),
  );
  if (replacedEdits.length > 0) {
    await dispatch(saveUserValue(REPLACED_EDITS_KEY, [...selectReplacedEdits(getState()), ...replacedEdits]));
  }
};

/** Returns a result for each entry of `batch`. A refusal of the whole request is the result of every entry. */
async function uploadBatch(apiClient, batch) {
  const body = groupEntries(batch.map((entry) => ({...entry, record: buildPushItem(entry)})));
  try {
    const {results} = await apiClient.sendRequest('POST', '/sync/push', {body});
    return results;
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    return batch.map(({record}) => ({id: record.id, status: error.status, message: error.message}));
  }
}

export const pushRecords =
  (userId) =>
  async (dispatch, getState, {apiClient}) => {
    for (const batch of splitIntoChunks(selectPendingEntries(getState()), PUSH_BATCH_SIZE)) {
      const results = indexById(await uploadBatch(apiClient, batch));
      const answeredEntries = batch.filter(({record}) => results.has(record.id));
      const mergeResult = (stored, pushed) => mergePushResult(stored, pushed, results.get(pushed.id));
      await dispatch(storeServerChanges(userId, answeredEntries, mergeResult));
    }
  };

export const pullRecords =
  (userId) =>
  async (dispatch, getState, {apiClient}) => {
    let hasMore = true;
    while (hasMore) {
      // The cursor stays a string: a Date would drop its microseconds.
      const {cursor, epoch, isComplete = false} = selectUserValue(getState(), PULL_STATE_KEY) ?? {};
      /** @type {import('../api/types').Schemas['PullPage']} */
      const page = await apiClient.sendRequest('GET', '/sync/pull', {params: {query: {since: cursor}}});

      if (epoch && epoch !== page.syncEpoch) {
        await dispatch(markAllRecordsPending(userId));
        await dispatch(saveUserValue(PULL_STATE_KEY, {epoch: page.syncEpoch, isComplete}));
        await dispatch(pushRecords(userId));
        continue;
      }

      // The page is stored before its cursor, so an interruption repeats a page and never skips one.
      await dispatch(storeServerChanges(userId, listEntries(page), mergeServerRecord));
      hasMore = page.hasMore;
      const pullState = {cursor: page.nextCursor, epoch: page.syncEpoch, isComplete: isComplete || !hasMore};
      await dispatch(saveUserValue(PULL_STATE_KEY, pullState));
    }
  };
