// The push and pull phases. Each tolerates being interrupted and repeated.
import {v4 as createUuid} from 'uuid';
import {indexById, splitIntoChunks} from '../domain/collections';
import {saveUserValue, selectUserValue} from '../storage/userValues';
import {COLLECTIONS, groupEntries, listEntries} from './collections';
import {mergePushResult, mergeServerRecord} from './merging';
import {markAllRecordsPending, writeMergedEntries} from './recordStorage';
import {selectPendingEntries} from './statusSelectors';
import {PULL_STATE_KEY} from './valueKeys';
import {buildPushItem, createVersion} from './versions';

const PUSH_BATCH_SIZE = 500;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
// A cursor is valid only for the collections and fields that were read up to it.
const PULL_FORMAT = JSON.stringify(COLLECTIONS);

const isRefusal = ({status}) => status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
const selectPullState = (state) => selectUserValue(state, PULL_STATE_KEY) ?? {};
/** A sync epoch is `<database epoch>:<program id>`. */
const getDatabaseEpoch = (syncEpoch) => syncEpoch.split(':')[0];

/** Stores the Merge that `mergeEntry(stored, entry)` returns for each entry, with a conflict for its lost values. */
const storeServerChanges = (userId, entries, mergeEntry) =>
  writeMergedEntries(userId, entries, (stored, entry) => {
    const {collection} = entry;
    const {record, lostValues} = mergeEntry(stored, entry);
    const writes = [{collection, record}];
    if (lostValues) {
      const conflict = {id: createUuid(), collection, recordId: record.id, lostValues};
      writes.push({collection: 'conflicts', record: createVersion(null, conflict, Date.now())});
    }
    return writes;
  });

/** Stores `syncEpoch`. If it replaces another one, queues every record, resets the cursor and resolves to true. */
const adoptEpoch = (userId, syncEpoch) => async (dispatch, getState) => {
  const {epoch, isComplete} = selectPullState(getState());
  if (epoch === syncEpoch) {
    return false;
  }
  if (epoch) {
    const isServerRestored = getDatabaseEpoch(epoch) !== getDatabaseEpoch(syncEpoch);
    await dispatch(markAllRecordsPending(userId, {isServerRestored}));
  }
  await dispatch(saveUserValue(PULL_STATE_KEY, {epoch: syncEpoch, isComplete}));
  return Boolean(epoch);
};

/** Returns a result for each entry of `batch`. A refusal of the whole request is the result of every entry. */
async function uploadBatch(apiClient, batch, {epoch, cursor = null}) {
  const items = groupEntries(batch.map((entry) => ({...entry, record: buildPushItem(entry, cursor)})));
  try {
    return await apiClient.sendRequest('POST', '/sync/push', {body: {...items, syncEpoch: epoch}});
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    const results = batch.map(({record}) => ({id: record.id, status: error.status, message: error.message}));
    return {results, syncEpoch: epoch};
  }
}

export const pushRecords =
  (userId) =>
  async (dispatch, getState, {apiClient}) => {
    for (const batch of splitIntoChunks(selectPendingEntries(getState()), PUSH_BATCH_SIZE)) {
      const response = await uploadBatch(apiClient, batch, selectPullState(getState()));
      if (await dispatch(adoptEpoch(userId, response.syncEpoch))) {
        await dispatch(pushRecords(userId));
        return;
      }
      const results = indexById(response.results);
      const answeredEntries = batch.filter(({record}) => results.has(record.id));
      const mergeResult = (stored, {collection, record}) =>
        mergePushResult(collection, stored, record, results.get(record.id));
      await dispatch(storeServerChanges(userId, answeredEntries, mergeResult));
    }
  };

const mergePulledEntry = (stored, {collection, record}) => mergeServerRecord(collection, stored, record);

export const pullRecords =
  (userId) =>
  async (dispatch, getState, {apiClient}) => {
    let hasMore = true;
    while (hasMore) {
      // The cursor stays a string: a Date would drop its microseconds.
      const {cursor, format, isComplete = false} = selectPullState(getState());
      const since = format === PULL_FORMAT ? cursor : undefined;
      /** @type {import('../api/types').Schemas['PullPage']} */
      const page = await apiClient.sendRequest('GET', '/sync/pull', {params: {query: {since}}});
      if (await dispatch(adoptEpoch(userId, page.syncEpoch))) {
        await dispatch(pushRecords(userId));
        continue;
      }
      // The page is stored before its cursor, so an interruption repeats a page and never skips one.
      await dispatch(storeServerChanges(userId, listEntries(page), mergePulledEntry));
      hasMore = page.hasMore;
      const pullState = {cursor: page.nextCursor, format: PULL_FORMAT, epoch: page.syncEpoch};
      await dispatch(saveUserValue(PULL_STATE_KEY, {...pullState, isComplete: isComplete || !hasMore}));
    }
  };
