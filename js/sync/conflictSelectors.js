import {createSelector} from '@reduxjs/toolkit';
import {indexById, isSameValue, pickFields} from '../domain/collections';
import {COLLECTIONS} from './collections';
import {selectConflicts} from './recordSelectors';

/**
 * A conflict and the current version of its record.
 *
 * @typedef {object} ConflictNotice
 * @property {string} id The id of the conflict.
 * @property {'cases' | 'activities' | 'procedures'} collection
 * @property {object} record
 * @property {object} lostValues The changes that Restore makes to `record`, in form order. It is never empty.
 */

const NO_NOTICES = [];

function getRestorableValues({collection, lostValues}, record) {
  const fields = COLLECTIONS[collection].editableFields.filter(
    (field) => field in lostValues && !isSameValue(lostValues[field], record[field]),
  );
  const values = pickFields(lostValues, fields);
  if (lostValues.deletedAt) {
    return record.deletedAt ? {} : {deletedAt: lostValues.deletedAt, ...values};
  }
  // Restoring a value of a deleted record also restores the record.
  return record.deletedAt ? {deletedAt: null, ...values} : values;
}

/**
 * Omits a conflict whose record is not downloaded yet, or has the lost values again.
 *
 * @type {(state: object) => ConflictNotice[]}
 */
export const selectConflictNotices = createSelector(
  [selectConflicts, (state) => state.records],
  (conflicts, records) => {
    if (conflicts.length === 0) {
      return NO_NOTICES;
    }
    const recordIds = new Set(conflicts.map((conflict) => conflict.recordId));
    const collections = [...new Set(conflicts.map((conflict) => conflict.collection))];
    const recordsById = indexById(collections.flatMap((name) => records[name].filter(({id}) => recordIds.has(id))));
    return conflicts.flatMap((conflict) => {
      const record = recordsById.get(conflict.recordId);
      const lostValues = record ? getRestorableValues(conflict, record) : {};
      return Object.keys(lostValues).length > 0
        ? [{id: conflict.id, collection: conflict.collection, record, lostValues}]
        : [];
    });
  },
);
