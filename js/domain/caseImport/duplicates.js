// Finds the rows that the log already holds. Each record accounts for one row, so two identical rows are two cases.
import {groupItems, memoizeByArgument} from '../collections';
import {readDiagnosis} from '../operations/parseOperation';
import {getRequirementKeys} from '../operations/requirementKeys';
import {matchAttending, normalizeName} from '../text/attendingNames';
import {mapInChunks, scaleProgress} from './iteration';
import {isTreatmentType} from './matching/activities';
import {getTextKey} from './textKeys';

/**
 * `count` of a row's records are in the log. `record` is a logged case that it matches, and `isExact` means that they
 * are worded the same.
 *
 * @typedef {{count: number, isExact: boolean, record?: object}} Duplicate
 */

// More than the cases of any real day. The limit keeps the time linear if a whole file has one date.
const MAX_COMPARISON_COUNT = 200;

const isUnsetOrEqual = (first, second) => !first || !second || first === second;
const isSubset = (first, second) => first.length > 0 && first.every((item) => second.includes(item));
/** Two logs can number one case differently, so only codes of one format can contradict each other. */
const getCodeFormat = (code) => code.replace(/\p{L}/gu, 'a').replace(/\d+/g, '0');

const hasSameCode = (row, logged) => Boolean(row.code) && row.code === logged.code;
const hasSameRole = (row, logged) => row.role === logged.role;
const hasSameProcedure = (row, logged) => row.procedureName === logged.procedureName;
const hasSharedFinding = (row, logged) => row.findings.some((finding) => logged.findings.includes(finding));
const hasNoOtherFinding = (row, logged) =>
  row.findings.length === 0 || logged.findings.length === 0 || hasSharedFinding(row, logged);
/** One wording can omit a step, such as the buckle of a repair. */
const hasNestedCredit = (row, logged) => isSubset(row.credits, logged.credits) || isSubset(logged.credits, row.credits);

const canBeSameCase = (row, logged) =>
  isUnsetOrEqual(row.eye, logged.eye) &&
  (hasSameCode(row, logged) ||
    (isUnsetOrEqual(row.attendingId, logged.attendingId) &&
      !(row.code && getCodeFormat(row.code) === getCodeFormat(logged.code))));

/** Strongest first. Each rule compares the rows and cases that have the same `getKey`. */
const RULES = [
  {isExact: true, getKey: ({wording, code, eye}) => `${wording}\n${code}\n${eye}`, conditions: []},
  {isExact: true, getKey: ({wording}) => wording, conditions: [(row, logged) => isUnsetOrEqual(row.code, logged.code)]},
  {getKey: ({date, code}) => `${date}\n${code}`, conditions: [hasSameCode]},
  {conditions: [hasSameProcedure, hasSameRole, hasSharedFinding]},
  {conditions: [hasSameProcedure, hasSameRole]},
  {conditions: [hasNestedCredit, hasSameRole, hasNoOtherFinding, (row, logged) => row.group === logged.group]},
  {conditions: [hasNestedCredit, hasSameRole, hasNoOtherFinding]},
  {conditions: [hasSharedFinding, hasSameRole, (row, logged) => row.category === logged.category]},
  {conditions: [hasSameProcedure, hasNoOtherFinding]},
];

function createCaseDescriber(attendings) {
  const getCachedTextKey = memoizeByArgument(getTextKey);
  const getNormalizedName = memoizeByArgument(normalizeName);
  const getAttendingId = memoizeByArgument((name) => matchAttending(name, attendings)?.id);
  const getFindings = memoizeByArgument((diagnosis) => readDiagnosis(diagnosis).findings);
  return function describeCase(
    {surgeryDate: date, role, locationId, diagnosis, attendingName, patientCode, eye, stepKeys},
    procedure,
  ) {
    // Procedures compare by name, because a removed custom procedure would be created again with another id.
    const procedureName = getCachedTextKey(procedure.name);
    const attendingId = getAttendingId(attendingName);
    const attendingKey = attendingId ?? getNormalizedName(attendingName);
    return {
      date,
      role,
      eye,
      procedureName,
      attendingId,
      category: procedure.category,
      group: procedure.group,
      code: getCachedTextKey(patientCode ?? ''),
      credits: getRequirementKeys(procedure, stepKeys),
      findings: getFindings(diagnosis),
      wording: [date, role, locationId, procedureName, getCachedTextKey(diagnosis), attendingKey].join('\n'),
    };
  };
}

