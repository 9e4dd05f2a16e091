// Loading and removal of one user's data on the device.
import {createUserStorage} from '../storage/userStorage';
import {applyStoredChange, STORAGE_LOCK, userValueStored} from '../storage/userValues';
import {groupEntries} from '../sync/collections';
import {recordsStored} from '../sync/recordsSlice';
import {getRecordKey, isRecordKey, listRecordEntries} from '../sync/recordStorage';
import {PULL_STATE_KEY} from '../sync/valueKeys';

function splitUserData(storageEntries) {
  return {
    values: Object.fromEntries(storageEntries.filter(([key]) => !isRecordKey(key))),
    records: groupEntries(listRecordEntries(storageEntries)),
  };
}

export async function loadUserData(storage, userId) {
  return splitUserData(await createUserStorage(storage, userId).readAllEntries());
}

/** Copies `keys`, which another instance of the app has written, into the Redux store. */
export const reloadUserData =
  (userId, keys) =>
  (dispatch, _getState, {services}) =>
    services.instanceChannel.runExclusive(STORAGE_LOCK, async () => {
      const storedValues = await createUserStorage(services.storage, userId).readValues(keys);
      const {values, records} = splitUserData(keys.map((key, index) => [key, storedValues[index]]));
      if (keys.some(isRecordKey)) {
        dispatch(applyStoredChange(userId, recordsStored(records)));
      }
      for (const [key, value] of Object.entries(values)) {
        dispatch(applyStoredChange(userId, userValueStored({key, value})));
      }
    });

/** Makes the next pull download the whole log. It keeps the sync epoch. */
export async function removePullCursor(storage, userId) {
  const userStorage = createUserStorage(storage, userId);
  const [pullState] = await userStorage.readValues([PULL_STATE_KEY]);
  if (pullState) {
    await userStorage.writeEntries([[PULL_STATE_KEY, {epoch: pullState.epoch}]]);
  }
}

/** Removes what the server also has. Unsynced records and `local/` values stay for the user's next sign-in. */
export async function removeSyncedData(storage, userId) {
  const userStorage = createUserStorage(storage, userId);
  const storageEntries = await userStorage.readAllEntries();
  const entries = listRecordEntries(storageEntries);
  const cacheKeys = storageEntries.map(([key]) => key).filter((key) => key.startsWith('cache/'));
  // The pull cursor is removed first, because a cursor without its records would never download them again.
  if (entries.some(({record}) => record.changedFields?.length > 0)) {
    // The epoch of an unsynced edit tells the server whether a backup was restored before the next sign-in.
    await removePullCursor(storage, userId);
    await userStorage.removeKeys(cacheKeys.filter((key) => key !== PULL_STATE_KEY));
  } else {
    await userStorage.removeKeys(cacheKeys);
  }
  await userStorage.removeKeys(entries.filter(({record}) => record.syncState === 'synced').map(getRecordKey));
}

export function removeAllData(storage, userId) {
  return createUserStorage(storage, userId).removeAllKeys();
}
