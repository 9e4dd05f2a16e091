import {getFellowshipClasses} from './fellowshipClasses';

test.each([
  ['2027-06-30', {label: '2026–28', start: '2026-07-01', end: '2028-06-30'}],
  ['2027-07-01', {label: '2027–29', start: '2027-07-01', end: '2029-06-30'}],
])('the first-year class on %s is %j', (today, expected) => {
  expect(getFellowshipClasses(today).firstYear).toEqual(expected);
});
