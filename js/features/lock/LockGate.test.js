import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, AppState, BackHandler, Linking} from 'react-native';
import {createFakeBiometrics} from '../../../dev/standIns/fakeBiometrics';
import {buildErrorResponse, FAKE_PASSWORD} from '../../../dev/standIns/fakeServer';
import {advanceTime, leaveAndReturn, setAppState} from '../../../testing/appState';
import {buildCase} from '../../../testing/fixtures';
import {buildNotification, renderWithNotifications} from '../../../testing/notifications';
import {fillField, launchApp, pressButton, runAndFlush} from '../../../testing/renderApp';
import {LOCK_TIMEOUT_MS} from '../../domain/account/lockTimeout';

const DIAGNOSIS = /Giant tear/;
const CASE_PATH = 'cases/private-case';

const checkPassword = ({body}) =>
  body.password === FAKE_PASSWORD ? undefined : buildErrorResponse(422, {field: 'password', message: 'Wrong password'});

/** Renders an unlocked app whose user has accepted the lock. Later prompts are cancelled. */
async function renderWithLock(options) {
  const biometrics = createFakeBiometrics();
  const app = await renderWithNotifications({
    path: CASE_PATH,
    records: {cases: [buildCase({id: 'private-case', diagnosis: 'Giant tear'})]},
    routes: {'POST /lock/password-check': checkPassword},
    services: {biometrics},
    ...options,
  });
  await pressButton('Use Face ID');
  Object.assign(biometrics, {outcome: 'cancelled', promptCount: 0});
  return {...app, biometrics};
}

async function restartApp({services}, path = CASE_PATH) {
  screen.unmount();
  await launchApp(services, path);
}

async function renderLockedApp(path, options) {
  const app = await renderWithLock(options);
  await restartApp(app, path);
  return app;
}

async function unlockWithBiometrics({biometrics}) {
  biometrics.outcome = 'succeeded';
  await pressButton('Use Face ID');
}

async function submitPassword(password) {
  await fillField('Password', password);
  await pressButton('Unlock');
}

// Queries skip every element that is hidden from screen readers.
function expectLocked() {
  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual(['Plana is locked']);
  expect(screen.queryByText(DIAGNOSIS)).toBeNull();
}

const expectCaseVisible = () => expect(screen.getByText(DIAGNOSIS)).toBeOnTheScreen();

describe('locking', () => {
  test('a cold start locks', async () => {
    await renderLockedApp('more');
    expectLocked();
  });

  test('a return after the timeout locks', async () => {
    await renderWithLock();
    await leaveAndReturn(LOCK_TIMEOUT_MS);
    expectLocked();
  });

  test('a return before the timeout does not lock', async () => {
    await renderWithLock();
    await leaveAndReturn(LOCK_TIMEOUT_MS - 1000);
    expectCaseVisible();
  });

  test('setting the clock back does not avoid the lock', async () => {
    await renderWithLock();
    await setAppState('background');
    await advanceTime(2 * LOCK_TIMEOUT_MS);
    jest.setSystemTime(Date.now() - 2 * LOCK_TIMEOUT_MS + 1000);
    await setAppState('active');
    expectLocked();
  });

  test('the app switcher shows no content', async () => {
    await renderWithLock();
    await setAppState('inactive');
    expect(screen.queryByText(DIAGNOSIS)).toBeNull();
    expect(screen.getByRole('img', {name: 'Plana'})).toBeOnTheScreen();
  });

  test('the app switcher shows no toast', async () => {
    await renderWithLock();
    await setAppState('inactive');
    expect(screen.getByText('Plana now unlocks with Face ID.', {includeHiddenElements: true})).not.toBeVisible();
  });

  test('the lock hides an open sheet and keeps its typed text', async () => {
    const app = await renderWithLock({path: 'log'});
    await pressButton(/^Attending:/);
    await fillField('Attending name', 'Dr. Lindq');
    await leaveAndReturn(LOCK_TIMEOUT_MS);
    expectLocked();
    await unlockWithBiometrics(app);
    expect(screen.getByLabelText('Attending name')).toHaveDisplayValue('Dr. Lindq');
  });

  test('a toast is not announced through the lock', async () => {
    const options = {device: {permission: 'denied'}, stored: {enabledTypes: ['program_update']}};
    const {store} = await renderLockedApp('more', options);
    store.undelivered.push(buildNotification());
    await leaveAndReturn(1000);
    expect(screen.getByText('Requirements changed', {includeHiddenElements: true})).not.toBeVisible();
    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.flat()).not.toContain(
      'Requirements changed',
    );
  });

  test('the Back button leaves the app', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await renderWithLock();
    await leaveAndReturn(LOCK_TIMEOUT_MS);
    await runAndFlush(addBackListener.mock.lastCall[1]);
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('the Back button does not leave the hidden screen', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await renderWithLock();
    await leaveAndReturn(LOCK_TIMEOUT_MS);
    await runAndFlush(() => addBackListener.mock.calls.findLast(([, handleBack]) => handleBack()));
    await unlockWithBiometrics(app);
    expectCaseVisible();
  });
});

