const {createAccount, NEW_USER} = require('../support/accounts');
const {fillField, getButton, getText, pressButton} = require('../support/actions');
const {expect, test} = require('../support/mail');

const UNREACHABLE_MESSAGE = /Can’t reach the server/;

/** Lets the next POST to `apiPath` reach the server, and drops its response. */
async function dropNextResponse(page, apiPath) {
  let isDropped = false;
  await page.route(
    (url) => url.pathname === apiPath,
    async (route) => {
      if (isDropped || route.request().method() !== 'POST') {
        return route.fallback();
      }
      isDropped = true;
      await route.fetch();
      return route.abort();
    },
  );
}

test('Publish posts once when it is retried after a lost response', async ({openApp}) => {
  const page = await openApp({user: 'admin', path: 'admin/announcements/editor'});
  await fillField(page, 'Title', 'Grand rounds');
  await fillField(page, 'Text', 'Friday');
  await dropNextResponse(page, '/admin/announcements');
  await pressButton(page, 'Publish');
  await expect(getText(page, UNREACHABLE_MESSAGE)).toBeVisible();
  await pressButton(page, 'Publish');
  await expect(getText(page, 'Post published')).toBeVisible();
  await page.goto('admin/announcements');
  await expect(getButton(page, /^Grand rounds/)).toHaveCount(1);
});

test('Create account signs in when it is retried after a lost response', async ({openApp, inbox}) => {
  const page = await openApp();
  await dropNextResponse(page, '/auth/register');
  await createAccount(page, inbox, NEW_USER);
  await expect(getText(page, UNREACHABLE_MESSAGE)).toBeVisible();
  await pressButton(page, 'Create account');
  await expect(page).toHaveURL(/\/join/);
});
