// Reduces a log to grouped counts. The server returns the same shape for staff, so both compute the same figures.
import {groupItems, memoizeByArgument} from '../collections';
import {isUnassigned, UNASSIGNED_ATTENDING} from '../feedback/unassignedCases';
import {GROUP_LABELS} from '../operations/groups';
import {attachProgramRequirements, getRequirementKeys} from '../operations/requirementKeys';
import {normalizeName} from '../text/attendingNames';
import {createCaseTally} from './caseTally';

/** @typedef {{primary: number, assisting: number}} RoleCounts */

/**
 * @typedef {object} LogSummary
 * @property {import('../../api/types').Schemas['ProcedureCounts'][]} procedureCounts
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

/** Returns getRequirementKeys for a row with a `procedureId` and `requirementKeys`, in a program with `requirements`. */
export function createRequirementKeyGetter(requirements) {
  const sharedFields = attachProgramRequirements({}, requirements);
  return ({procedureId, requirementKeys}, stepKeys) =>
    getRequirementKeys({...sharedFields, id: procedureId, requirementKeys}, stepKeys);
}

/** Returns `countCases(requirementKey)`: the RoleCounts of the cases in `procedureCounts` that credit that key. */
export function createRequirementCounter(procedureCounts, requirements) {
  const getKeys = createRequirementKeyGetter(requirements);
  const rows = procedureCounts.flatMap((procedure) =>
    procedure.stepCounts.map(({stepKeys, primary, assisting}) => ({
      keys: getKeys(procedure, stepKeys),
      primary,
      assisting,
    })),
  );
  return (requirementKey) => sumRoleCounts(rows.filter(({keys}) => keys.includes(requirementKey)));
}

/** Sorts rows with a `name` by their number of cases, largest first. */
export function sortByCaseCount(rows) {
  return [...rows].sort(
    (first, second) => countBothRoles(second) - countBothRoles(first) || first.name.localeCompare(second.name),
  );
}

/** Returns a `{key, name, primary, assisting}` row for each procedure group that has a case, largest first. */
export function sumByGroup(procedureCounts) {
  const groups = groupItems(procedureCounts, (row) => row.group);
  return sortByCaseCount(Array.from(groups, ([key, rows]) => ({key, name: GROUP_LABELS[key], ...sumRoleCounts(rows)})));
}

/** Returns `getAttendingKey(record)`: the linked member's id, or else the normalized typed name. */
export function createAttendingKeyGetter() {
  const getNormalizedName = memoizeByArgument(normalizeName);
  return (record) =>
    isUnassigned(record)
      ? UNASSIGNED_ATTENDING.key
      : (record.attendingMemberId ?? getNormalizedName(record.attendingName));
}

const splitStepKeys = (joinedKeys) => (joinedKeys ? joinedKeys.split(',') : []);

function buildProcedureCounts({id, name, category, group, cptCode = null, requirementKeys}, datesBySteps) {
  const stepCounts = Array.from(datesBySteps, ([joinedKeys, dates]) => ({
    stepKeys: splitStepKeys(joinedKeys),
    primary: dates.primary.length,
    assisting: dates.assisting.length,
  }));
  return {procedureId: id, name, category, group, cptCode, requirementKeys, stepCounts, ...sumRoleCounts(stepCounts)};
}

/** Returns one procedure's `operations` of a LogHistory. */
function listOperations({id, requirementKeys}, datesBySteps) {
  return Array.from(datesBySteps).flatMap(([joinedKeys, datesByRole]) =>
    Object.entries(datesByRole)
      .filter(([, dates]) => dates.length > 0)
      .map(([role, dates]) => ({
        procedureId: id,
        requirementKeys,
        stepKeys: splitStepKeys(joinedKeys),
        role,
        dates: dates.slice(),
      })),
  );
}

function sumByMonth(countsByDate) {
  const months = groupItems(countsByDate, ([date]) => date.slice(0, 7));
  return Array.from(months, ([month, days]) => ({month, ...sumRoleCounts(days.map(([, counts]) => counts))}));
}

/** A linked attending has the confirmed name. An unlinked one has the spelling that sorts first. */
function buildAttendingCounts(key, countsBySpelling, attendingsById) {
  const attending = key === UNASSIGNED_ATTENDING.key ? UNASSIGNED_ATTENDING : attendingsById.get(key);
  const name = attending?.name ?? Array.from(countsBySpelling.keys()).sort()[0];
  return {key, name, ...sumRoleCounts(Array.from(countsBySpelling.values()))};
}

const listDatesLatestFirst = (countsByDate) => Array.from(countsByDate.keys()).sort().reverse();

/** Returns a summarizeCases that counts only the cases that differ from those of its previous call. */
export function createCaseSummarizer() {
  const tallyCases = createCaseTally(createAttendingKeyGetter());
  return (cases, getProcedure, attendingsById) => {
    const tally = tallyCases(cases);
    const procedureEntries = Array.from(tally.datesByProcedureAndSteps);
    return {
      procedureCounts: procedureEntries.map(([id, dates]) => buildProcedureCounts(getProcedure(id), dates)),
      operations: procedureEntries.flatMap(([id, dates]) => listOperations(getProcedure(id), dates)),
      monthCounts: sumByMonth(tally.byDate),
      attendingCounts: Array.from(tally.byAttendingAndSpelling, ([key, countsBySpelling]) =>
        buildAttendingCounts(key, countsBySpelling, attendingsById),
      ),
      surgeryDates: listDatesLatestFirst(tally.byDate),
      timelyDates: listDatesLatestFirst(tally.byTimelyDate),
    };
  };
}

/** Returns a LogSummary without `activityCounts`, and with the `operations` of a LogHistory. `cases` are undeleted. */
export function summarizeCases(cases, getProcedure, attendingsById) {
  return createCaseSummarizer()(cases, getProcedure, attendingsById);
}

export function countActivities(activities) {
  const counts = new Map();
  for (const {type} of activities) {
    counts.set(type, (counts.get(type) ?? 0) + 1);
  }
  return Array.from(counts, ([type, count]) => ({type, count}));
}
