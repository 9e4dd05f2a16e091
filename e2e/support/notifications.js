const {pressButton} = require('./actions');
const {getAccount, signIn} = require('./fixtures');

/** Declines the offer that a new member sees, and waits for the response. An earlier reload would show it again. */
async function declineNotificationOffer(page) {
  await Promise.all([
    page.waitForResponse((response) => response.url().endsWith('/notification-offer/answer') && response.ok()),
    pressButton(page.getByRole('dialog', {name: 'Stay in the loop'}), 'Not now'),
  ]);
}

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

module.exports = {declineNotificationOffer, openWithPermission};
