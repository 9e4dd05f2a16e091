// The running counts behind a LogSummary. A save changes one case of thousands, so only that case is counted again.
import {getNextDate} from '../calendar/dates';
import {findChangedItems} from '../collections';

const isTimely = ({surgeryDate, loggedLocalDate, importBatchId}) =>
  !importBatchId && (loggedLocalDate === surgeryDate || loggedLocalDate === getNextDate(surgeryDate));

/** Adds `increment` to the RoleCounts that `countsByKey` holds for `key`. A key without cases is removed. */
function addCount(countsByKey, key, role, increment) {
  const counts = countsByKey.get(key) ?? countsByKey.set(key, {primary: 0, assisting: 0}).get(key);
  counts[role] += increment;
  if (counts.primary + counts.assisting === 0) {
    countsByKey.delete(key);
  }
}

/** Like addCount, for the Map that `mapsByKey` holds for `outerKey`. */
function addNestedCount(mapsByKey, outerKey, key, role, increment) {
  const countsByKey = mapsByKey.get(outerKey) ?? mapsByKey.set(outerKey, new Map()).get(outerKey);
  addCount(countsByKey, key, role, increment);
  if (countsByKey.size === 0) {
    mapsByKey.delete(outerKey);
  }
}

/** Returns `tallyCases(cases)`. Its result holds Maps of RoleCounts in no order, which the next call modifies. */
export function createCaseTally(getAttendingKey) {
  let talliedCases = [];
  const tally = {
    byProcedureAndSteps: new Map(),
    byAttendingAndSpelling: new Map(),
    byDate: new Map(),
    byTimelyDate: new Map(),
  };

  function addCase(record, increment) {
    const {procedureId, stepKeys, attendingName, surgeryDate, role} = record;
    addNestedCount(tally.byProcedureAndSteps, procedureId, stepKeys.join(), role, increment);
    addNestedCount(tally.byAttendingAndSpelling, getAttendingKey(record), attendingName, role, increment);
    addCount(tally.byDate, surgeryDate, role, increment);
    if (isTimely(record)) {
      addCount(tally.byTimelyDate, surgeryDate, role, increment);
    }
  }

  return function tallyCases(cases) {
    const {removedItems, addedItems} = findChangedItems(talliedCases, cases);
    removedItems.forEach((record) => addCase(record, -1));
    addedItems.forEach((record) => addCase(record, 1));
    talliedCases = cases;
    return tally;
  };
}
