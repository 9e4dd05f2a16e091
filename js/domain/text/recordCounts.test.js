import {formatPartialCount} from './recordCounts';

test.each([
  [{caseCount: 1200}, '700 of 1,200 cases'],
  [{caseCount: 0, activityCount: 900}, '700 of 900 activities'],
  [{caseCount: 200, activityCount: 900}, '700 of 1,100 cases and activities'],
])('700 records of %j are "%s"', (totalCounts, expected) => {
  expect(formatPartialCount(700, totalCounts)).toBe(expected);
});
