// Loading and removal of one user's data on the device.
import {createUserStorage} from '../storage/userStorage';
import {groupEntries} from '../sync/collections';
import {getRecordKey, isRecordKey, readEntries} from '../sync/recordStorage';

export async function loadUserData(storage, userId) {
  const userStorage = createUserStorage(storage, userId);
  const keys = await userStorage.listKeys();
  const valueKeys = keys.filter((key) => !isRecordKey(key));
  const values = await userStorage.readValues(valueKeys);
  return {
    values: Object.fromEntries(valueKeys.map((key, index) => [key, values[index]])),
    records: groupEntries(await readEntries(userStorage, keys)),
  };
}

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
