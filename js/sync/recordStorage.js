// Storage is the source of truth for records. The Redux store changes only after a write has succeeded.
import {createUserStorage} from '../storage/userStorage';
import {publishStoredChange, STORAGE_LOCK} from '../storage/userValues';
import {groupEntries} from './collections';
import {recordsStored} from './recordsSlice';
import {requeueVersion} from './versions';

export const isRecordKey = (key) => key.startsWith('records/');

export const getRecordKey = ({collection, record}) => `records/${collection}/${record.id}`;

/**
 * Returns the records among the `[key, value]` pairs of `storageEntries`, and omits those that have been removed.
 *
 * @returns {import('./collections').Entry[]}
 */
export function listRecordEntries(storageEntries) {
  return storageEntries
    .filter(([key, value]) => isRecordKey(key) && value !== null)
    .map(([key, record]) => ({collection: key.split('/')[1], record}));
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
    const entries = listRecordEntries(await createUserStorage(services.storage, userId).readAllEntries());
    await dispatch(updateStoredRecords(userId, entries, requeueVersion));
  };
