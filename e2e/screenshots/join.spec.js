const path = require('node:path');
const {createAccount, LONG_PROGRAM_NAME, NEW_PASSWORD, NEW_USER} = require('../support/accounts');
const {chooseOption, fillField, openTab, pressButton} = require('../support/actions');
const {createApiSession, findMember} = require('../support/api');
const {captureSheet, captureSubmitStates, captureWithText} = require('../support/captureFormStates');
const {captureQueryStates} = require('../support/captureQueryStates');
const {captureScreen, OUTPUT_DIRECTORY} = require('../support/captureScreen');
const {getAccount} = require('../support/fixtures');
const {test} = require('../support/mail');

test('join request', async ({inbox, openApp}) => {
  const page = await openApp();
  await createAccount(page, inbox, NEW_USER);
  await captureWithText(page, 'Have an invitation?', 'join');
  await pressButton(page, 'Find your program');
  await captureWithText(page, 'Lakeside', 'join-search');
  await fillField(page, 'Search programs', 'Summit');
  await captureWithText(page, 'No programs found', 'join-search-no-results');
  await fillField(page, 'Search programs', 'lake');
  await pressButton(page, 'Lakeside Retina Fellowship');
  await chooseOption(page, 'Fellow');
  await captureScreen(page, 'join-request');
  await captureSubmitStates(page, {name: 'join-request', buttonName: 'Send request', apiPath: '/join'});
  await pressButton(page, 'Send request');
  await captureWithText(page, 'Waiting for approval', 'join-pending');
});

test('program search states', async ({inbox, openApp}) => {
  const page = await openApp();
  await createAccount(page, inbox, NEW_USER);
  await captureQueryStates(page, 'join-search', '/programs', () => pressButton(page, 'Find your program'));
});

test('pending member', async ({openApp}) => {
  const page = await openApp({user: 'priya'});
  await captureSheet(page, 'Cancel request', 'join-cancel');
  await page.context().setOffline(true);
  await captureWithText(page, 'We’ll keep trying', 'join-pending-offline');
  await openTab(page, 'More');
  await captureWithText(page, 'Privacy and data', 'more-pending');
});

test('declined and removed members', async ({openApp, server}) => {
  const sendRequest = await createApiSession(server, 'ada');
  const applicant = await findMember(sendRequest, '/program/join-requests', 'priya');
  await sendRequest('POST', `/program/join-requests/${applicant.id}/decline`);
  const page = await openApp({user: 'priya'});
  await fillField(page, 'Invitation code', 'ABCD2345');
  await pressButton(page, 'Join program');
  await captureWithText(page, 'isn’t right', 'join-declined');

  const fellow = await findMember(sendRequest, '/program/members', 'hana');
  await sendRequest('DELETE', `/program/members/${fellow.id}`);
  await captureWithText(await openApp({user: 'hana'}), 'Your membership has ended', 'join-removed');
});

test('invitation link of a new user', async ({inbox, openApp, server}) => {
  const sendRequest = await createApiSession(server, 'admin');
  await sendRequest('POST', '/admin/programs', {
    name: LONG_PROGRAM_NAME,
    timeZone: 'America/Denver',
    directorName: NEW_USER.name,
    directorEmail: NEW_USER.email,
  });
  const {html, links} = await inbox.waitForMessage(NEW_USER.email);
  const page = await openApp({path: links[0]});
  await fillField(page, 'Password', NEW_PASSWORD);
  await captureScreen(page, 'invitation-new-user');

  const otherUserPage = await openApp({user: 'noor'});
  await otherUserPage.goto(links[0]);
  await captureWithText(otherUserPage, 'for another email', 'invitation-other-account');

  const mailPage = await page.context().newPage();
  await mailPage.setContent(html);
  await mailPage.screenshot({path: path.join(OUTPUT_DIRECTORY, 'invitation-mail.png')});
});

test('invitation link of a member of another program', async ({inbox, openApp, server}) => {
  const {email, password} = getAccount('victor');
  const sendRequest = await createApiSession(server, 'ada');
  await sendRequest('POST', '/program/invitations', {email, role: 'coordinator'});
  const page = await openApp({path: (await inbox.waitForMessage(email, /invited/)).links[0]});
  await fillField(page, 'Password', password);
  await captureScreen(page, 'invitation-sign-in');
  await pressButton(page, 'Sign in');
  await captureWithText(page, 'Accept invitation', 'invitation-accept');
  await pressButton(page, 'Accept invitation');
  await captureWithText(page, 'Leave your current program?', 'invitation-leave');
});

test('invitation link that does not open', async ({openApp}) => {
  const page = await openApp({path: 'invitation#email=sam%40example.org&code=ABCD2345'});
  await captureWithText(page, 'This link doesn’t work', 'invitation-invalid');
  await page.route('**/auth/invitation', (route) =>
    route.fulfill({status: 422, json: {code: 'invitation_expired', message: 'Expired.'}}),
  );
  await page.reload();
  await captureWithText(page, 'has expired', 'invitation-expired');
  await captureQueryStates(page, 'invitation', '/auth/invitation');
});
