// Storage is the source of truth for records. The Redux store changes only after a write has succeeded.
import {selectUserId} from '../state/sessionSlice';
import {isStorageEvicted, saveSignedInUserId} from '../storage/deviceStorage';
import {createUserStorage} from '../storage/userStorage';
import {publishStoredChange, selectUserValues, STORAGE_LOCK} from '../storage/userValues';
import {groupEntries, listEntries} from './collections';
import {recordsStored} from './recordsSlice';
import {upgradeRecord} from './storedFormats';
import {PULL_STATE_KEY} from './valueKeys';
import {requeueAllFields, requeueVersion} from './versions';

const RECORD_KEY_PREFIX = 'records/';

export const isRecordKey = (key) => key.startsWith(RECORD_KEY_PREFIX);

export const getRecordKey = ({collection, record}) => `${RECORD_KEY_PREFIX}${collection}/${record.id}`;

/**
 * Returns the records among the `[key, value]` pairs of `storageEntries`, and omits those that have been removed.
 *
 * @returns {import('./collections').Entry[]}
 */
export function listRecordEntries(storageEntries) {
  return storageEntries
    .filter(([key, value]) => isRecordKey(key) && value !== null)
    .map(([key, record]) => {
      const collection = key.slice(RECORD_KEY_PREFIX.length, key.indexOf('/', RECORD_KEY_PREFIX.length));
      return {collection, record: upgradeRecord(collection, record)};
    });
}

const buildStorageEntry = (entry) => [getRecordKey(entry), entry.record];

/**
 * If the browser has evicted `storage`, writes the signed-in user's data from the Redux `state` again.
 * The caller holds STORAGE_LOCK.
 */
export async function restoreEvictedData(storage, state) {
  const userId = selectUserId(state);
  if (userId !== null && (await isStorageEvicted(storage))) {
    const recordEntries = listEntries(state.records).map(buildStorageEntry);
    await createUserStorage(storage, userId).writeEntries([
      ...Object.entries(selectUserValues(state)),
      ...recordEntries,
    ]);
    await saveSignedInUserId(storage, userId);
  }
}

/**
 * Writes the entries that `listWrites(stored, entry)` returns for each of `entries`, all or none.
 * `stored` is the stored version of the entry's record, or null. An entry that holds `stored` itself is not written.
 */
export const writeMergedEntries =
  (userId, entries, listWrites) =>
  (dispatch, getState, {services}) =>
    services.instanceChannel.runExclusive(STORAGE_LOCK, async () => {
      await restoreEvictedData(services.storage, getState());
      const userStorage = createUserStorage(services.storage, userId);
      const storedRecords = await userStorage.readValues(entries.map(getRecordKey));
      const changedEntries = entries.flatMap((entry, index) => {
        const stored = storedRecords[index] && upgradeRecord(entry.collection, storedRecords[index]);
        return listWrites(stored, entry).filter(({record}) => record !== stored);
      });
      if (changedEntries.length > 0) {
        await userStorage.writeEntries(changedEntries.map(buildStorageEntry));
        dispatch(
          publishStoredChange(userId, changedEntries.map(getRecordKey), recordsStored(groupEntries(changedEntries))),
        );
      }
    });

/** Replaces the stored record of each entry with `updateRecord(stored, entry)`, all or none. */
export const updateStoredRecords = (userId, entries, updateRecord) =>
  writeMergedEntries(userId, entries, (stored, entry) => [{...entry, record: updateRecord(stored, entry)}]);

/** Queues every record of `userId` for upload, because the server may no longer have it. */
export const markAllRecordsPending =
  (userId, {isServerRestored}) =>
  async (dispatch, _getState, {services}) => {
    const userStorage = createUserStorage(services.storage, userId);
    const [pullState] = await userStorage.readValues([PULL_STATE_KEY]);
    const entries = listRecordEntries(await userStorage.readAllEntries());
    const requeueRecord = (stored) =>
      isServerRestored ? requeueAllFields(stored, pullState?.cursor ?? null) : requeueVersion(stored);
    await dispatch(updateStoredRecords(userId, entries, requeueRecord));
  };
