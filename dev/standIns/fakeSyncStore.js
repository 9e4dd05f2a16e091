import {pickFields} from '../../js/domain/collections';
import {CATEGORY_REQUIREMENT_KEYS} from '../../js/domain/operations/procedures';
import {COLLECTION_NAMES, groupEntries, listEntries} from '../../js/sync/collections';

const EMPTY_PAGE = Object.fromEntries(COLLECTION_NAMES.map((collection) => [collection, []]));

/** Cursors differ only in their microseconds, so a client that parses them with Date stalls. */
const formatCursor = (sequence) => `2027-01-01T00:00:00.${String(sequence).padStart(6, '0')}Z`;

/** Returns the fields that the server adds to a new record. */
function getServerFields(collection, record, programId) {
  if (collection === 'procedures') {
    return {custom: true, requirementKeys: CATEGORY_REQUIREMENT_KEYS[record.category]};
  }
  return collection === 'cases' || collection === 'activities' ? {programId} : {};
}

/** The server's side of the sync protocol, in memory, for one user. */
export function createFakeSyncStore(programId) {
  const rows = new Map();
  let sequence = 0;

  const syncStore = {
    epoch: `initial:${programId}`,
    pageSize: 1000,
    /** Returns `{status, message, field}` to refuse a pushed record. */
    validateRecord: () => null,

    listRecords: (collection) => groupEntries([...rows.values()])[collection] ?? [],

    /** Stores `{cases: [...], ...}` without any check, as another device or the server itself would. */
    writeRecords(recordsByCollection) {
      for (const {collection, record} of listEntries(recordsByCollection)) {
        const merged = {...rows.get(record.id)?.record, ...record};
        // Deleting first keeps the Map in cursor order.
        rows.delete(record.id);
        rows.set(record.id, {collection, record: merged, cursor: formatCursor(++sequence)});
      }
    },

    restoreEmptyBackup() {
      rows.clear();
      syncStore.epoch = `restored after ${sequence}:${programId}`;
    },

    pushRecords(body) {
      const results = listEntries(body).map(({collection, record: item}) => {
        const {changedFields, priorValues, pullCursor, ...pushed} = item;
        const {id} = pushed;
        const stored = rows.get(id)?.record;
        if (stored && stored.updatedAt >= pushed.updatedAt) {
          return {id, status: 200, record: stored};
        }
        const isPartial = stored && changedFields && body.syncEpoch === syncStore.epoch;
        const record = {
          ...stored,
          ...(isPartial ? pickFields(pushed, ['updatedAt', 'deletedAt', ...changedFields]) : pushed),
        };
        const refusal = syncStore.validateRecord(record);
        if (!refusal) {
          syncStore.writeRecords({
            [collection]: [{...record, ...getServerFields(collection, record, stored?.programId ?? programId)}],
          });
        }
        return {id, status: 200, ...refusal};
      });
      return {results, syncEpoch: syncStore.epoch};
    },

    pullRecords(since = formatCursor(0)) {
      const changedRows = [...rows.values()].filter((row) => row.cursor > since);
      const pageRows = changedRows.slice(0, syncStore.pageSize);
      return {
        ...EMPTY_PAGE,
        ...groupEntries(pageRows),
        nextCursor: pageRows.at(-1)?.cursor ?? since,
        hasMore: changedRows.length > pageRows.length,
        syncEpoch: syncStore.epoch,
      };
    },
  };
  return syncStore;
}
