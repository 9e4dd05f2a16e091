// The running counts behind a LogSummary. A save changes one case of thousands, so only that case is counted again.
import {findChangedItems} from '../arrayChanges';
import {getNextDate} from '../calendar/dates';
import {getOrInsert} from '../collections';

const isTimely = ({surgeryDate, loggedLocalDate, importBatchId}) =>
  !importBatchId && (loggedLocalDate === surgeryDate || loggedLocalDate === getNextDate(surgeryDate));

/** Adds `increment` to the RoleCounts that `countsByKey` holds for `key`. A key without cases is removed. */
function addCount(countsByKey, key, {role}, increment) {
  const counts = getOrInsert(countsByKey, key, () => ({primary: 0, assisting: 0}));
  counts[role] += increment;
  if (counts.primary + counts.assisting === 0) {
    countsByKey.delete(key);
  }
}

/** Like addCount, for lists of surgery dates by role. An `increment` of -1 removes the date. */
function addDate(datesByKey, key, {role, surgeryDate}, increment) {
  const dates = getOrInsert(datesByKey, key, () => ({primary: [], assisting: []}));
  if (increment > 0) {
    dates[role].push(surgeryDate);
  } else {
    dates[role].splice(dates[role].indexOf(surgeryDate), 1);
  }
  if (dates.primary.length + dates.assisting.length === 0) {
    datesByKey.delete(key);
  }
}

/** Calls `updateMap` with the Map that `mapsByKey` holds for `key`. An empty Map is removed. */
function updateNestedMap(mapsByKey, key, updateMap) {
  const nestedMap = getOrInsert(mapsByKey, key, () => new Map());
  updateMap(nestedMap);
  if (nestedMap.size === 0) {
    mapsByKey.delete(key);
  }
}

/** Returns `tallyCases(cases)`. Its result holds Maps in no order, which the next call modifies. */
export function createCaseTally(getAttendingKey) {
  let talliedCases = [];
  const tally = {
    datesByProcedureAndSteps: new Map(),
    byAttendingAndSpelling: new Map(),
    byDate: new Map(),
    byTimelyDate: new Map(),
  };

  function addCase(record, increment) {
    updateNestedMap(tally.datesByProcedureAndSteps, record.procedureId, (datesBySteps) =>
      addDate(datesBySteps, record.stepKeys.join(), record, increment),
    );
    updateNestedMap(tally.byAttendingAndSpelling, getAttendingKey(record), (countsBySpelling) =>
      addCount(countsBySpelling, record.attendingName, record, increment),
    );
    addCount(tally.byDate, record.surgeryDate, record, increment);
    if (isTimely(record)) {
      addCount(tally.byTimelyDate, record.surgeryDate, record, increment);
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
