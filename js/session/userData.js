// Loading and removal of one user's data on the device.
import {createUserStorage} from '../storage/userStorage';
import {applyStoredChange, STORAGE_LOCK, userValueStored} from '../storage/userValues';
import {groupEntries} from '../sync/collections';
import {recordsStored} from '../sync/recordsSlice';
import {getRecordKey, isRecordKey, readEntries} from '../sync/recordStorage';

async function readUserData(userStorage, keys) {
  const valueKeys = keys.filter((key) => !isRecordKey(key));
  const values = await userStorage.readValues(valueKeys);
  return {
    values: Object.fromEntries(valueKeys.map((key, index) => [key, values[index]])),
    records: groupEntries(await readEntries(userStorage, keys)),
  };
}

export async function loadUserData(storage, userId) {
  const userStorage = createUserStorage(storage, userId);
  return readUserData(userStorage, await userStorage.listKeys());
}

/** Copies `keys`, which another instance of the app has written, into the Redux store. */
export const reloadUserData =
  (userId, keys) =>
  (dispatch, _getState, {services}) =>
    services.instanceChannel.runExclusive(STORAGE_LOCK, async () => {
      const {values, records} = await readUserData(createUserStorage(services.storage, userId), keys);
      if (keys.some(isRecordKey)) {
        dispatch(applyStoredChange(userId, recordsStored(records)));
      }
      for (const [key, value] of Object.entries(values)) {
        dispatch(applyStoredChange(userId, userValueStored({key, value})));
      }
    });

/** Removes what the server also has. Unsynced records and `local/` values stay for the user's next sign-in. */
export async function removeSyncedData(storage, userId) {
  const userStorage = createUserStorage(storage, userId);
  const keys = await userStorage.listKeys();
  // The cache holds the pull cursor. It goes first, because a cursor without its records would hide them for good.
  await userStorage.removeKeys(keys.filter((key) => key.startsWith('cache/')));
  const entries = await readEntries(userStorage, keys);
  await userStorage.removeKeys(entries.filter(({record}) => record.syncState === 'synced').map(getRecordKey));
}

export async function removeAllData(storage, userId) {
  const userStorage = createUserStorage(storage, userId);
  await userStorage.removeKeys(await userStorage.listKeys());
}
