import {screen} from '@testing-library/react-native';
import {buildAccount, buildCase, FELLOWSHIP, TODAY} from '../../../../testing/fixtures';
import {pressButton, renderApp} from '../../../../testing/renderApp';
import {buildSignedLog, buildSignedLogRoutes, buildSignOffRequest} from '../../../../testing/signedLogFixtures';

function renderDashboard({end = '2026-12-31', surgeryDate = '2026-10-05', user, ...lists} = {}) {
  return renderApp({
    account: buildAccount('fellow', {user, fellowship: {...FELLOWSHIP, end, lastDate: end}}),
    records: {cases: [buildCase({surgeryDate})]},
    routes: buildSignedLogRoutes('/signed-logs', lists),
  });
}

test('the Dashboard does not mention the signed log before the last month', async () => {
  await renderDashboard({end: '2027-02-14'});
  expect(screen.queryByText(/signed/i)).toBeNull();
});

test('in the last month the Dashboard leads to the signed log', async () => {
  await renderDashboard({end: '2027-02-13'});
  await pressButton(/^Get your log signed/);
  expect(screen.getByRole('button', {name: 'Ask for sign-off'})).toBeOnTheScreen();
});

test('a running streak stays in the last month', async () => {
  await renderDashboard({end: '2027-02-13', surgeryDate: TODAY});
  expect(screen.getByRole('button', {name: '1 day Daily streak'})).toBeOnTheScreen();
});

test('a graduate sees no zero streak', async () => {
  await renderDashboard();
  expect(screen.queryByText(/streak/)).toBeNull();
});

test.each([
  ['Your log is waiting for a signature', {requests: [buildSignOffRequest()]}],
  ['Your log wasn’t signed', {requests: [buildSignOffRequest({declineReason: 'Check your roles.'})]}],
  ['Your signed log', {signedLogs: [buildSignedLog()]}],
  ['Get your log signed', {signedLogs: [buildSignedLog({endDate: '2026-09-30'})]}],
])('a graduate’s card can read "%s"', async (expectedTitle, lists) => {
  await renderDashboard(lists);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test.each([
  ['maya@lakeside.example.edu', 1],
  ['maya@gmail.com', 0],
])('%s gets %i suggestions of a personal address', async (email, expectedCount) => {
  await renderDashboard({user: {email}});
  expect(screen.queryAllByText('Use a personal email address')).toHaveLength(expectedCount);
});
