const {LONG_PROGRAM_NAME, NEW_USER} = require('../support/accounts');
const {chooseOption, fillField, getButton, getText, pressButton} = require('../support/actions');
const {createApiSession} = require('../support/api');
const {captureSheet, captureSubmitStates, captureWithText} = require('../support/captureFormStates');
const {captureQueryStates} = require('../support/captureQueryStates');
const {captureScreen} = require('../support/captureScreen');
const {expect, test} = require('../support/fixtures');

const QUERY_SCREENS = [
  {name: 'program', path: 'program', apiPath: '/program/settings'},
  {name: 'program-members', path: 'program/members', apiPath: '/program/members'},
  {name: 'program-invitations', path: 'program/invitations', apiPath: '/program/invitations'},
  {name: 'program-requests', path: 'program/requests', apiPath: '/program/join-requests'},
  {name: 'program-locations', path: 'program/locations', apiPath: '/program/locations'},
  {name: 'program-requirements', path: 'program/requirements', apiPath: '/program/requirements'},
];

for (const {name, path, apiPath} of QUERY_SCREENS) {
  test(`${path} loading, error and offline`, async ({openApp}) => {
    await captureQueryStates(await openApp({user: 'grace', path}), name, apiPath);
  });
}

test('program settings', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'program'});
  await captureWithText(page, '1 waiting', 'program');
  await captureSheet(page, /^Logging reminders/, 'program-reminders');
  await captureSheet(page, /^Weekly summary/, 'program-weekly-summary');
  await captureSheet(page, /^Notification defaults/, 'program-notification-defaults');
  await captureSheet(page, /^Time zone/, 'program-time-zone');
  await pressButton(page, /^Time zone/);
  await fillField(page, 'Search time zones', 'Springfield');
  await captureScreen(page, 'program-time-zone-no-results');
});

test('time zone states', async ({openApp}) => {
  const page = await openApp({user: 'grace', path: 'program'});
  await captureQueryStates(page, 'program-time-zone', '/time-zones', () => pressButton(page, /^Time zone/));
});

test('program name', async ({openApp}) => {
  const page = await openApp({user: 'grace', path: 'program'});
  await captureWithText(page, '1 waiting', 'program-coordinator');
  await pressButton(page, /^Program name/);
  await captureScreen(page, 'program-name');
  await fillField(page, 'Name', LONG_PROGRAM_NAME);
  await captureSubmitStates(page, {name: 'program-name', buttonName: 'Save', apiPath: '/program/settings'});
  await pressButton(page, 'Save');
  await captureWithText(page, 'Settings saved', 'program-name-saved');
});

test('program members', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'program/members'});
  await expect(getText(page, 'Hana Cho')).toBeVisible();
  await captureScreen(page, 'program-members');
  await fillField(page, 'Search members', 'Zimmer');
  await captureScreen(page, 'program-members-no-results');
  await fillField(page, 'Search members', 'Hana');
  await pressButton(page, /^Hana Cho/);
  await captureScreen(page, 'program-member');
  await captureSubmitStates(page, {name: 'program-member', buttonName: 'Save', apiPath: '/program/members'});
  await pressButton(page, 'Remove from program');
  await captureScreen(page, 'program-member-remove');
  await pressButton(page, 'Remove member');
  await captureWithText(page, 'Former members', 'program-member-removed');
});

test('program invitation form', async ({openApp}) => {
  const page = await openApp({user: 'grace', path: 'program/invitations'});
  await pressButton(page, 'Invite');
  await captureScreen(page, 'program-invite');
  await chooseOption(page, 'Fellow');
  await page.getByLabel('Fellowship end').fill('2020-06-30');
  await pressButton(page, 'Send invitation');
  await captureScreen(page, 'program-invite-error');
  await fillField(page, 'Email', NEW_USER.email);
  await chooseOption(page, 'Attending');
  await fillField(page, 'Full name', NEW_USER.name);
  await captureScreen(page, 'program-invite-attending');
  await captureSubmitStates(page, {
    name: 'program-invite',
    buttonName: 'Send invitation',
    apiPath: '/program/invitations',
  });
  await pressButton(page, 'Send invitation');
  await expect(getButton(page, /^maximiliana/)).toBeVisible();
  await captureScreen(page, 'program-invitations');
});

test('program invitation menu', async ({openApp}) => {
  const page = await openApp({user: 'grace', path: 'program/invitations'});
  await pressButton(page, /^daniel/);
  await captureScreen(page, 'program-invitation-menu');
  await pressButton(page, 'Revoke');
  await pressButton(page, 'Revoke invitation');
  await captureWithText(page, 'No open invitations', 'program-invitations-empty');
});

test('program join requests', async ({openApp}) => {
  const page = await openApp({user: 'grace', path: 'program/requests'});
  await expect(getText(page, 'Priya Shah')).toBeVisible();
  await captureScreen(page, 'program-requests');
  await captureSheet(page, 'Approve Priya Shah', 'program-request-approve');
  await pressButton(page, 'Decline Priya Shah');
  await captureSubmitStates(page, {
    name: 'program-request-decline',
    buttonName: 'Decline request',
    apiPath: '/program/join-requests',
  });
  await pressButton(page, 'Decline request');
  await captureWithText(page, 'No one is waiting', 'program-requests-empty');
});

test('program locations', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'program/locations'});
  await captureWithText(page, 'Nothing archived', 'program-locations');
  await pressButton(page, 'VA Medical Center');
  await captureScreen(page, 'program-location');
  await pressButton(page, 'Archive');
  await captureSubmitStates(page, {
    name: 'program-location',
    buttonName: 'Archive location',
    apiPath: '/program/locations',
  });
  await pressButton(page, 'Archive location');
  await captureWithText(page, 'Archived · 1', 'program-locations-archived');
});

test('program requirements', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'program/requirements'});
  await pressButton(page, /^Scleral buckle/);
  await fillField(page, 'Minimum', '30');
  await captureScreen(page, 'program-requirement');
  await pressButton(page, 'Done');
  await captureWithText(page, '1 change', 'program-requirements');
  await captureSubmitStates(page, {
    name: 'program-requirements',
    buttonName: 'Confirm targets',
    apiPath: '/program/requirements',
  });
});

test('program requirements as a coordinator', async ({openApp}) => {
  const page = await openApp({user: 'grace', path: 'program/requirements'});
  await captureWithText(page, 'Primary only', 'program-requirements-coordinator');
});

test('program requirements with nothing tracked', async ({openApp, server}) => {
  const sendRequest = await createApiSession(server, 'ada');
  await sendRequest('PUT', '/program/requirements', {
    items: [{key: 'scleral_buckle', body: 'AUPO', minimum: 20, role: 'primary'}],
  });
  const page = await openApp({user: 'ada', path: 'program/requirements'});
  await pressButton(page, /^Scleral buckle/);
  await page.getByRole('switch', {name: 'Track this requirement'}).click();
  await pressButton(page, 'Done');
  await captureWithText(page, 'Track at least one.', 'program-requirements-disabled');
});
