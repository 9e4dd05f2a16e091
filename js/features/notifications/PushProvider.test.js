import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../dev/standIns/fakeServer';
import {addScriptedPush, SCRIPT_DELAY_MS} from '../../../dev/standIns/scriptedPushService';
import {advanceTime, leaveAndReturn, setAppState} from '../../../testing/appState';
import {buildNotification, renderWithNotifications} from '../../../testing/notifications';
import {launchApp, pressButton, pressRole, runAndFlush} from '../../../testing/renderApp';
import {POLL_INTERVAL_MS} from '../../sync/syncScheduler';

const DELIVERIES_ROUTE = 'POST /devices/current/deliveries';

const listTitles = (notifier) => notifier.displayedMessages.map((message) => message.title);

/** Renders the app, and then makes one notification due for the next poll. */
async function renderWithDueMessage(permission = 'granted') {
  const stored = {enabledTypes: ['program_update'], notifications: [buildNotification()]};
  const app = await renderWithNotifications({path: 'more', device: {permission}, stored});
  app.store.undelivered.push(buildNotification());
  return app;
}

test('a user who enabled nothing fetches no notifications', async () => {
  const {server} = await renderWithNotifications();
  await advanceTime(POLL_INTERVAL_MS);
  expect(server.listRequests(DELIVERIES_ROUTE)).toEqual([]);
});

test('a fetched notification is displayed once', async () => {
  const {notifier} = await renderWithDueMessage();
  await advanceTime(3 * POLL_INTERVAL_MS);
  expect(listTitles(notifier)).toEqual(['Requirements changed']);
});

test('nothing is fetched in the background', async () => {
  const {notifier} = await renderWithDueMessage();
  await setAppState('background');
  await advanceTime(POLL_INTERVAL_MS);
  expect(listTitles(notifier)).toEqual([]);
});

test('returning to the app fetches at once', async () => {
  const {notifier} = await renderWithDueMessage();
  await leaveAndReturn(1000);
  expect(listTitles(notifier)).toEqual(['Requirements changed']);
});

test('four notifications at once are displayed as one', async () => {
  const {notifier, store} = await renderWithDueMessage();
  store.undelivered.push(...['second', 'third', 'fourth'].map((id) => buildNotification({id})));
  await advanceTime(POLL_INTERVAL_MS);
  expect(listTitles(notifier)).toEqual(['4 new notifications']);
});

test('a fetched notification updates the unread count', async () => {
  const {store} = await renderWithDueMessage();
  store.notifications.push(buildNotification({id: 'second'}));
  await advanceTime(POLL_INTERVAL_MS);
  expect(await screen.findByRole('button', {name: 'Notifications, 2 new'})).toBeOnTheScreen();
});

test('a device that the server does not know registers again', async () => {
  const {server} = await renderWithDueMessage();
  server.setRoute(DELIVERIES_ROUTE, () => buildErrorResponse(404));
  await advanceTime(POLL_INTERVAL_MS);
  expect(server.listRequests('POST /devices')).toHaveLength(2);
});

test('without permission, a toast opens the screen', async () => {
  await renderWithDueMessage('denied');
  await advanceTime(POLL_INTERVAL_MS);
  await pressButton('Open');
  expect(screen.getByRole('heading', {name: 'Sync'})).toBeOnTheScreen();
});

test('pressing a displayed notification opens its screen and marks it as read', async () => {
  const {notifier, server} = await renderWithDueMessage();
  await advanceTime(POLL_INTERVAL_MS);
  await runAndFlush(() => notifier.pressMessage(notifier.displayedMessages[0]));
  expect(screen.getByRole('heading', {name: 'Sync'})).toBeOnTheScreen();
  expect(server.listRequests('POST /notifications/notification-1/read')).toHaveLength(1);
});

test.each([
  ['log', 'Log case'],
  ['cases', 'Cases'],
])('a press that starts the app at "%s" opens %s', async (screenPath, title) => {
  await renderWithNotifications({device: {launchMessage: {screenPath}}});
  expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
});

test('the scripted service of the dev entry points fires a message of the enabled type', async () => {
  const {notifier, services} = await renderWithNotifications();
  screen.unmount();
  await launchApp(addScriptedPush(services), 'notifications/settings');
  await pressRole('switch', /^Feedback answers/);
  await advanceTime(SCRIPT_DELAY_MS);
  expect(listTitles(notifier)).toEqual(['Ada Okafor sent you feedback']);
});
