// Progress toward a program's requirements. A `fellowship` has the calendar dates `start` and `end`.
import {addDays, countDaysBetween} from '../calendar/dates';
import {getRequirementKeys} from '../operations/requirementKeys';
import {formatDate} from '../text/formatting';
import {countRequirementCases} from './logSummary';

export const REQUIREMENT_BODIES = ['AUPO', 'ASRS'];
export const STARTER_TARGETS_NOTICE = 'Starter targets, not yet confirmed by your program';

const DAYS_WITHOUT_PROJECTION = 30;
// Keeps a sum of fractions that is exactly a whole percentage from being rounded down to the one below.
const ROUNDING_TOLERANCE = 1e-9;

/** The first day of the fellowship is day 1. */
function countFellowshipDays({start, end}, today) {
  const totalDays = countDaysBetween(start, end) + 1;
  return {totalDays, elapsedDays: Math.min(Math.max(countDaysBetween(start, today) + 1, 0), totalDays)};
}

export function countActivityType(summary, type) {
  return summary.activityCounts.find((row) => row.type === type)?.count ?? 0;
}

export function isCaseCounted(requirement, record, procedure) {
  return (
    getRequirementKeys(procedure, record.stepKeys).includes(requirement.key) &&
    (requirement.role === 'any' || record.role === 'primary')
  );
}

/**
 * Returns `requirement` with:
 * - `count`, split into `caseCount` and `activityCount`, in the roles that the requirement accepts;
 * - `primaryCount`, which includes activities, and `paceGap`, by how many it is behind `expectedCount`, rounded up;
 * - `projectedDate`, when the minimum will be reached at the average rate so far, or null.
 */
export function getRequirementProgress(requirement, summary, fellowship, today) {
  const {key, minimum, role} = requirement;
  const {totalDays, elapsedDays} = countFellowshipDays(fellowship, today);
  const {primary, assisting} = countRequirementCases(summary.procedureCounts, key);
  const activityCount = countActivityType(summary, key);
  const caseCount = role === 'any' ? primary + assisting : primary;
  const count = caseCount + activityCount;
  const primaryCount = primary + activityCount;
  const expectedCount = (minimum * elapsedDays) / totalDays;
  const isMet = count >= minimum;
  const hasProjection = !isMet && count > 0 && elapsedDays > DAYS_WITHOUT_PROJECTION && today <= fellowship.end;
  return {
    ...requirement,
    count,
    caseCount,
    activityCount,
    primaryCount,
    expectedCount,
    isMet,
    fraction: isMet ? 1 : count / minimum,
    paceGap: Math.max(Math.ceil(expectedCount) - primaryCount, 0),
    projectedDate: hasProjection ? addDays(today, Math.ceil(((minimum - count) * elapsedDays) / count)) : null,
  };
}

/** Returns the mean of the capped fractions of `progressList`, as a whole percentage rounded down. */
export function getOverallPercent(progressList) {
  const fractionSum = progressList.reduce((sum, progress) => sum + progress.fraction, 0);
  return Math.floor((100 * fractionSum) / Math.max(progressList.length, 1) + ROUNDING_TOLERANCE);
}

/** Returns the requirements that are behind pace, largest gap first. */
export function listBehindPace(progressList) {
  return progressList
    .filter((progress) => progress.paceGap > 0)
    .sort((first, second) => second.paceGap - first.paceGap);
}

export function describeProjection({isMet, count, minimum, projectedDate}, fellowship) {
  if (isMet) {
    return 'Met';
  }
  if (!projectedDate) {
    return `${minimum - count} to go`;
  }
  // At a very low rate the year has five digits, so the dates cannot be compared as strings.
  const isLate = projectedDate.length > fellowship.end.length || projectedDate > fellowship.end;
  return `Projected ${formatDate(projectedDate)}${isLate ? ', after fellowship ends' : ''}`;
}
