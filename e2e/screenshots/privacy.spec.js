const {fillCaseForm, fillField, getButton, pressButton} = require('../support/actions');
const {captureSubmitStates, captureWithText} = require('../support/captureFormStates');
const {captureQueryStates} = require('../support/captureQueryStates');
const {captureScreen} = require('../support/captureScreen');
const {getAccount} = require('../support/fixtures');
const {expect, test} = require('../support/mail');

test('data copy', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'privacy'});
  await captureWithText(page, 'Request a data copy', 'privacy-director');
  await captureSubmitStates(page, {
    name: 'privacy-copy',
    buttonName: 'Request a data copy',
    apiPath: '/privacy/export',
  });
  await pressButton(page, 'Request a data copy');
  await captureWithText(page, 'We’re preparing your copy', 'privacy-copy-preparing');
  await captureQueryStates(page, 'privacy', '/privacy');
});

test('data copy with an unsynced record', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: 'log'});
  await page.route('**/sync/push', (route) => route.abort());
  await fillCaseForm(page);
  await pressButton(page, 'Save');
  await expect(page).toHaveURL(/cases/);
  await page.goto('privacy');
  await captureWithText(page, 'Not synced yet: 1 case', 'privacy-unsynced');
});

test('account deletion', async ({openApp, inbox}) => {
  const page = await openApp({user: 'noor', path: 'privacy'});
  await captureWithText(page, 'Request a data copy', 'privacy');
  await pressButton(page, 'Request account deletion');
  await captureScreen(page, 'privacy-copy-offer');
  await pressButton(page, 'Get a copy first');
  await inbox.waitForMessage(getAccount('noor').email, /copy is ready/);
  await expect(getButton(page, 'Download')).toBeVisible();
  await pressButton(page, 'Request account deletion');
  await fillField(page, 'Password', getAccount('noor').password);
  await captureScreen(page, 'privacy-deletion');
  await pressButton(page, 'Delete my account');
  await captureWithText(page, 'Cancel deletion', 'privacy-requested');
  await page.goto('dashboard');
  await captureWithText(page, 'Your account will be erased on', 'privacy-pending-dashboard');
});

test('the only admin', async ({openApp}) => {
  const page = await openApp({user: 'admin', path: 'privacy'});
  await captureWithText(page, 'You’re the only Plana admin', 'privacy-only-admin');
});
