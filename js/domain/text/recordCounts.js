import {formatCount} from './formatting';

export const sumRecordCounts = ({caseCount, activityCount = 0}) => caseCount + activityCount;

/** "12 cases", "40 activities" or "12 cases and 40 activities". */
export function formatRecordCounts({caseCount, activityCount = 0}) {
  const caseText = (caseCount > 0 || activityCount === 0) && formatCount(caseCount, 'case');
  const activityText = activityCount > 0 && formatCount(activityCount, 'activity', 'activities');
  return [caseText, activityText].filter(Boolean).join(' and ');
}
