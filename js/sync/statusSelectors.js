import {createSelector} from '@reduxjs/toolkit';
import {createIncrementalFilter} from '../domain/arrayChanges';
import {selectIsOnline} from '../state/deviceSlice';
import {selectUserValue} from '../storage/userValues';
import {COLLECTION_NAMES} from './collections';
import {selectSyncProgress} from './syncSlice';
import {PULL_STATE_KEY} from './valueKeys';

function createUnsyncedSelector(collection) {
  const filterUnsynced = createIncrementalFilter((record) => record.syncState !== 'synced');
  return createSelector([(state) => state.records[collection]], (records) =>
    filterUnsynced(records).map((record) => ({collection, record})),
  );
}

/** The records that the server has not accepted, in upload order. */
export const selectUnsyncedEntries = createSelector(COLLECTION_NAMES.map(createUnsyncedSelector), (...entryLists) =>
  entryLists.flat(),
);

export const selectPendingEntries = createSelector([selectUnsyncedEntries], (entries) =>
  entries.filter(({record}) => record.syncState === 'pending'),
);

/** A refused conflict is omitted, because its own notice stays until the user resolves it. */
export const selectRefusedEntries = createSelector([selectUnsyncedEntries], (entries) =>
  entries.filter(({collection, record}) => record.syncState === 'error' && collection !== 'conflicts'),
);

/** Whether this device has downloaded the whole log at least once since sign-in. */
export const selectIsLogComplete = (state) => selectUserValue(state, PULL_STATE_KEY)?.isComplete ?? false;

/** Whether the first download is still in progress, so that figures would be too low. */
export const selectIsLogLoading = (state) =>
  !selectIsLogComplete(state) && selectIsOnline(state) && selectSyncProgress(state).failureMessage === null;

/** @returns {'refused' | 'offline' | 'failed' | 'syncing' | 'synced'} */
export function selectSyncStatus(state) {
  if (selectRefusedEntries(state).length > 0) {
    return 'refused';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (selectSyncProgress(state).failureMessage) {
    return 'failed';
  }
  return selectPendingEntries(state).length > 0 || !selectIsLogComplete(state) ? 'syncing' : 'synced';
}
