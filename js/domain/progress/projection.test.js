import {buildActivity} from '../../../testing/fixtures';
import {buildCases, DIDACTICS, getFigures, TWO_YEARS, TWO_YEARS_WITH_LEAVE} from '../../../testing/progress';
import {countDaysBetween} from '../calendar/dates';

const DAY_200 = '2026-01-16';

/** Returns the days from `today` to the projected completion, or null. `caseCounts` maps surgery dates to counts. */
function countProjectedDays(caseCounts, {fellowship = TWO_YEARS, today = DAY_200, role = 'primary', ...options} = {}) {
  const cases = Object.entries(caseCounts).flatMap(([surgeryDate, count]) => buildCases(count, {surgeryDate, role}));
  const {projectedDate} = getFigures(cases, {fellowship, today, ...options}).requirements[0];
  return projectedDate && countDaysBetween(today, projectedDate);
}

test('25 of 100, with 18 in the last 90 days, project completion 375 days from today', () => {
  expect(countProjectedDays({'2025-10-19': 18, '2025-10-18': 7})).toBe(375);
});

test('before day 90, the rate is that of all days', () => {
  expect(countProjectedDays({'2025-07-01': 20}, {today: '2025-07-31'})).toBe(124);
});

test('the last 90 training days reach back past a leave', () => {
  expect(countProjectedDays({'2025-07-21': 18, '2025-07-20': 7}, {fellowship: TWO_YEARS_WITH_LEAVE})).toBe(375);
});

test('a planned leave postpones the projection by its length', () => {
  const fellowship = {...TWO_YEARS, leaves: [{start: '2026-03-01', end: '2026-03-10'}]};
  expect(countProjectedDays({'2025-10-19': 18, '2025-10-18': 7}, {fellowship})).toBe(385);
});

test('activities set the rate of their requirement', () => {
  const activities = Array.from({length: 10}, () => buildActivity({type: 'didactic', date: DAY_200}));
  expect(countProjectedDays({}, {activities, requirements: [DIDACTICS]})).toBe(270);
});

test.each([
  ['on day 30', {'2025-07-02': 25}, {today: '2025-07-30'}],
  ['at a recent rate of zero', {'2025-10-18': 25}, {}],
  ['from assisting cases that do not count', {[DAY_200]: 25}, {role: 'assisting'}],
  ['once the minimum is met', {[DAY_200]: 100}, {}],
  ['after graduation', {'2027-06-30': 25}, {today: '2027-07-01'}],
  ['after an early exit', {[DAY_200]: 25}, {fellowship: {...TWO_YEARS, lastDate: DAY_200}}],
])('there is no projection %s', (_condition, caseCounts, options) => {
  expect(countProjectedDays(caseCounts, options)).toBeNull();
});
