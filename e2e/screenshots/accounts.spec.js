const {NEW_PASSWORD, NEW_USER} = require('../support/accounts');
const {fillField, pressButton} = require('../support/actions');
const {captureSheet, captureSubmitStates, captureWithText} = require('../support/captureFormStates');
const {captureScreen} = require('../support/captureScreen');
const {getAccount, test} = require('../support/fixtures');

test('sign-in refusals', async ({openApp}) => {
  const page = await openApp({user: 'noor'});
  await page.context().clearCookies();
  await page.reload();
  await captureWithText(page, 'Please sign in again', 'sign-in-expired');
  await page.reload();
  await fillField(page, 'Email', getAccount('noor').email);
  await fillField(page, 'Password', 'incorrect');
  await captureSubmitStates(page, {name: 'sign-in', buttonName: 'Sign in', apiPath: '/auth/login'});
  await pressButton(page, 'Sign in');
  await captureWithText(page, 'Wrong email or password', 'sign-in-refused');
});

test('registration', async ({openApp}) => {
  const page = await openApp({path: 'create-account'});
  await captureWithText(page, 'Start with your email', 'create-account');
  await fillField(page, 'Email', NEW_USER.email);
  await captureSubmitStates(page, {name: 'create-account', buttonName: 'Send code', apiPath: '/auth/register'});
  await pressButton(page, 'Send code');
  await captureWithText(page, 'Check your email', 'create-account-details');
  await pressButton(page, 'Create account');
  await captureWithText(page, 'Choose a password of at least 10 characters.', 'create-account-errors');
});

test('password reset', async ({openApp}) => {
  const page = await openApp({path: 'reset-password'});
  await fillField(page, 'Email', getAccount('maya').email);
  await page.context().setOffline(true);
  await pressButton(page, 'Send code');
  await captureWithText(page, /offline|reach/, 'reset-password-offline');
  await page.context().setOffline(false);
  await pressButton(page, 'I already have a code');
  await captureWithText(page, 'Enter the code sent to', 'reset-password-code');
  await fillField(page, 'Code', 'ABCD2345');
  await fillField(page, 'New password', NEW_PASSWORD);
  await captureSubmitStates(page, {
    name: 'reset-password',
    buttonName: 'Save password',
    apiPath: '/auth/password-reset',
  });
});

test('profile', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: 'profile'});
  await captureWithText(page, 'Change password', 'profile');
  await captureSheet(page, /^Name/, 'profile-name');
  await captureSheet(page, 'Change password', 'profile-password');
  await captureSheet(page, 'Move to another program', 'profile-move');
});

test('name change', async ({openApp}) => {
  const page = await openApp({user: 'luis', path: 'profile'});
  await pressButton(page, /^Name/);
  await fillField(page, 'Full name', NEW_USER.name);
  await pressButton(page, 'Close');
  await captureWithText(page, 'Discard your changes?', 'profile-name-discard');
  await pressButton(page, 'Keep editing');
  await captureSubmitStates(page, {name: 'profile-name', buttonName: 'Save name', apiPath: '/me'});
  await pressButton(page, 'Save name');
  await captureWithText(page, 'Name saved', 'profile-name-saved');
});

test('email change', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: 'profile'});
  await pressButton(page, /^Email/);
  await fillField(page, 'New email', NEW_USER.email);
  await fillField(page, 'Current password', getAccount('noor').password);
  await captureScreen(page, 'profile-email');
  await pressButton(page, 'Send code');
  await pressButton(page, 'Send a new code');
  await captureWithText(page, 'spam folder', 'profile-email-code');
});
