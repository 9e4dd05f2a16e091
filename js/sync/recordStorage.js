// Storage is the source of truth for records. The Redux store changes only after a write has succeeded.
import {createUserStorage} from '../storage/userStorage';
import {publishStoredChange, STORAGE_LOCK} from '../storage/userValues';
import {groupEntries} from './collections';
import {recordsStored} from './recordsSlice';
import {requeueVersion} from './versions';

export const isRecordKey = (key) => key.startsWith('records/');

export const getRecordKey = ({collection, record}) => `records/${collection}/${record.id}`;

/**
 * Reads the records among `keys`, and omits those that have been removed.
 *
 * @returns {Promise<import('./collections').Entry[]>}
 */
export async function readEntries(userStorage, keys) {
  const recordKeys = keys.filter(isRecordKey);
  const records = await userStorage.readValues(recordKeys);
  return records
    .map((record, index) => ({collection: recordKeys[index].split('/')[1], record}))
    .filter(({record}) => record !== null);
}

/**
 * Replaces the stored record of each entry with `mergeRecord(stored, entry)`, in one atomic write.
 * `stored` is null for a new record. Returning `stored` leaves the record unchanged.
 */
export const updateStoredRecords =
  (userId, entries, mergeRecord) =>
  (dispatch, _getState, {services}) =>
    services.instanceChannel.runExclusive(STORAGE_LOCK, async () => {
      const userStorage = createUserStorage(services.storage, userId);
      const storedRecords = await userStorage.readValues(entries.map(getRecordKey));
      const changedEntries = entries
        .map((entry, index) => ({collection: entry.collection, record: mergeRecord(storedRecords[index], entry)}))
        .filter((entry, index) => entry.record !== storedRecords[index]);
      if (changedEntries.length > 0) {
        await userStorage.writeEntries(changedEntries.map((entry) => [getRecordKey(entry), entry.record]));
        dispatch(
          publishStoredChange(userId, changedEntries.map(getRecordKey), recordsStored(groupEntries(changedEntries))),
        );
      }
    });

/** Queues every record of `userId` for upload, because the server may no longer have it. */
export const markAllRecordsPending =
  (userId) =>
  async (dispatch, _getState, {services}) => {
    const userStorage = createUserStorage(services.storage, userId);
    const entries = await readEntries(userStorage, await userStorage.listKeys());
    await dispatch(updateStoredRecords(userId, entries, requeueVersion));
  };
