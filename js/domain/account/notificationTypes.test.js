import {buildAccount} from '../../../testing/fixtures';
import {describeNotificationType, listReceivableTypes} from './notificationTypes';

test.each([
  ['fellow', ['reminder', 'feedback_answer', 'program_update', 'weekly_summary']],
  ['attending', ['feedback_request', 'program_update', 'weekly_summary']],
  ['director', ['feedback_request', 'program_update', 'weekly_summary']],
  ['coordinator', ['program_update', 'weekly_summary']],
])('the role %s can receive %j', (role, expected) => {
  expect(listReceivableTypes(buildAccount(role))).toEqual(expected);
});

test('a pending member can receive only program updates', () => {
  expect(listReceivableTypes({membership: {status: 'pending'}, permissions: []})).toEqual(['program_update']);
});

test.each([
  [[1, 2, 3, 4, 5], 'Weekdays at 6:00 PM program time, unless the day has a case'],
  [[], 'Your program has none scheduled'],
])('reminders on the weekdays %j read "%s"', (reminderDays, expected) => {
  expect(describeNotificationType('reminder', {reminderDays, reminderTime: '18:00'})).toBe(expected);
});

test.each([
  [true, 'The week in a few numbers, by email every Sunday'],
  [false, 'Your program isn’t sending these right now'],
])('with weeklySummaryEnabled %s, the summary reads "%s"', (weeklySummaryEnabled, expected) => {
  expect(describeNotificationType('weekly_summary', {weeklySummaryEnabled, weeklySummaryDay: 0})).toBe(expected);
});
