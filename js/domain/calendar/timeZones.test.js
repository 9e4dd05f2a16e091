import {formatTimeZone, formatUtcOffset} from './timeZones';

test.each([
  ['America/Los_Angeles', 'Pacific Time (Los Angeles)'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['UTC', 'UTC'],
])('the time zone %s is formatted as "%s"', (name, expected) => {
  expect(formatTimeZone(name)).toBe(expected);
});

test.each([
  [-360, 'UTC−6'],
  [-210, 'UTC−3:30'],
  [0, 'UTC+0'],
  [345, 'UTC+5:45'],
])('an offset of %i minutes is formatted as "%s"', (offsetMinutes, expected) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expected);
});
