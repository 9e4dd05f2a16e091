const {captureSheet, captureSubmitStates, captureWithText} = require('../support/captureFormStates');
const {captureQueryStates} = require('../support/captureQueryStates');
const {test} = require('../support/fixtures');
const {openWithPermission} = require('../support/notifications');

const SETTINGS_PATH = 'notifications/settings';

test('the notification list', async ({openApp}) => {
  const path = 'notifications';
  const page = await openWithPermission(openApp, {user: 'femi', path});
  await captureWithText(page, 'sent you feedback', 'notifications');
  await captureSubmitStates(page, {
    name: 'notifications',
    buttonName: 'Mark all as read',
    apiPath: '/notifications/read',
  });
  await captureQueryStates(page, 'notifications', '/notifications');

  const disabledPage = await openWithPermission(openApp, {user: 'grace', path});
  await captureWithText(disabledPage, 'Notifications are off', 'notifications-off');
  const emptyPage = await openWithPermission(openApp, {user: 'noor', path});
  await captureWithText(emptyPage, 'You’re all caught up', 'notifications-empty');
});

test('notification settings', async ({openApp}) => {
  const directorPage = await openWithPermission(openApp, {user: 'ada', path: SETTINGS_PATH});
  await captureWithText(directorPage, 'Good to know', 'notification-settings');
  await directorPage.route('**/notification-preferences/*', (route) => route.abort());
  await directorPage.getByRole('switch', {name: 'Program updates'}).click();
  await captureWithText(directorPage, 'Can’t reach the server', 'notification-settings-failed');

  const page = await openWithPermission(openApp, {user: 'noor', path: SETTINGS_PATH, permission: 'denied'});
  await captureWithText(page, 'Notifications are blocked', 'notification-settings-denied');
  await captureSheet(page, 'Settings', 'notification-settings-browser-steps');
  await page.context().setOffline(true);
  await captureWithText(page, 'Connect to change these', 'notification-settings-disabled');
});

test('notification settings in a browser without notifications', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: SETTINGS_PATH});
  await page.addInitScript(() => delete window.Notification);
  await page.reload();
  await captureWithText(page, 'This browser can’t show reminders', 'notification-settings-unsupported');
});

test('notification settings before their first download', async ({openApp}) => {
  const handlePreferences = (route) => route.abort();
  const page = await openWithPermission(openApp, {user: 'luis', path: SETTINGS_PATH, handlePreferences});
  await captureQueryStates(page, 'notification-settings', '/notification-preferences');
});

test('the notification offer', async ({openApp}) => {
  const handlePreferences = (route) => route.fulfill({json: {enabledTypes: [], isOfferDue: true, reminders: []}});
  const fellowPage = await openWithPermission(openApp, {user: 'noor', path: '', handlePreferences});
  await captureWithText(fellowPage, 'Stay in the loop', 'notification-offer-fellow');

  const page = await openWithPermission(openApp, {user: 'luis', path: '', handlePreferences});
  await captureWithText(page, 'Stay in the loop', 'notification-offer-attending');
  await captureSubmitStates(page, {name: 'notification-offer', buttonName: 'Turn on', apiPath: '/notification-offer'});
});
