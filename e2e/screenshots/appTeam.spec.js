const {chooseOption, fillField, getButton, getText, openTab, pressButton} = require('../support/actions');
const {captureScreen} = require('../support/captureScreen');
const {getAccount} = require('../support/fixtures');
const {expect, test} = require('../support/mail');

test('privacy requests', async ({openApp, inbox}) => {
  const admin = await openApp({user: 'admin', path: 'admin/privacy'});
  await expect(getText(admin, 'No open requests')).toBeVisible();
  await captureScreen(admin, 'admin-privacy-empty');

  const page = await openApp({user: 'noor', path: 'privacy'});
  await expect(getButton(page, 'Request a data copy')).toBeVisible();
  await captureScreen(page, 'privacy');
  await pressButton(page, 'Request account deletion');
  await captureScreen(page, 'privacy-copy-offer');
  await pressButton(page, 'Get a copy first');
  await inbox.waitForMessage(getAccount('noor').email, /copy is ready/);
  await expect(getButton(page, 'Download')).toBeVisible();
  await pressButton(page, 'Request account deletion');
  await fillField(page, 'Password', getAccount('noor').password);
  await captureScreen(page, 'privacy-deletion');
  await pressButton(page, 'Delete my account');
  await expect(getButton(page, 'Cancel deletion')).toBeVisible();
  await captureScreen(page, 'privacy-requested');

  await admin.reload();
  await expect(getText(admin, 'Received')).toBeVisible();
  await captureScreen(admin, 'admin-privacy');
});

test('posts', async ({openApp}) => {
  const page = await openApp({user: 'admin', path: 'admin/announcements'});
  await expect(getText(page, 'Draft')).toBeVisible();
  await captureScreen(page, 'admin-posts');
  await pressButton(page, /^Semi-annual/);
  await expect(getButton(page, 'Update')).toBeVisible();
  await captureScreen(page, 'admin-post-editor');
  await pressButton(page, 'Back');
  await openTab(page, 'More');
  await pressButton(page, /^What’s New/);
  await expect(getText(page, 'Bring your old log with you')).toBeVisible();
  await captureScreen(page, 'whats-new');
  await page.context().setOffline(true);
  await chooseOption(page, 'Announcements');
  await captureScreen(page, 'announcements-offline');
});
