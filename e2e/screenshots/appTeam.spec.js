const {fillProgramForm, LONG_PROGRAM_NAME, NEW_USER} = require('../support/accounts');
const {chooseOption, fillField, pressButton} = require('../support/actions');
const {createApiSession} = require('../support/api');
const {captureSheet, captureSubmitStates, captureWithText} = require('../support/captureFormStates');
const {captureQueryStates} = require('../support/captureQueryStates');
const {captureScreen} = require('../support/captureScreen');
const {getAccount} = require('../support/fixtures');
const {test} = require('../support/mail');

/** Reloads `page` with no items in the response of `apiPath`. */
async function reloadWithEmptyList(page, apiPath) {
  await page.route(
    (url) => url.pathname === apiPath,
    (route) => route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await page.reload();
}

test('admin program creation', async ({openApp}) => {
  const page = await openApp({user: 'admin'});
  await pressButton(page, 'New program');
  await fillProgramForm(page, LONG_PROGRAM_NAME, NEW_USER);
  await captureScreen(page, 'admin-programs-new');
  await captureSubmitStates(page, {
    name: 'admin-programs',
    buttonName: 'Create and invite',
    apiPath: '/admin/programs',
  });
  await pressButton(page, 'Create and invite');
  await captureWithText(page, /Expires/, 'admin-programs');
  await captureSheet(page, /^Resend or change/, 'admin-programs-invitation');
  await pressButton(page, /^Revoke the invitation/);
  await captureScreen(page, 'admin-programs-revoke');
  await pressButton(page, 'Revoke invitation');
  await captureWithText(page, 'Needs a director', 'admin-programs-revoked');
});

test('admin program list states', async ({openApp}) => {
  const page = await openApp({user: 'admin'});
  await fillField(page, 'Search programs', 'Cornea');
  await captureWithText(page, 'No programs found', 'admin-programs-no-results');
  await reloadWithEmptyList(page, '/admin/programs');
  await captureWithText(page, 'No programs yet', 'admin-programs-empty');
  await captureQueryStates(page, 'admin-programs', '/admin/programs');
});

test('admin privacy requests', async ({openApp, inbox, server}) => {
  const page = await openApp({user: 'admin', path: 'admin/privacy'});
  await captureWithText(page, 'No open requests', 'admin-privacy-empty');

  for (const user of ['noor', 'victor']) {
    const {email, password} = getAccount(user);
    const sendRequest = await createApiSession(server, user);
    await sendRequest('POST', '/privacy/deletion', {password});
    await sendRequest('POST', '/privacy/export');
    await inbox.waitForMessage(email, /copy is ready/);
  }
  await page.reload();
  await captureWithText(page, 'Received', 'admin-privacy');
  await chooseOption(page, 'Finished');
  await captureWithText(page, 'Data copy', 'admin-privacy-finished');
  await captureQueryStates(page, 'admin-privacy', '/admin/privacy-requests');
});

test('admin post list', async ({openApp}) => {
  const page = await openApp({user: 'admin', path: 'admin/announcements'});
  await captureWithText(page, 'Draft', 'admin-posts');
  await reloadWithEmptyList(page, '/admin/announcements');
  await captureWithText(page, 'No posts yet', 'admin-posts-empty');
  await captureQueryStates(page, 'admin-posts', '/admin/announcements');
});

test('new post', async ({openApp}) => {
  const page = await openApp({user: 'admin', path: 'admin/announcements'});
  await pressButton(page, 'New post');
  await pressButton(page, 'Publish');
  await captureWithText(page, 'Enter a title.', 'admin-post-new-errors');
  await fillField(
    page,
    'Title',
    'Requirement targets can now be confirmed by each program’s director, from the Program screen',
  );
  await fillField(page, 'Text', 'Open Program, then Requirements.');
  await captureSubmitStates(page, {name: 'admin-post-new', buttonName: 'Publish', apiPath: '/admin/announcements'});
  await pressButton(page, 'Publish');
  await captureWithText(page, 'Post published', 'admin-posts-published');
});

test('published post', async ({openApp}) => {
  const page = await openApp({user: 'admin', path: 'admin/announcements'});
  await pressButton(page, /^Semi-annual/);
  await captureWithText(page, 'Unpublish', 'admin-post-editor');
  await captureSheet(page, 'Remove post', 'admin-post-remove');
  const postId = new URL(page.url()).searchParams.get('announcementId');
  await captureQueryStates(page, 'admin-post-editor', `/admin/announcements/${postId}`);
});

test('reading posts', async ({openApp}) => {
  const page = await openApp({user: 'luis', path: 'more'});
  await pressButton(page, /^What’s New/);
  await captureWithText(page, 'Bring your old log with you', 'whats-new');
  await chooseOption(page, 'Announcements');
  await captureWithText(page, 'Semi-annual reviews', 'announcements');
  await reloadWithEmptyList(page, '/announcements');
  await captureWithText(page, 'Nothing yet', 'announcements-empty');
  await captureQueryStates(page, 'announcements', '/announcements');
});
