import {TODAY} from '../../../testing/fixtures';
import {formatPeriod, getSemiannualRange} from './reportPeriod';

test('an open end is printed as today’s date', () => {
  expect(formatPeriod({from: '2026-07-01', to: null}, TODAY)).toBe('Jul 1, 2026 – Jan 14, 2027');
});

test('the semiannual range of a graduate is the final six months of the fellowship', () => {
  expect(getSemiannualRange({lastDate: '2026-06-30'}, TODAY)).toEqual({from: '2026-01-01', to: '2026-06-30'});
});
