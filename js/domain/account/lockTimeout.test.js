import {hasLockTimedOut} from './lockTimeout';

test.each([
  ['59 seconds inactive', false, 59_000, 59_000],
  ['60 seconds inactive', true, 60_000, 60_000],
  ['an hour in which the device slept', true, 3_600_000, 5000],
  ['a clock set to before the start', true, -3_600_000, 20_000],
  ['a clock set to just after the start', true, 5000, 40_000],
  ['a network time correction of one second', false, 9000, 10_000],
])('%s gives %s', (_description, expected, wallMs, monotonicMs) => {
  expect(hasLockTimedOut({wallMs: 0, monotonicMs: 0}, {wallMs, monotonicMs})).toBe(expected);
});