/** Activities have no details to compare, so they match by type and date. So does a case that was tallied as one. */
function matchActivities(rows, activities, unmatchedCases, addDuplicate) {
  const loggedActivities = groupItems(activities, ({date, type}) => `${date} ${type}`);
  const loggedCases = groupItems(
    unmatchedCases.filter(({role}) => role === 'primary'),
    ({date, category}) => `${date} ${category}`,
  );
  for (const {row, remainingCount} of rows) {
    const type = row.activity?.type ?? row.options.procedureId.procedure.category;
    if (row.activity || (isTreatmentType(type) && row.values.role === 'primary')) {
      const takeRecords = (records, maxCount) =>
        records.get(`${row.values.surgeryDate} ${type}`)?.splice(0, maxCount).length ?? 0;
      const activityCount = takeRecords(loggedActivities, remainingCount);
      const caseCount = row.activity ? takeRecords(loggedCases, remainingCount - activityCount) : 0;
      addDuplicate(row, {count: activityCount + caseCount, isExact: false});
    }
  }
}

/** Returns a Map from each of the valid `rows` that the log holds, wholly or in part, to its Duplicate. */
export async function findDuplicates(rows, {cases, activities, getProcedure, attendings}, onProgress) {
  const duplicates = new Map();
  const countRemaining = (row) => row.count - (duplicates.get(row)?.count ?? 0);
  function addDuplicate(row, duplicate) {
    if (duplicate.count > 0) {
      duplicates.set(row, {...duplicate, count: duplicate.count + (duplicates.get(row)?.count ?? 0)});
    }
  }
  const passCount = RULES.length + 2;
  const getPassProgress = (index) => scaleProgress(onProgress, index / passCount, (index + 1) / passCount);

  const describeCase = createCaseDescriber(attendings);
  const rowDates = new Set(rows.map(({values}) => values.surgeryDate));
  const casesOnRowDates = cases.filter(({surgeryDate}) => rowDates.has(surgeryDate));
  const loggedDates = new Set(casesOnRowDates.map(({surgeryDate}) => surgeryDate));
  const describeRecord = (record) => ({...describeCase(record, getProcedure(record.procedureId)), record});
  const describeRow = (row) => ({...describeCase(row.values, row.options.procedureId.procedure), row});
  const unmatchedCases = new Set(await mapInChunks(casesOnRowDates, describeRecord, getPassProgress(0)));
  const caseRows = rows.filter(({activity, values}) => !activity && loggedDates.has(values.surgeryDate));
  const describedRows = await mapInChunks(caseRows, describeRow, getPassProgress(1));

  for (const [index, {isExact = false, getKey = ({date}) => date, conditions}] of RULES.entries()) {
    const casesByKey = groupItems(unmatchedCases, getKey);
    const matchRow = (described) => {
      const loggedCases = casesByKey.get(getKey(described)) ?? [];
      const matches = loggedCases
        .slice(0, Math.max(MAX_COMPARISON_COUNT, described.row.count))
        .filter((logged) => conditions.every((isMet) => isMet(described, logged)) && canBeSameCase(described, logged))
        .slice(0, countRemaining(described.row));
      for (const logged of matches) {
        loggedCases.splice(loggedCases.indexOf(logged), 1);
        unmatchedCases.delete(logged);
      }
      addDuplicate(described.row, {count: matches.length, isExact, record: matches[0]?.record});
    };
    await mapInChunks(
      describedRows.filter(({row}) => countRemaining(row) > 0),
      matchRow,
      getPassProgress(index + 2),
    );
  }
  matchActivities(
    rows.map((row) => ({row, remainingCount: countRemaining(row)})),
    activities,
    [...unmatchedCases],
    addDuplicate,
  );
  return duplicates;
}
