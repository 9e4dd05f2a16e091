const {getButton, pressButton} = require('../support/actions');
const {captureScreen, captureScrolledToText} = require('../support/captureScreen');
const {expect, test} = require('../support/fixtures');
const {openWithPermission} = require('../support/notifications');

test('More', async ({openApp}) => {
  for (const [user, role] of Object.entries({maya: 'fellow', ada: 'director', admin: 'admin'})) {
    const page = await openWithPermission(openApp, {user, path: 'more'});
    await page.waitForLoadState('networkidle');
    await captureScreen(page, `more-${role}`);
  }
  const page = await openWithPermission(openApp, {user: 'luis', path: 'more', permission: 'denied'});
  await expect(getButton(page, 'Settings')).toBeVisible();
  await captureScreen(page, 'more-attending-denied');
  await captureScrolledToText(page, 'Sign out', 'more-footer');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'more-sign-out');
});
