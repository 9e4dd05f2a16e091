import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../dev/standIns/fakeServer';
import {buildAccount} from '../../../testing/fixtures';
import {renderWithNotifications} from '../../../testing/notifications';
import {pressButton, pressRole, runAndFlush} from '../../../testing/renderApp';

const renderSettings = (options) => renderWithNotifications({path: 'notifications/settings', ...options});
const respondUnavailable = () => buildErrorResponse(503, {message: 'Plana is unavailable.'});

test('every type is off for a new user', async () => {
  await renderSettings();
  expect(screen.getAllByRole('switch', {checked: false})).toHaveLength(4);
  expect(screen.queryByRole('switch', {checked: true})).toBeNull();
});

test('a user who enabled nothing is not asked for permission', async () => {
  const {notifier} = await renderSettings();
  expect(notifier.promptCount).toBe(0);
});

test('a switch enables only its own type', async () => {
  const {store} = await renderSettings();
  await pressRole('switch', /^Feedback answers/);
  expect(store.enabledTypes).toEqual(['feedback_answer']);
  expect(screen.getByRole('switch', {name: /^Feedback answers/})).toBeChecked();
});

test('the first enabled type asks for permission and registers the device', async () => {
  const {notifier, server} = await renderSettings();
  await pressRole('switch', /^Feedback answers/);
  await pressRole('switch', /^Program updates/);
  expect(notifier.promptCount).toBe(1);
  expect(server.listRequests('POST /devices')).toHaveLength(1);
});

test('a switch returns to off when the server fails', async () => {
  await renderSettings({routes: {'PUT /notification-preferences/reminder': respondUnavailable}});
  await pressRole('switch', /^Logging reminders/);
  expect(screen.getByRole('switch', {name: /^Logging reminders/})).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent('Plana is unavailable.');
});

test('offline, the switches keep their values and are disabled', async () => {
  const {services} = await renderSettings({stored: {enabledTypes: ['reminder']}});
  await runAndFlush(() => services.connectivity.setOnline(false));
  expect(screen.getByRole('switch', {name: /^Logging reminders/, checked: true})).toBeDisabled();
});

test('Retry loads the preferences after a failure', async () => {
  const route = 'GET /notification-preferences';
  const {server, store} = await renderSettings({routes: {[route]: respondUnavailable}});
  server.setRoute(route, store.routes[route]);
  await pressButton('Retry');
  expect(screen.getByRole('switch', {name: /^Logging reminders/})).toBeOnTheScreen();
});

test('a type from an earlier role can still be turned off', async () => {
  const {store} = await renderSettings({
    account: buildAccount('attending'),
    stored: {enabledTypes: ['feedback_answer']},
  });
  await pressRole('switch', /^Feedback answers/);
  expect(store.enabledTypes).toEqual([]);
});
