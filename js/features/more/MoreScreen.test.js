import {screen} from '@testing-library/react-native';
import {ADMIN_ACCOUNT} from '../../../testing/adminFixtures';
import {buildAccount, buildCase} from '../../../testing/fixtures';
import {setUpWideLayout} from '../../../testing/layout';
import {chooseOption, fillField, launchApp, pressButton, renderApp, runAndFlush} from '../../../testing/renderApp';

const ROLE_ROW_TITLES = [
  'Inbox',
  'Supervised cases',
  'Feedback review',
  'Reports',
  'Program',
  'Your fellowship log',
  'Your fellowship stats',
  'Case feedback',
  'Sync',
  'Break room',
];
const FORMER_FELLOW = buildAccount('fellow', {membership: {status: 'removed'}, permissions: ['sync_own_log']});
const PENDING_MEMBER = buildAccount('attending', {membership: {status: 'pending'}, permissions: []});

async function openSignOutSheet(services) {
  screen.unmount();
  await launchApp(services, 'more');
  await pressButton('Sign out');
}

test.each([
  ['a fellow', buildAccount('fellow'), ['Case feedback', 'Sync', 'Break room']],
  ['an attending', buildAccount('attending'), ['Break room']],
  ['a coordinator', buildAccount('coordinator'), ['Reports', 'Program', 'Break room']],
  [
    'a director',
    buildAccount('director'),
    ['Inbox', 'Supervised cases', 'Feedback review', 'Reports', 'Program', 'Break room'],
  ],
  ['a former fellow', FORMER_FELLOW, ['Your fellowship log', 'Your fellowship stats', 'Case feedback', 'Sync']],
  ['a pending member', PENDING_MEMBER, []],
])('%s sees only the rows of their permissions', async (_description, account, expected) => {
  await renderApp({account, path: 'more'});
  expect(ROLE_ROW_TITLES.filter((name) => screen.queryByRole('button', {name}))).toEqual(expected);
});

describe('in the wide layout', () => {
  setUpWideLayout();

  test.each(['Reports', 'Program'])('%s is not repeated from the side menu', async (name) => {
    await renderApp({account: buildAccount('director'), path: 'more'});
    expect(screen.getAllByRole('button', {name})).toHaveLength(1);
  });
});

test('the phone app sends an admin to the website', async () => {
  await renderApp({account: ADMIN_ACCOUNT});
  expect(screen.getByText(/^Sign in on the Plana website/)).toBeOnTheScreen();
});

test('a former fellow opens their own log', async () => {
  await renderApp({account: FORMER_FELLOW, path: 'more', records: {cases: [buildCase()]}});
  await pressButton('Your fellowship log');
  expect(await screen.findByText(/Mac-off RRD/)).toBeOnTheScreen();
});

test('only a row with unread posts has a badge', async () => {
  await renderApp({path: 'more', routes: {'GET /announcements/unread': () => ({announcement: 0, whatsNew: 2})}});
  expect(await screen.findByRole('button', {name: 'What’s New, 2 new'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Announcements'})).toHaveAccessibleName('Announcements');
});

test('the disclaimer is shown', async () => {
  await renderApp({path: 'more'});
  expect(
    screen.getByText(/not a medical device.*not for clinical decisions.*not affiliated with ASRS or AUPO/),
  ).toBeOnTheScreen();
});

test('the version is shown', async () => {
  await renderApp({path: 'more'});
  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

test('sign-out warns about a case that has not synced', async () => {
  const {services} = await renderApp({path: 'log', records: {cases: [buildCase()]}});
  await runAndFlush(() => services.connectivity.setOnline(false));
  await chooseOption('PPV for RD');
  await fillField('Diagnosis', 'Mac-on RRD');
  await pressButton('Save');
  await openSignOutSheet(services);
  expect(screen.getByText(/^Not synced yet: 1 case\./)).toBeOnTheScreen();
});

test('sign-out warns about a draft', async () => {
  const {services} = await renderApp({path: 'log'});
  await fillField('Diagnosis', 'Mac-on RRD');
  await openSignOutSheet(services);
  expect(screen.getByText('1 draft will stay on this device until you sign in again.')).toBeOnTheScreen();
});

test('sign-out has no warning when everything is synced', async () => {
  await renderApp({path: 'more', records: {cases: [buildCase()]}});
  await pressButton('Sign out');
  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  expect(screen.queryByRole('status')).toBeNull();
});
