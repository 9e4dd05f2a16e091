import {TWO_YEARS, TWO_YEARS_WITH_LEAVE} from '../../../testing/progress';
import {countTrainingDays, getExpectedCount, getTrainingDate} from './trainingDays';

test.each([
  ['2025-06-01', 0],
  ['2025-09-30', 92],
  ['2025-10-01', 92],
  ['2025-12-29', 92],
  ['2025-12-30', 93],
  ['2030-01-01', 640],
])('with leave from October 1 to December 29, the training days through %s are %i', (date, expected) => {
  expect(countTrainingDays(TWO_YEARS_WITH_LEAVE, date)).toBe(expected);
});

test.each([
  [92, '2025-09-30'],
  [93, '2026-01-01'],
])('with two adjacent leaves through December 31, training day %i is %s', (dayNumber, expected) => {
  const leaves = [...TWO_YEARS_WITH_LEAVE.leaves, {start: '2025-12-30', end: '2025-12-31'}];
  expect(getTrainingDate({...TWO_YEARS, leaves}, dayNumber)).toBe(expected);
});

test('the part of a leave before a moved fellowship start is ignored', () => {
  expect(countTrainingDays({...TWO_YEARS_WITH_LEAVE, start: '2025-12-01'}, '2025-12-31')).toBe(2);
});

test('a leave that covers the whole fellowship expects nothing', () => {
  const leaves = [{start: TWO_YEARS.start, end: TWO_YEARS.end}];
  expect(getExpectedCount(100, {...TWO_YEARS, leaves}, '2026-01-01')).toBe(0);
});
