import {screen} from '@testing-library/react-native';
import {ADMIN_ACCOUNT} from '../../../testing/adminFixtures';
import {buildAccount} from '../../../testing/fixtures';
import {openTab, pressButton, renderApp} from '../../../testing/renderApp';

const NOTICE = 'Your account will be erased on Jan 21, 2027.';
const OVERVIEW = {exportRequest: null, deletionRequest: null, dataCopy: null, isOnlyAdmin: false};

function renderHome(account, erasureAt = '2027-01-21T12:00:00') {
  const routes = {'GET /privacy': () => OVERVIEW};
  return renderApp({account: {...account, erasureAt}, routes, services: {clientType: 'web'}});
}

test.each([
  ['a fellow', buildAccount('fellow')],
  ['an attending', buildAccount('attending')],
  ['a coordinator', buildAccount('coordinator')],
  ['a director', buildAccount('director')],
  ['an admin', ADMIN_ACCOUNT],
  ['a user without a program', {...ADMIN_ACCOUNT, permissions: []}],
])('the home screen of %s shows a pending deletion', async (_name, account) => {
  await renderHome(account);
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test('the home screen has no notice without a pending deletion', async () => {
  await renderHome(buildAccount(), null);
  expect(screen.queryByText(/will be erased/)).toBeNull();
});

test('another tab has no notice', async () => {
  await renderHome(buildAccount());
  await openTab('Activity');
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('Review opens Privacy and data', async () => {
  await renderHome(buildAccount());
  await pressButton('Review');
  expect(screen.getByRole('heading', {name: 'Privacy and data'})).toBeOnTheScreen();
});
