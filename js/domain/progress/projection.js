import {formatDate, formatNumber} from '../text/formatting';
import {countTrainingDays, getTrainingDate, hasLeftEarly, listLeaves} from './trainingDays';

export const RECENT_DAY_COUNT = 90;
const DAYS_WITHOUT_PROJECTION = 30;

/** Returns when `remainingCount` more records will exist at the rate of `dates` in the recent training days, or null. */
export function findProjectedDate(remainingCount, dates, fellowship, today) {
  const elapsedDays = countTrainingDays(fellowship, today);
  const hasEnded = today > fellowship.end || hasLeftEarly(fellowship);
  if (remainingCount <= 0 || elapsedDays <= DAYS_WITHOUT_PROJECTION || hasEnded) {
    return null;
  }
  const recentDays = Math.min(elapsedDays, RECENT_DAY_COUNT);
  const firstDate = getTrainingDate(fellowship, elapsedDays - recentDays + 1);
  const leaves = listLeaves(fellowship);
  const recentCount = dates.filter(
    (date) => firstDate <= date && date <= today && !leaves.some(({start, end}) => start <= date && date <= end),
  ).length;
  return recentCount > 0
    ? getTrainingDate(fellowship, elapsedDays + Math.ceil((remainingCount * recentDays) / recentCount))
    : null;
}

export function describeProjection({isMet, count, minimum, projectedDate}, fellowship) {
  if (isMet) {
    return 'Met';
  }
  if (!projectedDate) {
    return `${formatNumber(minimum - count)} to go`;
  }
  return `Projected ${formatDate(projectedDate)}${projectedDate > fellowship.end ? ', after fellowship ends' : ''}`;
}
