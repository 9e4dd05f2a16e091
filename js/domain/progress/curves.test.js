import {
  buildCases,
  getFigures,
  getProcedure,
  TWO_YEARS,
  TWO_YEARS_WITH_LEAVE,
  VITRECTOMY,
} from '../../../testing/progress';
import {buildCurve, compareWithEarlierFellows} from './curves';
import {summarizeCases} from './logSummary';

const buildCasesByDate = (caseCounts) =>
  Object.entries(caseCounts).flatMap(([surgeryDate, count]) => buildCases(count, {surgeryDate}));

function getCurve(caseCounts, today, fellowship = TWO_YEARS) {
  const figures = getFigures(buildCasesByDate(caseCounts), {fellowship, today});
  return buildCurve(figures.requirements[0], fellowship, figures.date);
}

const listPairs = (points) => points.map(({day, count}) => [day, count]);

test('a curve accumulates the count through today', () => {
  const {points} = getCurve({'2025-07-30': 1, '2025-07-11': 3, '2025-07-10': 2}, '2025-07-30');
  expect(listPairs(points)).toEqual([
    [0, 0],
    [10, 2],
    [20, 5],
    [30, 6],
  ]);
});

test('the curve of a fellow who left early ends on the exit date', () => {
  const {points} = getCurve({'2025-07-10': 2}, '2027-01-01', {...TWO_YEARS, lastDate: '2025-12-31'});
  expect(points.at(-1)).toEqual({day: 184, count: 2});
});

test('the even pace is level during a leave', () => {
  const {pacePoints} = getCurve({}, '2026-01-16', TWO_YEARS_WITH_LEAVE);
  expect(listPairs(pacePoints)).toEqual([
    [0, 0],
    [92, 14.375],
    [182, 14.375],
    [730, 100],
  ]);
});

test('a met requirement is complete on the date of the case that reached the minimum', () => {
  const {completion} = getCurve({'2025-12-01': 5, '2025-10-08': 1, '2025-08-01': 99}, '2026-01-16');
  expect(completion).toEqual({date: '2025-10-08', day: 100});
});

describe('a comparison on training day 100', () => {
  const EARLIER_FELLOWSHIP = {start: '2023-07-01', end: '2025-06-30', lastDate: '2025-06-30'};
  const cases = buildCasesByDate({'2023-10-08': 12, '2023-10-09': 5, '2023-10-19': 1});

  function compareWith(fields) {
    const history = {operations: summarizeCases(cases, getProcedure, new Map()).operations, activities: []};
    const earlierFellow = {fellow: {fellowship: {...EARLIER_FELLOWSHIP, ...fields}}, history};
    return compareWithEarlierFellows([earlierFellow], VITRECTOMY, TWO_YEARS, {date: '2025-10-08', today: '2025-10-08'});
  }

  test('is in month 4', () => {
    expect(compareWith().monthNumber).toBe(4);
  });

  test('counts an earlier fellow’s cases through their own day 100', () => {
    expect(compareWith().curves[0].count).toBe(12);
  });

  test('does not count an earlier fellow’s leave as training', () => {
    expect(compareWith({leaves: [{start: '2023-08-01', end: '2023-08-10'}]}).curves[0].count).toBe(17);
  });

  test('omits a fellow who left before that day', () => {
    expect(compareWith({lastDate: '2023-10-07'}).curves).toEqual([]);
  });
});
