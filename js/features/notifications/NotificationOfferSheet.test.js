import {screen} from '@testing-library/react-native';
import {createFakeBiometrics} from '../../../dev/standIns/fakeBiometrics';
import {buildAccount} from '../../../testing/fixtures';
import {renderWithNotifications} from '../../../testing/notifications';
import {launchApp, pressButton, pressRole, runAndFlush} from '../../../testing/renderApp';

const TITLE = 'Stay in the loop';

function renderOffer(role, options) {
  const account = buildAccount(role, {program: {notificationDefaults: ['feedback_request', 'feedback_answer']}});
  return renderWithNotifications({account, path: 'more', stored: {isOfferDue: true}, ...options});
}

test('accepting enables the defaults that apply to the role', async () => {
  const {store} = await renderOffer('fellow');
  await pressButton('Turn on');
  expect(store.enabledTypes).toEqual(['feedback_answer']);
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('the user can change the suggestion before accepting', async () => {
  const {store} = await renderOffer('fellow');
  await pressRole('switch', /^Feedback answers/);
  await pressRole('switch', /^Logging reminders/);
  await pressButton('Turn on');
  expect(store.enabledTypes).toEqual(['reminder']);
});

test('faculty are told that they can answer by email', async () => {
  await renderOffer('attending');
  expect(screen.getByText('They arrive by email, and you can answer them without the app')).toBeOnTheScreen();
});

test('"Not now" is disabled while the accepted types are being saved', async () => {
  const {server} = await renderOffer('fellow');
  server.setRoute('POST /notification-offer/answer', () => new Promise(() => {}));
  await pressButton('Turn on');
  expect(screen.getByRole('button', {name: 'Not now'})).toBeDisabled();
});

test('declining enables nothing', async () => {
  const {server} = await renderOffer('fellow');
  await pressButton('Not now');
  expect(server.listRequests('POST /notification-offer/answer')[0].body).toEqual({acceptedTypes: []});
});

test('a declined offer does not return after a restart', async () => {
  const {services} = await renderOffer('fellow');
  await pressButton('Not now');
  screen.unmount();
  await launchApp(services);
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('a declined offer returns after a change of role', async () => {
  const {serverUser, services, store} = await renderOffer('fellow');
  await pressButton('Not now');
  serverUser.account = {...serverUser.account, membership: {...serverUser.account.membership, role: 'attending'}};
  store.isOfferDue = true;
  await runAndFlush(() => services.connectivity.setOnline(false));
  await runAndFlush(() => services.connectivity.setOnline(true));
  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('the offer can be closed offline', async () => {
  const {services} = await renderOffer('fellow');
  await runAndFlush(() => services.connectivity.setOnline(false));
  await pressButton('Not now');
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('accepting offline shows the error in the sheet', async () => {
  const {services} = await renderOffer('fellow');
  await runAndFlush(() => services.connectivity.setOnline(false));
  await pressButton('Turn on');
  expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
});

test('the offer waits until the offer of the lock is answered', async () => {
  await renderOffer('fellow', {services: {biometrics: createFakeBiometrics()}});
  expect(screen.queryByText(TITLE, {includeHiddenElements: true})).toBeNull();
  await pressButton('Not now');
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});
