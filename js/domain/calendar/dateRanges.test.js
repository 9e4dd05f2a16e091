import {listRangePresets, validateRange} from './dateRanges';

test.each([
  ['Last month', '2027-01-14', {from: '2026-12-01', to: '2026-12-31'}],
  ['This academic year', '2027-06-30', {from: '2026-07-01', to: null}],
  ['This academic year', '2027-07-01', {from: '2027-07-01', to: null}],
  ['Last academic year', '2027-01-14', {from: '2025-07-01', to: '2026-06-30'}],
])('"%s" on %s is %j', (label, today, expected) => {
  expect(listRangePresets(today).find((preset) => preset.label === label).range).toEqual(expected);
});

test('a reversed range has an error on its end', () => {
  expect(validateRange({from: '2027-01-02', to: '2027-01-01'}).to).toBe('The end date can’t be before the start date.');
});
