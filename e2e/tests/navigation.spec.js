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

test('the side menu marks the section of a screen that was opened by its URL', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'program/members', viewport: WIDE_VIEWPORT});
  await expect(getButton(page.getByRole('navigation'), 'Program')).toHaveAttribute('aria-current', 'page');
});
