// The rules that decide what a device keeps when the server sends a record or answers an upload.
import {isSameValue, pickFields} from '../domain/collections';
import {COLLECTIONS} from './collections';
import {acknowledgeVersion, buildVersion, requeueVersion, SYNCED} from './versions';

/**
 * `record` is the version to keep. `lostValues` holds the unsynced values that it discards, if there are any.
 *
 * @typedef {{record: ?object, lostValues?: object}} Merge
 */

// The item status of a feedback request whose case was refused. It stays pending and uploads with the corrected case.
const FAILED_DEPENDENCY = 424;

const isChanged = (stored, field) => stored.changedFields?.includes(field) ?? true;

function listDifferingFields(collection, stored, serverRecord) {
  return COLLECTIONS[collection].editableFields.filter((field) => !isSameValue(stored[field], serverRecord[field]));
}

/** The unsynced version is the later one. It takes the server's value for each field that it has not changed. */
function mergeEarlierRecord(collection, stored, serverRecord) {
  // The server accepts the deletion of a record that it lacks without a tombstone, and can receive that record later.
  if (stored.syncState === 'synced' && stored.deletedAt && !serverRecord.deletedAt) {
    return {record: {...requeueVersion(stored), pullCursor: null}};
  }
  const fields = listDifferingFields(collection, stored, serverRecord).filter((field) => !isChanged(stored, field));
  if (fields.length === 0) {
    return {record: stored};
  }
  // A deletion keeps the values that the user saw, so that the server creates a conflict for the unseen ones.
  return {record: {...stored, ...(stored.deletedAt ? {pullCursor: null} : pickFields(serverRecord, fields))}};
}

/** The server's version is kept. An unsynced change to a field that it has not changed is applied on top of it. */
function mergeLaterRecord(collection, stored, adopted, laterFields) {
  const isDeletionDifferent = Boolean(stored.deletedAt) !== Boolean(adopted.deletedAt);
  const canReapply = (field) =>
    !isDeletionDifferent &&
    !laterFields.includes(field) &&
    stored.priorValues[field]?.some((value) => isSameValue(value, adopted[field]));

  const fields = listDifferingFields(collection, stored, adopted).filter((field) => isChanged(stored, field));
  const lostFields = fields.filter((field) => !canReapply(field));
  if (isDeletionDifferent && (stored.deletedAt || stored.priorValues.deletedAt || lostFields.length > 0)) {
    lostFields.push('deletedAt');
  }
  return {
    record: buildVersion(adopted, pickFields(stored, fields.filter(canReapply)), Date.parse(adopted.updatedAt)),
    lostValues: lostFields.length > 0 ? pickFields(stored, lostFields) : undefined,
  };
}

/**
 * `laterFields` are changed fields of `stored` that another device changed afterwards, possibly back to a prior value.
 *
 * @returns {Merge}
 */
export function mergeServerRecord(collection, stored, serverRecord, laterFields = []) {
  if (stored && serverRecord.updatedAt < stored.updatedAt) {
    return mergeEarlierRecord(collection, stored, serverRecord);
  }
  const adopted = {...serverRecord, ...SYNCED};
  const hasUnsyncedEdit = stored && stored.syncState !== 'synced' && COLLECTIONS[collection].editableFields.length > 0;
  if (!hasUnsyncedEdit || (stored.deletedAt && adopted.deletedAt)) {
    return {record: adopted};
  }
  return mergeLaterRecord(collection, stored, adopted, laterFields);
}

/**
 * Applies the server's `result` for the `pushed` version. A version that was stored during the upload stays pending.
 *
 * @returns {Merge}
 */
export function mergePushResult(collection, stored, pushed, result) {
  const isPushedVersion = stored?.updatedAt === pushed.updatedAt;
  // The server's tombstone can hold an unseen edit, so it is adopted from the pull, which also has that edit's conflict.
  if (isPushedVersion && pushed.deletedAt && result.record?.deletedAt) {
    return {record: acknowledgeVersion(stored)};
  }
  if (result.record) {
    const isAccepted = isPushedVersion && result.laterFields === undefined;
    return mergeServerRecord(
      collection,
      isAccepted ? acknowledgeVersion(stored) : stored,
      result.record,
      result.laterFields,
    );
  }
  if (!isPushedVersion) {
    return {record: stored};
  }
  if (result.status < 300) {
    return {record: acknowledgeVersion(stored)};
  }
  if (result.status < 500 && result.status !== FAILED_DEPENDENCY) {
    return {record: {...stored, syncState: 'error', syncError: {message: result.message, field: result.field ?? null}}};
  }
  return {record: stored};
}
