import {formatCount, formatNumber} from './formatting';

export const sumRecordCounts = ({caseCount, activityCount = 0}) => caseCount + activityCount;

/** "12 cases", "40 activities" or "12 cases and 40 activities". */
export function formatRecordCounts({caseCount, activityCount = 0}) {
  const caseText = (caseCount > 0 || activityCount === 0) && formatCount(caseCount, 'case');
  const activityText = activityCount > 0 && formatCount(activityCount, 'activity', 'activities');
  return [caseText, activityText].filter(Boolean).join(' and ');
}

/** "5 of 12 cases" or "30 of 52 cases and activities". `count` includes both kinds of record. */
export function formatPartialCount(count, totalCounts) {
  const hasBothKinds = totalCounts.caseCount > 0 && totalCounts.activityCount > 0;
  const totalText = hasBothKinds
    ? `${formatNumber(sumRecordCounts(totalCounts))} cases and activities`
    : formatRecordCounts(totalCounts);
  return `${formatNumber(count)} of ${totalText}`;
}
