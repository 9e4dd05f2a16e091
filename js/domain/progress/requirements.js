// Progress toward a program's requirements.
import {sumBy} from '../collections';
import {getRequirementKeys, PROGRAM_BODY} from '../operations/requirementKeys';
import {formatNumber} from '../text/formatting';
import {getExpectedCount} from './trainingDays';

export const STARTER_BODIES = ['AUPO', 'ASRS'];
export const REQUIREMENT_BODIES = [...STARTER_BODIES, PROGRAM_BODY];
export const STARTER_TARGETS_NOTICE = 'Starter targets, not yet confirmed by your program';

// Keeps a sum of fractions that is exactly a whole percentage from being rounded down to the one below.
const ROUNDING_TOLERANCE = 1e-9;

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
 * - `primaryCount`, which includes activities, and `assistingCount`;
 * - `paceGap`, by how many `primaryCount` is behind `expectedCount`, rounded up.
 */
export function getRequirementProgress(requirement, {primary, assisting, activityCount}, fellowship, date) {
  const {minimum, role} = requirement;
  const caseCount = role === 'any' ? primary + assisting : primary;
  const count = caseCount + activityCount;
  const primaryCount = primary + activityCount;
  const expectedCount = getExpectedCount(minimum, fellowship, date);
  const isMet = count >= minimum;
  return {
    ...requirement,
    count,
    caseCount,
    activityCount,
    primaryCount,
    assistingCount: assisting,
    expectedCount,
    isMet,
    fraction: isMet ? 1 : count / minimum,
    paceGap: Math.max(Math.ceil(expectedCount) - primaryCount, 0),
  };
}

/** Returns the mean of the capped fractions of `progressList`, as a whole percentage rounded down. */
export function getOverallPercent(progressList) {
  const fractionSum = sumBy(progressList, (progress) => progress.fraction);
  return Math.floor((100 * fractionSum) / Math.max(progressList.length, 1) + ROUNDING_TOLERANCE);
}

/** Explains why `count` differs from a total of both roles, or from the count that pace uses. It can be empty. */
export function describeCountedRoles({role, primaryCount, assistingCount}) {
  if (role === 'primary') {
    return assistingCount > 0 ? `${formatNumber(assistingCount)} assisting not counted` : 'As primary';
  }
  return assistingCount > 0
    ? `Includes ${formatNumber(assistingCount)} assisting; pace counts only the ${formatNumber(primaryCount)} as primary`
    : '';
}
