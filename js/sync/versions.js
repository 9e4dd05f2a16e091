// The versions of a record that a device creates and uploads. Timestamps are toISOString() strings.
import {isSameValue, pickFields} from '../domain/collections';
import {COLLECTIONS} from './collections';

/**
 * What an unsynced record has besides its fields.
 *
 * @typedef {object} Edit
 * @property {?string[]} changedFields The fields that replace the server's values, or null for all of them.
 * @property {Object<string, any[]>} priorValues For each changed field, the values that the user replaced.
 * @property {Object<string, string>} changedAt For each changed field, the `updatedAt` of its latest change.
 * @property {?string} [pullCursor] Set when `changedFields` becomes null, because pulls then stop merging into it.
 */

const PENDING = {syncState: 'pending', syncError: null};
export const SYNCED = {syncState: 'synced', syncError: null};

const EMPTY_EDIT = {changedFields: [], priorValues: {}, changedAt: {}};

/** Returns a timestamp that is later than that of `stored`, if there is one, regardless of the clock. */
export function getNextUpdatedAt(stored, now) {
  return new Date(stored ? Math.max(now, Date.parse(stored.updatedAt) + 1) : now).toISOString();
}

/** Queues `stored` for another upload if the server refused it. */
export function retryVersion(stored) {
  return stored?.syncState === 'error' ? {...stored, ...PENDING} : stored;
}

/**
 * Returns `stored` with `changes` as a later, pending version.
 * `stored` is null for a new record. Changes that equal the stored values create no version.
 */
export function buildVersion(stored, changes, now) {
  if (!stored) {
    return {deletedAt: null, ...changes, updatedAt: getNextUpdatedAt(null, now), ...PENDING, ...EMPTY_EDIT};
  }
  const fields = Object.keys(changes).filter((field) => !isSameValue(changes[field], stored[field]));
  if (fields.length === 0) {
    return retryVersion(stored);
  }
  const {changedFields, priorValues, changedAt} = {...EMPTY_EDIT, ...stored};
  const updatedAt = getNextUpdatedAt(stored, now);
  const replacedValues = fields.map((field) => [field, [...(priorValues[field] ?? []), stored[field] ?? null]]);
  return {
    ...stored,
    ...changes,
    updatedAt,
    ...PENDING,
    changedFields: changedFields && [...new Set([...changedFields, ...fields])],
    priorValues: {...priorValues, ...Object.fromEntries(replacedValues)},
    changedAt: {...changedAt, ...Object.fromEntries(fields.map((field) => [field, updatedAt]))},
  };
}

/** Returns `stored` as the version that the server has accepted. */
export function acknowledgeVersion(stored) {
  const {changedFields, priorValues, changedAt, pullCursor, ...fields} = stored;
  return {...fields, ...SYNCED};
}

/** Queues `stored` for another upload, in case the server lacks the record. */
export function requeueVersion(stored) {
  return {...EMPTY_EDIT, ...stored, ...PENDING};
}

/** Queues every field of `stored`, because a restored server can lack any change up to `pullCursor`. */
export function requeueAllFields(stored, pullCursor) {
  return {pullCursor, ...requeueVersion(stored), changedFields: null};
}

/** `currentCursor` is the device's pull cursor, or null. */
export function buildPushItem({collection, record}, currentCursor) {
  const {editableFields, otherPushedFields} = COLLECTIONS[collection];
  const fields = ['deletedAt', ...editableFields, ...otherPushedFields];
  const item = pickFields(record, ['id', 'updatedAt', ...fields]);
  const {changedFields, priorValues, changedAt = {}, pullCursor = currentCursor} = record;
  // A new record replaces nothing.
  if (changedFields?.length === 0) {
    return {...item, changedFields, priorValues};
  }
  const isPushed = (field) => fields.includes(field);
  const pickPushed = (valuesByField) => pickFields(valuesByField, Object.keys(valuesByField).filter(isPushed));
  return {
    ...item,
    changedFields: changedFields?.filter(isPushed),
    priorValues: pickPushed(priorValues),
    changedAt: pickPushed(changedAt),
    pullCursor,
  };
}
