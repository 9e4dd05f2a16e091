const {pressButton} = require('./actions');
const {getAccount, signIn} = require('./fixtures');

/** Closes the sheet that a member sees once after joining a program. */
function declineNotificationOffer(page) {
  return pressButton(page.getByRole('dialog', {name: 'Stay in the loop'}), 'Not now');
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
