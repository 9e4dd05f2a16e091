// The push and pull phases. Each tolerates being interrupted and repeated.
import {v4 as createUuid} from 'uuid';
import {ApiError, isTransientError} from '../api/ApiError';
import {indexById} from '../domain/collections';
import {groupEntries, listEntries} from './collections';
import {mergePushResult, mergeServerRecord} from './merging';
import {adoptEpoch, savePageCursor, selectPullState, selectValidCursor} from './pullState';
import {writeMergedEntries} from './recordStorage';
import {selectPendingEntries} from './statusSelectors';
import {buildPushItem, buildVersion} from './versions';

const REPEATED_PAGE = {status: 0, code: 'repeated_page', message: 'Couldn’t download your log. Check your connection.'};

const isRefusal = (error) => error instanceof ApiError && error.status !== 401 && !isTransientError(error);

/** Stores the Merge that `mergeEntry(stored, entry)` returns for each entry, with a conflict for its lost values. */
const saveServerChanges = (userId, entries, mergeEntry) =>
  writeMergedEntries(userId, entries, (stored, entry) => {
    const {collection} = entry;
    const {record, lostValues} = mergeEntry(stored, entry);
    const writes = [{collection, record}];
    if (lostValues) {
      const conflict = {id: createUuid(), collection, recordId: record.id, lostValues};
      writes.push({collection: 'conflicts', record: buildVersion(null, conflict, Date.now())});
    }
    return writes;
  });

/** Feedback requests upload oldest first, so a withdrawal is in no later batch than the next request for its case. */
function selectUploadQueue(state) {
  const {feedbackRequests = [], ...otherRecords} = groupEntries(selectPendingEntries(state));
  return listEntries({...otherRecords, feedbackRequests: feedbackRequests.reverse()});
}

/** Resolves to a result for each entry of `batch`. A refusal of the whole request is the result of every entry. */
const uploadBatch =
  (batch) =>
  async (_dispatch, getState, {apiClient, batchSizers}) => {
    const {epoch, cursor = null} = selectPullState(getState());
    const items = groupEntries(batch.map((entry) => ({...entry, record: buildPushItem(entry, cursor)})));
    const options = {body: {...items, syncEpoch: epoch}, requiredField: 'syncEpoch'};
    try {
      return await batchSizers.push.measureRequest(
        () => apiClient.sendRequest('POST', '/sync/push', options),
        () => batch.length,
      );
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      const results = batch.map(({record}) => ({id: record.id, status: error.status, message: error.message}));
      return {results, syncEpoch: epoch};
    }
  };

export const pushRecords =
  (userId) =>
  async (dispatch, getState, {batchSizers}) => {
    const queue = selectUploadQueue(getState());
    while (queue.length > 0) {
      const batch = queue.splice(0, batchSizers.push.getSize());
      const response = await dispatch(uploadBatch(batch));
      await dispatch(adoptEpoch(userId, response.syncEpoch));
      const results = indexById(response.results);
      const answeredEntries = batch.filter(({record}) => results.has(record.id));
      const mergeResult = (stored, {collection, record}) =>
        mergePushResult(collection, stored, record, results.get(record.id));
      await dispatch(saveServerChanges(userId, answeredEntries, mergeResult));
    }
  };

const downloadPage =
  () =>
  async (_dispatch, getState, {apiClient, batchSizers}) => {
    const query = {since: selectValidCursor(getState()), limit: batchSizers.pull.getSize()};
    /** @type {import('../api/types').Schemas['PullPage']} */
    const page = await batchSizers.pull.measureRequest(
      () => apiClient.sendRequest('GET', '/sync/pull', {params: {query}, requiredField: 'syncEpoch'}),
      (response) => listEntries(response).length,
    );
    // The server's cursor advances while it has more records, so this page is a proxy's copy of an earlier one.
    if (page.hasMore && query.since && page.nextCursor <= query.since) {
      throw new ApiError(REPEATED_PAGE);
    }
    return page;
  };

const mergePulledEntry = (stored, {collection, record}) => mergeServerRecord(collection, stored, record);

export const pullRecords = (userId) => async (dispatch) => {
  let hasMore = true;
  while (hasMore) {
    const page = await dispatch(downloadPage());
    await dispatch(adoptEpoch(userId, page.syncEpoch));
    // The page is stored before its cursor, so an interruption repeats a page and never skips one.
    await dispatch(saveServerChanges(userId, listEntries(page), mergePulledEntry));
    await dispatch(savePageCursor(page));
    hasMore = page.hasMore;
  }
};
