const path = require('node:path');
const {createAccount, fillProgramForm, NEW_PASSWORD} = require('../support/accounts');
const {fillField, getButton, pressButton} = require('../support/actions');
const {createApiSession} = require('../support/api');
const {captureScreen, OUTPUT_DIRECTORY} = require('../support/captureScreen');
const {getAccount} = require('../support/fixtures');
const {expect, test} = require('../support/mail');

const NEW_USER = {
  name: 'Maximiliana Featherstonehaugh-Oyelaran',
  email: 'maximiliana.featherstonehaugh@ophthalmology.example.org',
};

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();
  await captureScreen(page, name);
}

async function captureSheet(page, buttonName, name) {
  await pressButton(page, buttonName);
  await captureScreen(page, name);
  await page.keyboard.press('Escape');
}

test('registration and password reset', async ({openApp}) => {
  const page = await openApp({path: 'create-account'});
  await captureWithText(page, 'Start with your email', 'create-account');
  await fillField(page, 'Email', NEW_USER.email);
  await pressButton(page, 'Send code');
  await captureWithText(page, 'Check your email', 'create-account-details');
  await pressButton(page, 'Create account');
  await captureWithText(page, 'Choose a password.', 'create-account-errors');

  await page.goto('reset-password');
  await fillField(page, 'Email', getAccount('maya').email);
  await page.context().setOffline(true);
  await pressButton(page, 'Send code');
  await captureWithText(page, /offline|reach/, 'reset-password-offline');
  await page.context().setOffline(false);
  await pressButton(page, 'I already have a code');
  await pressButton(page, 'Send a new code');
  await captureWithText(page, 'spam folder', 'reset-password-code');
});

test('profile', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: 'profile'});
  await captureWithText(page, 'Change password', 'profile');
  await captureSheet(page, /^Name/, 'profile-name');
  await captureSheet(page, 'Change password', 'profile-password');
  await captureSheet(page, 'Move to another program', 'profile-move');
  await pressButton(page, /^Email/);
  await fillField(page, 'New email', NEW_USER.email);
  await fillField(page, 'Password', getAccount('noor').password);
  await captureScreen(page, 'profile-email');
  await pressButton(page, 'Send code');
  await captureWithText(page, 'Check your email', 'profile-email-code');
});

test('joining', async ({inbox, openApp, server}) => {
  const page = await openApp();
  await createAccount(page, inbox, NEW_USER);
  await captureWithText(page, 'Have an invitation?', 'join');
  await pressButton(page, 'Find your program');
  await captureWithText(page, 'Lakeside', 'join-search');
  await fillField(page, 'Search programs', 'Summit');
  await captureWithText(page, 'No programs found', 'join-search-no-results');
  await fillField(page, 'Search programs', 'lake');
  await pressButton(page, 'Lakeside Retina Fellowship');
  await captureScreen(page, 'join-request');
  await pressButton(page, 'Send request');
  await captureWithText(page, 'Waiting for approval', 'join-pending');
  await captureSheet(page, 'Cancel request', 'join-cancel');

  const sendRequest = await createApiSession(server, 'ada');
  const findMember = async (listPath, email) =>
    (await sendRequest('GET', listPath)).items.find((member) => member.email === email);
  const applicant = await findMember('/program/join-requests', NEW_USER.email);
  await sendRequest('POST', `/program/join-requests/${applicant.id}/decline`);
  await fillField(page, 'Invitation code', 'ABCD2345');
  await pressButton(page, 'Join program');
  await captureWithText(page, 'isn’t right', 'join-declined');

  const fellow = await findMember('/program/members', getAccount('hana').email);
  await sendRequest('DELETE', `/program/members/${fellow.id}`);
  await captureWithText(await openApp({user: 'hana'}), 'Your membership has ended', 'join-removed');
});

test('programs and invitation links', async ({inbox, openApp, server}) => {
  const admin = await openApp({user: 'admin'});
  await pressButton(admin, 'New program');
  await fillProgramForm(admin, 'Summit University Department of Ophthalmology Vitreoretinal Fellowship', NEW_USER);
  await captureScreen(admin, 'admin-programs-new');
  await pressButton(admin, 'Create and invite');
  await captureWithText(admin, /Expires/, 'admin-programs');
  await captureSheet(admin, /^Resend or change/, 'admin-programs-invitation');
  await fillField(admin, 'Search programs', 'Cornea');
  await captureWithText(admin, 'No programs found', 'admin-programs-no-results');

  const {html, links} = await inbox.waitForMessage(NEW_USER.email);
  await admin.goto(links[0]);
  await captureWithText(admin, 'for another email', 'invitation-other-account');
  const page = await openApp({path: links[0]});
  await fillField(page, 'Password', NEW_PASSWORD);
  await captureScreen(page, 'invitation-new-user');
  await page.route('**/auth/invitation', (route) => route.fulfill({status: 422, json: {code: 'invitation_expired'}}));
  await page.reload();
  await captureWithText(page, 'has expired', 'invitation-expired');
  const mailPage = await page.context().newPage();
  await mailPage.setContent(html);
  await mailPage.screenshot({path: path.join(OUTPUT_DIRECTORY, 'invitation-mail.png')});

  const {email, password} = getAccount('victor');
  const sendRequest = await createApiSession(server, 'ada');
  await sendRequest('POST', '/program/invitations', {email, role: 'coordinator'});
  const member = await openApp({path: (await inbox.waitForMessage(email, /invited/)).links[0]});
  await fillField(member, 'Password', password);
  await captureScreen(member, 'invitation-sign-in');
  await pressButton(member, 'Sign in');
  await expect(getButton(member, 'Accept invitation')).toBeVisible();
  await captureScreen(member, 'invitation-accept');
  await pressButton(member, 'Accept invitation');
  await captureWithText(member, 'Leave your current program?', 'invitation-leave');
});
