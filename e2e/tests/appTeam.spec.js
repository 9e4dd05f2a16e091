const fs = require('node:fs/promises');
const {fillField, getButton, getText, pressButton} = require('../support/actions');
const {expect, test} = require('../support/mail');

test('a post that the admin publishes, edits and removes follows each step for a fellow', async ({openApp}) => {
  const admin = await openApp({user: 'admin', path: 'admin/announcements'});
  await pressButton(admin, 'New post');
  await fillField(admin, 'Title', 'Grand rounds');
  await fillField(admin, 'Text', '<b>Friday</b>');
  await pressButton(admin, 'Publish');
  const fellow = await openApp({user: 'noor', path: 'announcements'});
  await expect(getText(fellow, '<b>Friday</b>')).toBeVisible();

  await pressButton(admin, /^Grand rounds/);
  await fillField(admin, 'Text', 'Monday');
  await pressButton(admin, 'Update');
  await pressButton(admin, /^Grand rounds/);
  await expect(admin.getByRole('textbox', {name: 'Text'})).toHaveValue('Monday');
  await fellow.reload();
  await expect(getText(fellow, 'Monday')).toBeVisible();

  await pressButton(admin, 'Remove post');
  await pressButton(admin, 'Remove');
  await expect(getButton(admin, 'New post')).toBeVisible();
  await fellow.reload();
  await expect(fellow.getByRole('heading', {level: 2})).toHaveText(['Semi-annual reviews are coming up']);
});

test('the worker produces a ZIP file that its owner downloads', async ({openApp, inbox}) => {
  const page = await openApp({user: 'maya', path: 'privacy'});
  await pressButton(page, 'Request a data copy');
  await inbox.waitForMessage('maya.raman@example.org', /copy is ready/);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Download')]);
  expect(await fs.readFile(await download.path(), 'latin1')).toMatch(/^PK[^]*cases\.csv/);
});
