const {getButton, getText, pressButton} = require('../support/actions');
const {captureScreen} = require('../support/captureScreen');
const {expect, getAccount, signIn, test} = require('../support/fixtures');

const FAILURE = {
  status: 503,
  json: {code: 'database_unavailable', message: 'Plana is unavailable. Try again shortly.'},
};
const isListRequest = (url) => url.pathname === '/notifications';

/** Signs in with the browser's notification permission set to `permission`. */
async function openWithPermission(openApp, {user, path, permission = 'granted', handlePreferences}) {
  const page = await openApp();
  await page.addInitScript((value) => Object.defineProperty(Notification, 'permission', {value}), permission);
  if (handlePreferences) {
    await page.route('**/notification-preferences', handlePreferences);
  }
  await page.goto(path);
  await signIn(page, getAccount(user));
  return page;
}

test('More', async ({openApp}) => {
  for (const [user, role] of Object.entries({maya: 'fellow', ada: 'director', admin: 'admin'})) {
    const page = await openWithPermission(openApp, {user, path: 'more'});
    await page.waitForLoadState('networkidle');
    await captureScreen(page, `more-${role}`);
  }
  const page = await openWithPermission(openApp, {user: 'luis', path: 'more', permission: 'denied'});
  await expect(getButton(page, 'Settings')).toBeVisible();
  await captureScreen(page, 'more-attending-denied');
  await page.getByText(/not affiliated/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'more-footer');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'more-sign-out');
});

test('notification list', async ({openApp}) => {
  const page = await openWithPermission(openApp, {user: 'femi', path: 'notifications'});
  await expect(getButton(page, /sent you feedback/).first()).toBeVisible();
  await captureScreen(page, 'notifications');
  await page.route(isListRequest, () => {});
  await page.reload();
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await captureScreen(page, 'notifications-loading');
  await page.route(isListRequest, (route) => route.fulfill(FAILURE));
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'notifications-error');
  await page.context().setOffline(true);
  await pressButton(page, 'Retry');
  await expect(getText(page, 'You’re offline')).toBeVisible();
  await captureScreen(page, 'notifications-offline');

  const emptyPage = await openWithPermission(openApp, {user: 'grace', path: 'notifications'});
  await expect(getText(emptyPage, 'Notifications are off')).toBeVisible();
  await captureScreen(emptyPage, 'notifications-empty');
});

test('notification settings', async ({openApp}) => {
  const path = 'notifications/settings';
  const page = await openWithPermission(openApp, {user: 'noor', path, permission: 'denied'});
  await expect(getButton(page, 'Settings')).toBeVisible();
  await captureScreen(page, 'notification-settings-denied');
  await pressButton(page, 'Settings');
  await captureScreen(page, 'notification-settings-browser-steps');
  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await captureScreen(page, 'notification-settings-offline');

  const handlePreferences = (route) => route.fulfill(FAILURE);
  const failingPage = await openWithPermission(openApp, {user: 'luis', path, handlePreferences});
  await expect(getButton(failingPage, 'Retry')).toBeVisible();
  await captureScreen(failingPage, 'notification-settings-error');
});

test('notification offer', async ({openApp}) => {
  const handlePreferences = (route) => route.fulfill({json: {enabledTypes: [], isOfferDue: true, reminders: []}});
  for (const [user, role] of Object.entries({noor: 'fellow', luis: 'attending'})) {
    const page = await openWithPermission(openApp, {user, path: '', handlePreferences});
    await expect(getButton(page, 'Turn on')).toBeVisible();
    await captureScreen(page, `notification-offer-${role}`);
  }
});
