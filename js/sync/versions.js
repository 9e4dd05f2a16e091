// The rules that decide which version of a record a device keeps. Timestamps are toISOString() strings.
import {COLLECTIONS} from './collections';

export const PENDING = {syncState: 'pending', syncError: null};
export const SYNCED = {syncState: 'synced', syncError: null};

// The item status of a feedback request whose case was refused. It stays pending and uploads with the corrected case.
const FAILED_DEPENDENCY = 424;

/** Returns `stored` with `changes` as a pending version that is later than `stored`, whatever the clock says. */
export function createVersion(stored, changes, now) {
  const updatedAt = new Date(stored ? Math.max(now, Date.parse(stored.updatedAt) + 1) : now).toISOString();
  return {deletedAt: null, ...stored, ...changes, updatedAt, ...PENDING};
}

/** Queues `stored` for another upload. `acceptedUpdatedAt` records that this version is not an unsynced edit. */
export function requeueVersion(stored) {
  return {...stored, ...PENDING, ...(stored.syncState === 'synced' && {acceptedUpdatedAt: stored.updatedAt})};
}

const wasAccepted = (stored) => stored.syncState === 'synced' || stored.acceptedUpdatedAt === stored.updatedAt;

/** Returns the server's record if it is at least as recent as `stored`, and otherwise `stored`. */
export function mergeServerRecord(stored, serverRecord) {
  return !stored || serverRecord.updatedAt >= stored.updatedAt ? {...serverRecord, ...SYNCED} : stored;
}

/** Applies the server's `result` for the `pushed` version. A version that was stored during the upload stays pending. */
export function mergePushResult(stored, pushed, result) {
  if (result.record) {
    return mergeServerRecord(stored, result.record);
  }
  if (stored?.updatedAt !== pushed.updatedAt) {
    return stored;
  }
  if (result.status < 300) {
    return {...stored, ...SYNCED};
  }
  if (result.status < 500 && result.status !== FAILED_DEPENDENCY) {
    return {...stored, syncState: 'error', syncError: {message: result.message, field: result.field ?? null}};
  }
  return stored;
}

/** Returns whether `merged` discards a change in `stored` that the server never accepted. */
export function isUnsyncedEditReplaced(collection, stored, merged) {
  if (!stored || wasAccepted(stored) || (stored.deletedAt && merged.deletedAt)) {
    return false;
  }
  const fields = [...COLLECTIONS[collection].editableFields, 'deletedAt'];
  return fields.some((field) => (stored[field] ?? null) !== (merged[field] ?? null));
}

export function buildPushItem({collection, record}) {
  const {editableFields, otherPushedFields} = COLLECTIONS[collection];
  const fields = ['id', 'updatedAt', 'deletedAt', ...editableFields, ...otherPushedFields];
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}
