import {buildCase, FELLOWSHIP} from '../../../testing/fixtures';
import {buildFellowLog, PROGRESS_CONTEXT} from '../../../testing/oversightFixtures';
import {getProcedure} from '../../../testing/progress';
import {summarizeCases} from './logSummary';
import {
  buildRosterEntries,
  classifyFellowsBehindPace,
  describeStanding,
  listStoppedFellows,
  sortRosterEntries,
} from './roster';

const entries = buildRosterEntries({
  ...PROGRESS_CONTEXT,
  logs: [
    buildFellowLog('Femi', {procedures: {PPV: [60, 40], 'Scleral buckle': [4]}, surgeryDates: ['2026-12-31']}),
    buildFellowLog('Hana', {procedures: {'PPV + SB': [8]}, surgeryDates: ['2026-12-01'], timelyDates: ['2027-01-14']}),
    buildFellowLog('Maya', {procedures: {'PPV + SB': [30]}, surgeryDates: ['2027-01-12']}),
  ],
});

const listNames = (fellows) => fellows.map((fellow) => fellow.name);

test('fellows behind pace are listed by their largest gap', () => {
  expect(listNames(classifyFellowsBehindPace(entries).withSurgicalGaps)).toEqual(['Hana', 'Femi']);
});

test('fellows who stopped logging are listed by the days since their last case', () => {
  expect(listNames(listStoppedFellows(entries))).toEqual(['Hana', 'Femi']);
});

test.each([
  ['name', ['Maya', 'Hana', 'Femi']],
  ['cases', ['Femi', 'Maya', 'Hana']],
  ['progress', ['Maya', 'Femi', 'Hana']],
  ['paceGap', ['Hana', 'Femi', 'Maya']],
  ['dailyStreak', ['Hana', 'Femi', 'Maya']],
  ['weeklyStreak', ['Maya', 'Femi', 'Hana']],
])('the roster sorts by %s, descending', (key, expectedNames) => {
  expect(listNames(sortRosterEntries(entries, {key, isDescending: true}))).toEqual(expectedNames);
});

test.each([
  ['2026-06-30', 'Starts Jul 1, 2026'],
  ['2027-06-30', 'Year 1'],
  ['2027-07-01', 'Year 2'],
])('on %s, a current fellow’s standing is "%s"', (today, expected) => {
  expect(describeStanding({isCurrent: true, fellowship: FELLOWSHIP}, today)).toBe(expected);
});

test.each([
  ['2028-06-30', 'Class of 2028'],
  ['2027-03-03', 'Left Mar 3, 2027'],
])('with the last date %s, a former fellow’s standing is "%s"', (lastDate, expected) => {
  expect(describeStanding({isCurrent: false, fellowship: {...FELLOWSHIP, lastDate}}, '2029-01-01')).toBe(expected);
});

test.each([
  ['is two days old and imported', false, {surgeryDate: '2027-01-12', importBatchId: 'batch'}],
  ['is 81 days old and was entered yesterday', true, {surgeryDate: '2026-10-25', loggedLocalDate: '2027-01-13'}],
])('if the latest case %s, hasStoppedLogging is %s', (_description, expected, fields) => {
  const log = buildFellowLog('Hana', summarizeCases([buildCase(fields)], getProcedure, new Map()));
  expect(buildRosterEntries({...PROGRESS_CONTEXT, logs: [log]})[0].hasStoppedLogging).toBe(expected);
});
