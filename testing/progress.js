// Figures from a fellow's records, for the tests of js/domain/progress.
import {indexById} from '../js/domain/collections';
import {computeFigures} from '../js/domain/progress/figures';
import {listActivityDates} from '../js/domain/progress/logHistory';
import {countActivities, summarizeCases} from '../js/domain/progress/logSummary';
import {buildCase, CATALOG, FELLOWSHIP, TODAY} from './fixtures';

const proceduresById = indexById(CATALOG.procedures);

export const [VITRECTOMY, BUCKLE, INJECTIONS, DIDACTICS] = CATALOG.requirements;
/** 730 days. Day 100 is 2025-10-08, day 184 is 2025-12-31, and day 200 is 2026-01-16. */
export const TWO_YEARS = {start: '2025-07-01', end: '2027-06-30', lastDate: '2027-06-30', leaves: []};
/** Days 93 to 182, which are 90 days, are leave. */
export const TWO_YEARS_WITH_LEAVE = {...TWO_YEARS, leaves: [{start: '2025-10-01', end: '2025-12-29'}]};

export const getProcedure = (id) => proceduresById.get(id);
export const buildCases = (count, fields) => Array.from({length: count}, () => buildCase(fields));

export function getFigures(
  cases,
  {activities = [], requirements = [VITRECTOMY], fellowship = FELLOWSHIP, today = TODAY} = {},
) {
  const summary = {
    ...summarizeCases(cases, getProcedure, indexById(CATALOG.attendings)),
    activityCounts: countActivities(activities),
  };
  const history = {operations: summary.operations, activities: listActivityDates(activities)};
  return computeFigures(summary, requirements, fellowship, today, history);
}
