// The dates behind a log's counts, for curves and projections. The server returns the same shape for staff.
import {groupItems} from '../collections';
import {createRequirementKeyGetter} from './logSummary';

/** @typedef {import('../../api/types').Schemas['LogHistory']} LogHistory */

/** Returns the `activities` of a LogHistory. */
export function listActivityDates(activities) {
  const groups = groupItems(activities, (activity) => activity.type);
  return Array.from(groups, ([type, records]) => ({type, dates: records.map((record) => record.date)}));
}

/**
 * Returns `listDates(requirement)`: one date, in any order, for each record that counts toward it.
 *
 * @param {LogHistory} history
 */
export function createCountedDateLister({operations, activities}, requirements) {
  const getKeys = createRequirementKeyGetter(requirements);
  const keyLists = operations.map((operation) => getKeys(operation, operation.stepKeys));
  return ({key, role}) => {
    const countedOperations = operations.filter(
      (operation, index) => keyLists[index].includes(key) && (role === 'any' || operation.role === 'primary'),
    );
    const groups = [...countedOperations, ...activities.filter(({type}) => type === key)];
    // For long arrays, concat is many times faster than flatMap.
    return [].concat(...groups.map(({dates}) => dates));
  };
}
