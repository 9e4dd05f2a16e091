import {screen} from '@testing-library/react-native';
import {listRequestBodies, setSignInRoute} from '../../../testing/accountRoutes';
import {fillField, pressButton, renderApp} from '../../../testing/renderApp';

async function openReset() {
  const {server} = await renderApp({isSignedIn: false, routes: {'POST /auth/password-reset/code': () => undefined}});
  await fillField('Email', 'maya@example.org');
  await pressButton('Forgot password?');
  return server;
}

test('the code is sent to the address that was typed on Sign in', async () => {
  const server = await openReset();
  await pressButton('Send code');
  expect(listRequestBodies(server, 'POST /auth/password-reset/code')).toEqual([{email: 'maya@example.org'}]);
});

test('saving a new password signs in', async () => {
  setSignInRoute(await openReset(), 'POST /auth/password-reset');
  await pressButton('I already have a code');
  await fillField('Code', 'abcd 2345');
  await fillField('New password', 'a long password');
  await pressButton('Save password');
  expect(await screen.findByRole('tab', {name: 'Cases'})).toBeOnTheScreen();
});

test('"I already have a code" does not report a sent email', async () => {
  await openReset();
  await pressButton('I already have a code');
  expect(screen.getByText(/^Enter the code sent to maya@example\.org\./)).toBeOnTheScreen();
});
