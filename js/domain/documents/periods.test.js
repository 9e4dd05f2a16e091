import {FELLOWSHIP, TODAY} from '../../../testing/fixtures';
import {ALL_DATES} from '../calendar/dateRanges';
import {isEndingOrEnded, listPeriodPresets, resolvePeriod} from './periods';

const NO_RECORDS = {cases: [], activities: []};

test.each([
  ['2027-06-30', ['Whole fellowship']],
  ['2027-07-01', ['Whole fellowship', 'Year 1', 'Year 2', 'Last 12 months']],
  ['2031-01-01', ['Whole fellowship', 'Year 1', 'Year 2']],
])('on %s the presets are %j', (today, expected) => {
  expect(listPeriodPresets(FELLOWSHIP, today).map(({label}) => label)).toEqual(expected);
});

test('training years are adjacent', () => {
  expect(listPeriodPresets(FELLOWSHIP, '2031-01-01').map(({range}) => range)).toEqual([
    ALL_DATES,
    {from: '2026-07-01', to: '2027-06-30'},
    {from: '2027-07-01', to: '2028-06-30'},
  ]);
});

test.each([
  ['ends today during the fellowship', ALL_DATES, TODAY, '2026-07-01', TODAY],
  ['ends with the fellowship afterwards', ALL_DATES, '2031-01-01', '2026-07-01', '2028-06-30'],
  ['is limited to the training so far', {from: '2020-01-01', to: '2027-06-30'}, TODAY, '2026-07-01', TODAY],
  ['keeps a range within the fellowship', {from: '2026-08-01', to: '2026-08-31'}, TODAY, '2026-08-01', '2026-08-31'],
  ['keeps a range before the fellowship', {from: '2020-01-01', to: '2020-12-31'}, TODAY, '2020-01-01', '2020-12-31'],
])('a period %s', (_description, range, today, startDate, endDate) => {
  expect(resolvePeriod(range, FELLOWSHIP, today, NO_RECORDS)).toEqual({startDate, endDate});
});

test('a period reaches a case that precedes a moved start', () => {
  const records = {cases: [{surgeryDate: '2026-06-15'}], activities: []};
  expect(resolvePeriod(ALL_DATES, FELLOWSHIP, TODAY, records).startDate).toBe('2026-06-15');
});

test.each([
  ['2028-05-30', false],
  ['2028-05-31', true],
  ['2031-01-01', true],
])('on %s, whether the fellowship is ending or ended is %s', (today, expected) => {
  expect(isEndingOrEnded(FELLOWSHIP, today)).toBe(expected);
});
