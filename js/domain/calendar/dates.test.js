import {addDays, countDaysBetween, isCalendarDate} from './dates';

test.each(['2027-01-14', '2028-02-29'])('%s is a calendar date', (text) => {
  expect(isCalendarDate(text)).toBe(true);
});

test.each([
  '2027-02-29',
  '2027-13-01',
  '2027-1-14',
  '2027-01',
  '2027-01-14T00:00:00Z',
  '+012027-01-14',
  '',
  null,
  undefined,
])('%p is not a calendar date', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});

describe.each([
  ['the end of a year', '2026-12-31', 1, '2027-01-01'],
  ['a leap day, backward', '2028-03-01', -2, '2028-02-28'],
  ['the start of daylight saving', '2027-03-13', 2, '2027-03-15'],
])('across %s', (_boundary, firstDate, dayCount, lastDate) => {
  test('addDays returns the last date', () => {
    expect(addDays(firstDate, dayCount)).toBe(lastDate);
  });

  test('countDaysBetween returns the day count', () => {
    expect(countDaysBetween(firstDate, lastDate)).toBe(dayCount);
  });
});
