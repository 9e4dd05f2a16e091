const {getButton, openTab, pressButton} = require('../support/actions');
const {expect, test, WIDE_VIEWPORT} = require('../support/fixtures');

test('a screen keeps its title after a reload', async ({openApp}) => {
  const page = await openApp({user: 'maya', path: 'cases'});
  await pressButton(page, 'Log case');
  await expect(page).toHaveURL('log');
  await page.reload();
  await expect(page).toHaveTitle('Log case · Plana');
});

test('the Back button of the browser returns to the previous screen', async ({openApp}) => {
  const page = await openApp({user: 'maya', path: 'cases'});
  await openTab(page, 'More');
  await expect(page).toHaveURL('more');
  await page.goBack();
  await expect(page).toHaveTitle('Cases · Plana');
});

test('a reload after sign-out stays signed out', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: 'more'});
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await expect(page).toHaveURL('sign-in');
  await page.reload();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

for (const [path, section] of [
  ['program/members', 'Program'],
  ['notifications/settings', 'More'],
]) {
  test(`the side menu marks ${section} when ${path} is opened by its URL`, async ({openApp}) => {
    const page = await openApp({user: 'ada', path, viewport: WIDE_VIEWPORT});
    await expect(getButton(page.getByRole('navigation'), section)).toHaveAttribute('aria-current', 'page');
  });
}

test('a second invitation link in the same tab sends its own code', async ({openApp}) => {
  const page = await openApp({path: 'invitation#email=sam%40example.org&code=AAAA2345'});
  await expect(page.getByRole('heading', {name: 'This link doesn’t work'})).toBeVisible();
  const request = page.waitForRequest('**/auth/invitation');
  await page.evaluate(() => (location.hash = 'email=sam%40example.org&code=BBBB2345'));
  expect((await request).postDataJSON().code).toBe('BBBB2345');
});

test('Tab visits the rows of a long list in order after their elements are recycled', async ({openApp}) => {
  const page = await openApp({user: 'maya'});
  await expect(getButton(page, 'Sync status: Synced')).toBeVisible();
  await openTab(page, 'Cases');
  const getRow = (index) => page.locator(`[data-list-index="${index}"]`).getByRole('button');
  await getRow(0).focus();
  for (let index = 1; index <= 50; index++) {
    await getRow(index).waitFor();
    await page.keyboard.press('Tab');
    await expect(getRow(index)).toBeFocused();
  }
});