describe('links and notifications', () => {
  test('a deep link that starts the app opens only after the unlock', async () => {
    const app = await renderLockedApp(CASE_PATH);
    expectLocked();
    await unlockWithBiometrics(app);
    expectCaseVisible();
  });

  test('a deep link to a locked app opens only after the unlock', async () => {
    const app = await renderLockedApp('more');
    const [, handleUrl] = Linking.addEventListener.mock.lastCall;
    await runAndFlush(() => handleUrl({url: `plana://app/${CASE_PATH}`}));
    expectLocked();
    await unlockWithBiometrics(app);
    expectCaseVisible();
  });

  test('a pressed notification opens only after the unlock', async () => {
    const app = await renderLockedApp('more');
    await runAndFlush(() => app.notifier.pressMessage({screenPath: CASE_PATH}));
    expectLocked();
    await unlockWithBiometrics(app);
    expectCaseVisible();
  });
});

describe('the prompt', () => {
  test('unlocks a cold start offline', async () => {
    const app = await renderWithLock();
    app.biometrics.outcome = 'succeeded';
    await runAndFlush(() => app.services.connectivity.setOnline(false));
    await restartApp(app);
    expectCaseVisible();
  });

  test('waits until the app is active', async () => {
    const app = await renderWithLock();
    AppState.currentState = 'background';
    await restartApp(app);
    expect(app.biometrics.promptCount).toBe(0);
    await setAppState('active');
    expect(app.biometrics.promptCount).toBe(1);
  });

  test('does not reopen when cancelling it reactivates the app', async () => {
    const {biometrics} = await renderLockedApp();
    await setAppState('inactive');
    await setAppState('active');
    expect(biometrics.promptCount).toBe(1);
  });

  test('does not count toward the timeout, however long it is open', async () => {
    const app = await renderWithLock();
    app.biometrics.outcome = new Promise((resolve) => setTimeout(resolve, 2 * LOCK_TIMEOUT_MS, 'succeeded'));
    await restartApp(app);
    await setAppState('inactive');
    await advanceTime(2 * LOCK_TIMEOUT_MS);
    await setAppState('active');
    expect(app.biometrics.promptCount).toBe(1);
    expectCaseVisible();
  });
});

describe('the password fallback', () => {
  test.each(['cancelled', 'failed'])('unlocks after a prompt that %s, and keeps the form', async (outcome) => {
    const {biometrics} = await renderWithLock({path: 'log'});
    biometrics.outcome = outcome;
    await fillField('Diagnosis', 'Macular hole');
    await leaveAndReturn(LOCK_TIMEOUT_MS);
    await submitPassword(FAKE_PASSWORD);
    expect(screen.getByLabelText('Diagnosis')).toHaveDisplayValue('Macular hole');
  });

  test('stays locked after a wrong password', async () => {
    await renderLockedApp();
    await submitPassword('incorrect');
    expect(screen.getByText('Wrong password')).toBeOnTheScreen();
    expectLocked();
  });

  test('says offline that it needs a connection', async () => {
    const {services} = await renderLockedApp();
    await runAndFlush(() => services.connectivity.setOnline(false));
    await submitPassword(FAKE_PASSWORD);
    expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
    expectLocked();
  });

  test('lets a user who forgot the password sign out', async () => {
    await renderLockedApp();
    await pressButton('Sign out');
    await runAndFlush(() => fireEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1)));
    expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
    expect(screen.queryByText(DIAGNOSIS, {includeHiddenElements: true})).toBeNull();
  });
});
