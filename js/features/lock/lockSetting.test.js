import {screen} from '@testing-library/react-native';
import {createFakeBiometrics} from '../../../dev/standIns/fakeBiometrics';
import {FAKE_PASSWORD} from '../../../dev/standIns/fakeServer';
import {leaveAndReturn, setAppState} from '../../../testing/appState';
import {buildAccount} from '../../../testing/fixtures';
import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressRole,
  renderApp,
  runAndFlush,
} from '../../../testing/renderApp';

const OFFER_TITLE = 'Unlock with Face ID?';
const SWITCH_NAME = 'Lock with Face ID';

async function renderWithSensor(options) {
  const biometrics = createFakeBiometrics();
  return {...(await renderApp({path: 'more', services: {biometrics}, ...options})), biometrics};
}

/** Restarts with a prompt that is cancelled, so that an enabled lock stays on the screen. */
async function restartApp({services, biometrics}) {
  biometrics.outcome = 'cancelled';
  screen.unmount();
  await launchApp(services, 'more');
}

async function signIn() {
  await fillField('Email', 'maya@example.org');
  await fillField('Password', FAKE_PASSWORD);
  await pressButton('Sign in');
}

test('the lock is offered after sign-in', async () => {
  await renderWithSensor({isSignedIn: false});
  await signIn();
  expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
});

test('a device without biometrics has neither the offer nor the switch', async () => {
  await renderApp({path: 'more'});
  expect(screen.queryByText(/ock with/)).toBeNull();
});

test('a declined offer does not return after a restart', async () => {
  const app = await renderWithSensor();
  await pressButton('Not now');
  await restartApp(app);
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test.each(['cancelled', 'failed'])('a prompt that %s does not enable the lock', async (outcome) => {
  const {biometrics} = await renderWithSensor();
  await pressButton('Not now');
  biometrics.outcome = outcome;
  await pressRole('switch', SWITCH_NAME);
  expect(screen.getByRole('switch', {name: SWITCH_NAME})).not.toBeChecked();
});

test('the switch enables the lock offline', async () => {
  const app = await renderWithSensor();
  await pressButton('Not now');
  await runAndFlush(() => app.services.connectivity.setOnline(false));
  await pressRole('switch', SWITCH_NAME);
  await restartApp(app);
  expect(screen.getByText('Plana is locked')).toBeOnTheScreen();
});

test('the switch disables the lock', async () => {
  const app = await renderWithSensor();
  await pressButton('Use Face ID');
  await pressRole('switch', SWITCH_NAME);
  await restartApp(app);
  expect(screen.getByRole('heading', {name: 'More'})).toBeOnTheScreen();
});

test('the switch stays after the biometric enrollment is removed', async () => {
  const {biometrics} = await renderWithSensor();
  await pressButton('Use Face ID');
  biometrics.method = null;
  await leaveAndReturn(1000);
  expect(screen.getByRole('switch', {name: 'Lock with biometrics'})).toBeChecked();
});

test('a lock that was enabled on another device does not cover this one', async () => {
  await renderWithSensor({account: buildAccount('fellow', {user: {biometricEnabled: true}})});
  await pressButton('Not now');
  await setAppState('inactive');
  expect(screen.getByRole('heading', {name: 'More'})).toBeOnTheScreen();
});

test('signing in again keeps the lock enabled and does not ask to unlock', async () => {
  const {server, biometrics} = await renderWithSensor();
  await pressButton('Use Face ID');
  biometrics.outcome = 'cancelled';
  server.expireTokens('access');
  server.expireTokens('refresh');
  await leaveAndReturn(1000);
  await signIn();
  await openTab('More');
  expect(await screen.findByRole('switch', {name: SWITCH_NAME})).toBeChecked();
});
