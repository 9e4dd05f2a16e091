const fs = require('node:fs/promises');
const {fillField, getButton, getText, pressButton} = require('../support/actions');
const {expect, test} = require('../support/mail');

const openPostList = (openApp) => openApp({user: 'admin', path: 'admin/announcements'});
const openAnnouncements = (openApp) => openApp({user: 'noor', path: 'announcements'});

async function editDemoPost(page, text) {
  await pressButton(page, /^Semi-annual reviews/);
  await fillField(page, 'Text', text);
  await pressButton(page, 'Update');
  await expect(page.getByText('Post updated')).toBeVisible();
}

test('a published post reaches a fellow as plain text', async ({openApp}) => {
  const adminPage = await openPostList(openApp);
  await pressButton(adminPage, 'New post');
  await fillField(adminPage, 'Title', 'Grand rounds');
  await fillField(adminPage, 'Text', '<b>Friday</b>');
  await pressButton(adminPage, 'Publish');
  await expect(getButton(adminPage, /^Grand rounds/)).toBeVisible();

  await expect(getText(await openAnnouncements(openApp), '<b>Friday</b>')).toBeVisible();
});

test('an edit of a post reaches a fellow', async ({openApp}) => {
  await editDemoPost(await openPostList(openApp), 'Monday');
  await expect(getText(await openAnnouncements(openApp), 'Monday')).toBeVisible();
});

test('the editor reopens with the saved text', async ({openApp}) => {
  const page = await openPostList(openApp);
  await editDemoPost(page, 'Monday');
  await pressButton(page, /^Semi-annual reviews/);
  await expect(page.getByRole('textbox', {name: 'Text'})).toHaveValue('Monday');
});

test('a removed post disappears for a fellow', async ({openApp}) => {
  const adminPage = await openPostList(openApp);
  await pressButton(adminPage, /^Bring your old log/);
  await pressButton(adminPage, 'Remove post');
  await pressButton(adminPage, 'Remove');
  await expect(getButton(adminPage, 'New post')).toBeVisible();

  const fellowPage = await openApp({user: 'noor', path: 'announcements?kind=whats_new'});
  await expect(fellowPage.getByRole('heading', {level: 2})).toHaveText(['Answer feedback from your email']);
});

test('the worker produces a ZIP file that its owner downloads', async ({openApp, inbox}) => {
  const page = await openApp({user: 'maya', path: 'privacy'});
  await pressButton(page, 'Request a data copy');
  await inbox.waitForMessage('maya.raman@example.org', /copy is ready/);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Download')]);
  expect(await fs.readFile(await download.path(), 'latin1')).toMatch(/^PK[^]*cases\.csv/);
});
