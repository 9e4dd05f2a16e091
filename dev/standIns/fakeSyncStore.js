import {pickFields} from '../../js/domain/collections';
import {COLLECTION_NAMES, COLLECTIONS, groupEntries, listEntries} from '../../js/sync/collections';

const EMPTY_PAGE = Object.fromEntries(COLLECTION_NAMES.map((collection) => [collection, []]));

/** Cursors differ only in their microseconds, so a client that parses them with Date stalls. */
const formatCursor = (sequence) => `2027-01-01T00:00:00.${String(sequence).padStart(6, '0')}Z`;

/** Returns a record of `collection` with every field that a pushed or written record can omit. */
function buildDefaultRecord(collection, {user, fellowship}) {
  const {editableFields, otherPushedFields, serverFields} = COLLECTIONS[collection];
  const defaults = {
    custom: true,
    hasAttendingOverride: false,
    isUnrequested: false,
    fellowId: user.id,
    ownerId: user.id,
    userId: user.id,
    programId: fellowship?.programId,
  };
  const fields = [...editableFields, ...otherPushedFields, ...serverFields];
  return Object.fromEntries(fields.map((field) => [field, defaults[field] ?? null]));
}

/** The server's side of the sync protocol, in memory, for one user. */
export function createFakeSyncStore(account) {
  const programId = account.fellowship?.programId;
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
        const merged = {...buildDefaultRecord(collection, account), ...rows.get(record.id)?.record, ...record};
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
        const {changedFields, priorValues, changedAt, pullCursor, ...pushed} = item;
        const {id} = pushed;
        const stored = rows.get(id)?.record;
        if (stored && stored.updatedAt >= pushed.updatedAt) {
          return {id, status: 200, record: stored, laterFields: []};
        }
        const isPartial = stored && changedFields && body.syncEpoch === syncStore.epoch;
        const record = {
          ...stored,
          ...(isPartial ? pickFields(pushed, ['updatedAt', 'deletedAt', ...changedFields]) : pushed),
        };
        const refusal = syncStore.validateRecord(record);
        if (!refusal) {
          syncStore.writeRecords({[collection]: [record]});
        }
        return {id, status: 200, ...refusal};
      });
      return {results, syncEpoch: syncStore.epoch};
    },

    getLogPosition: () => ({cursor: [...rows.values()].at(-1)?.cursor ?? formatCursor(0), syncEpoch: syncStore.epoch}),

    pullRecords({since = formatCursor(0), limit}) {
      const changedRows = [...rows.values()].filter((row) => row.cursor > since);
      const pageRows = changedRows.slice(0, Math.min(limit, syncStore.pageSize));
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
