import {buildCase} from '../../../testing/fixtures';
import {listRecentCases} from './recentCases';

const NOW = '2027-01-14T18:00:00.000Z';
const LATEST_SURGERIES = Array.from({length: 20}, () => buildCase());

test.each([
  ['a backdated case that was just logged', 0, {loggedAt: NOW}],
  ['an old case that was just imported', -1, {loggedAt: NOW, importBatchId: 'batch'}],
  ['an old case that was logged with the clock a year ahead', -1, {loggedAt: '2027-08-01T00:00:00.000Z'}],
])('%s has the index %i', (_name, expected, fields) => {
  const record = buildCase({surgeryDate: '2026-08-01', ...fields});
  expect(listRecentCases([...LATEST_SURGERIES, record], NOW).indexOf(record)).toBe(expected);
});
