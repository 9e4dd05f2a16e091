import {screen} from '@testing-library/react-native';
import {FAKE_PASSWORD} from '../../../dev/standIns/fakeServer';
import {fillField, pressButton, renderApp} from '../../../testing/renderApp';

async function submitPassword(password) {
  await fillField('Email', 'maya@example.org');
  await fillField('Password', password);
  await pressButton('Sign in');
}

test('a refused sign-in shows "Wrong email or password"', async () => {
  await renderApp({isSignedIn: false});
  await submitPassword('incorrect');
  expect(screen.getByRole('alert')).toHaveTextContent('Wrong email or password');
});

/** Returns the function that makes the server reachable again. */
async function submitWhileUnreachable() {
  const {server} = await renderApp({isSignedIn: false});
  const restoreRoute = server.setRoute('POST /auth/login', () => Promise.reject(new TypeError('Network failure')));
  await submitPassword(FAKE_PASSWORD);
  return restoreRoute;
}

test('a sign-in reports an unreachable server', async () => {
  await submitWhileUnreachable();
  expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach the server/);
});

test('Retry signs in after the server was unreachable', async () => {
  const restoreRoute = await submitWhileUnreachable();
  restoreRoute();
  await pressButton('Retry');
  expect(await screen.findByRole('tab', {name: 'Cases'})).toBeOnTheScreen();
});
