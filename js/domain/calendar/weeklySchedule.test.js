import {addMinutes, formatWeeklySchedule} from './weeklySchedule';

test.each([
  [[1, 2, 3, 4, 5], '18:00', 'Weekdays at 6:00 PM'],
  [[0, 1, 2, 3, 4, 5, 6], '00:15', 'Every day at 12:15 AM'],
  [[1, 4], '07:30', 'Mon, Thu at 7:30 AM'],
  [[], '18:00', 'Off'],
])('weekdays %j at %s are formatted as "%s"', (weekdays, time, expected) => {
  expect(formatWeeklySchedule(weekdays, time)).toBe(expected);
});

test('a time of day wraps around midnight', () => {
  expect([addMinutes('23:45', 15), addMinutes('00:00', -15)]).toEqual(['00:00', '23:45']);
});
