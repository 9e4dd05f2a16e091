// Reduces a log to grouped counts. The server returns the same shape for staff, so both compute the same figures.
import {normalizeName} from './attendingNames';
import {memoizeByArgument} from './collections';
import {addDays} from './dates';

/** @typedef {{primary: number, assisting: number}} RoleCounts */

/**
 * @typedef {object} LogSummary
 * @property {({procedureId, name, category, requirementKeys: string[]} & RoleCounts)[]} procedureCounts
 * @property {({month: string} & RoleCounts)[]} monthCounts `month` is 'YYYY-MM'.
 * @property {({key: string, name: string} & RoleCounts)[]} attendingCounts
 * @property {{type: string, count: number}[]} activityCounts
 * @property {string[]} surgeryDates The distinct surgery dates, latest first.
 * @property {string[]} timelyDates The surgery dates with a non-imported case logged that day or the next, latest first.
 */

export const countBothRoles = ({primary, assisting}) => primary + assisting;

export function sumRoleCounts(rows) {
  return {
    primary: rows.reduce((sum, row) => sum + row.primary, 0),
    assisting: rows.reduce((sum, row) => sum + row.assisting, 0),
  };
}

/** Sorts rows with a `name` by their number of cases, largest first. */
export function sortByCaseCount(rows) {
  return [...rows].sort(
    (first, second) => countBothRoles(second) - countBothRoles(first) || first.name.localeCompare(second.name),
  );
}

/** Returns `getAttendingKey(record)`: the linked member's id, or else the normalized typed name. */
export function createAttendingKeyGetter() {
  const getNormalizedName = memoizeByArgument(normalizeName);
  return (record) => record.attendingMemberId ?? getNormalizedName(record.attendingName);
}

/** Returns `[key, RoleCounts]` pairs. */
function countRoles(cases, getKey) {
  const counts = new Map();
  for (const record of cases) {
    const key = getKey(record);
    if (!counts.has(key)) {
      counts.set(key, {primary: 0, assisting: 0});
    }
    counts.get(key)[record.role] += 1;
  }
  return Array.from(counts);
}

/** A linked attending has the confirmed name. An unlinked one has the spelling that sorts first. */
function countAttendings(cases, attendingsById) {
  const getAttendingKey = createAttendingKeyGetter();
  const spellings = new Map();
  for (const record of cases) {
    const key = getAttendingKey(record);
    if (!attendingsById.has(key) && (!spellings.has(key) || record.attendingName < spellings.get(key))) {
      spellings.set(key, record.attendingName);
    }
  }
  return countRoles(cases, getAttendingKey).map(([key, counts]) => ({
    key,
    name: attendingsById.get(key)?.name ?? spellings.get(key),
    ...counts,
  }));
}

function listSurgeryDates(cases) {
  return Array.from(new Set(cases.map((record) => record.surgeryDate)));
}

/** Returns every field of a LogSummary except `activityCounts`. `cases` are undeleted, latest surgery date first. */
export function summarizeCases(cases, getProcedure, attendingsById) {
  const getNextDate = memoizeByArgument((date) => addDays(date, 1));
  const getMonth = memoizeByArgument((date) => date.slice(0, 7));
  const isTimely = ({surgeryDate, loggedLocalDate, importBatchId}) =>
    !importBatchId && (loggedLocalDate === surgeryDate || loggedLocalDate === getNextDate(surgeryDate));
  return {
    procedureCounts: countRoles(cases, (record) => record.procedureId).map(([procedureId, counts]) => {
      const {name, category, requirementKeys} = getProcedure(procedureId);
      return {procedureId, name, category, requirementKeys, ...counts};
    }),
    monthCounts: countRoles(cases, (record) => getMonth(record.surgeryDate)).map(([month, counts]) => ({
      month,
      ...counts,
    })),
    attendingCounts: countAttendings(cases, attendingsById),
    surgeryDates: listSurgeryDates(cases),
    timelyDates: listSurgeryDates(cases.filter(isTimely)),
  };
}

export function countActivities(activities) {
  const counts = new Map();
  for (const {type} of activities) {
    counts.set(type, (counts.get(type) ?? 0) + 1);
  }
  return Array.from(counts, ([type, count]) => ({type, count}));
}
