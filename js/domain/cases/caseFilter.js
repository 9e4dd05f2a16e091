import {isInRange} from '../calendar/dateRanges';
import {isCalendarDate, parseDate, toCalendarDate} from '../calendar/dates';
import {getRequirementKeys} from '../operations/requirementKeys';
import {createAttendingKeyGetter} from '../progress/logSummary';
import {createTermMatcher, listSearchTerms} from './caseSearch';

/** The `complicationKey` that matches a case with at least one complication. */
export const ANY_COMPLICATION = 'any';

/** `attendingKey` is the `key` of a row of a LogSummary's `attendingCounts`. */
export const EMPTY_CASE_FILTER = {
  query: '',
  from: null,
  to: null,
  role: null,
  category: null,
  group: null,
  requirementKey: null,
  procedureId: null,
  stepKey: null,
  attendingKey: null,
  locationId: null,
  complicationKey: null,
  programId: null,
  syncState: null,
};

// The Dashboard counts these categories by requirement, so a combined operation is in both.
const CATEGORY_REQUIREMENT_KEYS = {PPV: 'vitrectomy', SB: 'scleral_buckle'};
const RECORD_FIELDS = ['role', 'locationId', 'programId', 'syncState'];

function getRange({month, from, to}) {
  const monthStart = `${month}-01`;
  if (isCalendarDate(monthStart)) {
    return {from: monthStart, to: toCalendarDate(parseDate(monthStart).endOf('month'))};
  }
  return {from: isCalendarDate(from) ? from : null, to: isCalendarDate(to) ? to : null};
}

/** Returns the filter that route `params` describe. `month`, as 'YYYY-MM', stands for `from` and `to`. */
export function buildCaseFilter(params = {}) {
  const choices = Object.keys(EMPTY_CASE_FILTER).map((field) => [field, params[field] ?? null]);
  return {...Object.fromEntries(choices), ...getRange(params), query: ''};
}

export function isFilterActive({query, ...choices}) {
  return query.trim() !== '' || Object.values(choices).some((value) => value !== null);
}

/** Returns a `matchesOperation(procedure, stepKeys)` for each part of `filter` that is about the operation. */
export function listOperationConditions({category, group, requirementKey, procedureId, stepKey}) {
  const requireCredit = (key) => (procedure, stepKeys) => getRequirementKeys(procedure, stepKeys).includes(key);
  const categoryKey = CATEGORY_REQUIREMENT_KEYS[category];
  return [
    category && (categoryKey ? requireCredit(categoryKey) : (procedure) => procedure.category === category),
    group && ((procedure) => procedure.group === group),
    requirementKey && requireCredit(requirementKey),
    procedureId && ((procedure) => procedure.id === procedureId),
    stepKey && ((_procedure, stepKeys) => stepKeys.includes(stepKey)),
  ].filter(Boolean);
}

/** A log repeats few operations, so each is tested once. */
function createOperationMatcher(matchesOperation, getProcedure) {
  const results = new Map();
  return ({procedureId, stepKeys}) => {
    const key = `${procedureId} ${stepKeys}`;
    if (!results.has(key)) {
      results.set(key, matchesOperation(getProcedure(procedureId), stepKeys));
    }
    return results.get(key);
  };
}

const hasComplication = ({complicationKeys}, key) =>
  key === ANY_COMPLICATION ? complicationKeys.length > 0 : complicationKeys.includes(key);

/** Returns those of the user's own `cases` that match every part of `filter`. See createSearchIndex. */
export function filterCases(cases, filter, searchIndex) {
  if (!isFilterActive(filter)) {
    return cases;
  }
  const {attendingKey, complicationKey} = filter;
  const getAttendingKey = createAttendingKeyGetter();
  const matchers = [
    (filter.from || filter.to) && ((record) => isInRange(record.surgeryDate, filter)),
    ...RECORD_FIELDS.map((field) => filter[field] && ((record) => record[field] === filter[field])),
    attendingKey !== null && ((record) => getAttendingKey(record) === attendingKey),
    complicationKey && ((record) => hasComplication(record, complicationKey)),
    ...listOperationConditions(filter).map((condition) => createOperationMatcher(condition, searchIndex.getProcedure)),
    ...listSearchTerms(filter.query).map((term) => createTermMatcher(term, cases, searchIndex)),
  ].filter(Boolean);
  return cases.filter((record, index) => matchers.every((matchesRecord) => matchesRecord(record, index)));
}
