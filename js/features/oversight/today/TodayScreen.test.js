import {screen} from '@testing-library/react-native';
import {buildAccount, FELLOWSHIP} from '../../../../testing/fixtures';
import {buildFellowLog, buildProgramCase, buildStaffRoutes} from '../../../../testing/oversightFixtures';
import {pressButton, renderApp} from '../../../../testing/renderApp';

const onTrackLog = buildFellowLog('Maya Raman');
const behindLog = buildFellowLog('Maya Raman', {procedures: {PPV: [30], 'Scleral buckle': [4, 9]}});

function renderToday(logs, {role = 'director', ...overview} = {}) {
  return renderApp({path: 'today', account: buildAccount(role), routes: buildStaffRoutes(logs, overview)});
}

test('a fellow behind pace is shown with the requirement, both roles’ counts and the gap', async () => {
  await renderToday([behindLog]);
  expect(screen.getByRole('button', {name: /Maya Raman/})).toHaveTextContent(
    /Scleral buckle 4 of 20 primary · 9 assisting\s*2 behind/,
  );
});

test('an assisting count of 0 is omitted', async () => {
  await renderToday([buildFellowLog('Maya Raman', {procedures: {PPV: [30], 'Scleral buckle': [4]}})]);
  expect(screen.getByRole('button', {name: /Maya Raman/})).toHaveTextContent(/4 of 20 primary\s*2 behind/);
});

test('the pace notice is omitted until a fellow has started', async () => {
  const fellow = {fellowship: {...FELLOWSHIP, start: '2027-07-01'}};
  await renderToday([buildFellowLog('Maya Raman', {fellow, procedures: {}, surgeryDates: []})]);
  expect(screen.getByText('No one has started yet')).toBeOnTheScreen();
  expect(screen.queryByText('Pace uses the primary count')).toBeNull();
});

test('a fellow behind pace opens at their Stats', async () => {
  await renderToday([behindLog]);
  await pressButton(/Maya Raman/);
  expect(screen.getByText('Largest gaps')).toBeOnTheScreen();
});

test('the days without logging are counted to the program’s date, not the device’s', async () => {
  jest.setSystemTime(new Date('2027-01-15T12:00:00'));
  await renderToday([buildFellowLog('Hana Cho', {surgeryDates: ['2026-12-28']})]);
  expect(screen.getByText('17 days')).toBeOnTheScreen();
});

test('Today reports that no fellow is behind pace or has stopped logging', async () => {
  await renderToday([onTrackLog]);
  expect(screen.getByText('Everyone is on track')).toBeOnTheScreen();
});

test('a program without fellows shows the empty state', async () => {
  await renderToday([]);
  expect(screen.getByText('No current fellows')).toBeOnTheScreen();
});

test('the empty state opens Invitations', async () => {
  await renderToday([]);
  await pressButton('Send invitations');
  expect(screen.getByRole('heading', {name: 'Invitations'})).toBeOnTheScreen();
});

test('a latest case opens with all its fields', async () => {
  await renderToday([onTrackLog], {latestCases: [buildProgramCase()]});
  await pressButton(/Raman with Okafor · Today/);
  expect(screen.getByText('K-41')).toBeOnTheScreen();
});

test.each([
  [['JL'], 'Logged with “JL”'],
  [['Dr Okafer', 'JL'], 'Logged with “Dr Okafer” and “JL”'],
  [['Dr Okafer', 'JL', 'Lou'], 'Logged with “Dr Okafer” and 2 others'],
])('the unrouted names %j are described', async (unroutedNames, expected) => {
  await renderToday([onTrackLog], {tasks: {unroutedRequestCount: 3, unroutedNames}});
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  [/2 requests need an attending/, 'Attendings'],
  [/1 new attending to confirm/, 'Attendings'],
  [/1 person wants to join/, 'Join requests'],
  [/3 requests in your inbox/, 'Inbox'],
])('the shortcut %s opens %s', async (name, expectedTitle) => {
  const counts = {unroutedRequestCount: 2, facultyAdmissionCount: 1, joinRequestCount: 1, inboxCount: 3};
  await renderToday([onTrackLog], {tasks: {...counts, unroutedNames: ['JL']}});
  await pressButton(name);
  expect(screen.getByRole('heading', {name: expectedTitle})).toBeOnTheScreen();
});

test('a coordinator has no inbox shortcut', async () => {
  await renderToday([onTrackLog], {role: 'coordinator'});
  expect(screen.queryByText(/inbox/)).toBeNull();
});

test('nothing that Today shows is written to the device', async () => {
  const {services} = await renderToday([buildFellowLog('Hana Cho')], {latestCases: [buildProgramCase()]});
  const storedValues = await services.storage.listEntries('');
  expect(JSON.stringify(storedValues)).not.toMatch(/Hana Cho|K-41/);
});

test('a fellow who is less than one case behind is listed only under Minor gaps', async () => {
  await renderToday([buildFellowLog('Maya Raman', {procedures: {PPV: [27], 'Scleral buckle': [10]}})]);
  expect(screen.getByRole('heading', {name: /Behind pace|Minor gaps/})).toHaveTextContent('Minor gaps');
});
