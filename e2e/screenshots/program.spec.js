const {chooseOption, fillField, getButton, getText, pressButton} = require('../support/actions');
const {captureScreen} = require('../support/captureScreen');
const {expect, test} = require('../support/fixtures');

async function captureSheet(page, buttonName, fileName) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, fileName);
  await pressButton(page, 'Close');
}

test('program hub and settings', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'program'});
  await expect(getText(page, '1 waiting')).toBeVisible();
  await captureScreen(page, 'program');
  await captureSheet(page, /^Logging reminders/, 'program-reminders');
  await captureSheet(page, /^Weekly summary/, 'program-weekly-summary');
  await captureSheet(page, /^Notification defaults/, 'program-notification-defaults');
  await captureSheet(page, /^Program name/, 'program-name');
  await captureSheet(page, /^Time zone/, 'program-time-zone');
  await pressButton(page, /^Time zone/);
  await fillField(page, 'Search time zones', 'Springfield');
  await captureScreen(page, 'program-time-zone-no-results');
});

test('program members', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'program/members'});
  await expect(getText(page, 'Hana Cho')).toBeVisible();
  await captureScreen(page, 'program-members');
  await pressButton(page, /^Hana Cho/);
  await captureScreen(page, 'program-member');
  await pressButton(page, 'Remove from program');
  await captureScreen(page, 'program-member-remove');
  await pressButton(page, 'Remove member');
  await getButton(page, 'Invite Hana Cho again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'program-member-removed');
  await fillField(page, 'Search members', 'Zimmer');
  await captureScreen(page, 'program-members-no-results');
});

test('program invitations and join requests', async ({openApp}) => {
  const page = await openApp({user: 'grace', path: 'program/invitations'});
  await pressButton(page, /^daniel/);
  await captureScreen(page, 'program-invitation-menu');
  await pressButton(page, 'Revoke');
  await pressButton(page, 'Revoke invitation');
  await expect(getText(page, 'No open invitations')).toBeVisible();
  await captureScreen(page, 'program-invitations-empty');
  await pressButton(page, 'Invite');
  await page.getByLabel('Fellowship end').fill('2020-06-30');
  await pressButton(page, 'Send invitation');
  await captureScreen(page, 'program-invite-error');
  await fillField(page, 'Email', 'maximiliana.featherstonehaugh-villanueva@ophthalmology.example.org');
  await chooseOption(page, 'Attending');
  await fillField(page, 'Full name', 'Maximiliana Featherstonehaugh-Villanueva');
  await captureScreen(page, 'program-invite-attending');
  await pressButton(page, 'Send invitation');
  await expect(getButton(page, /^maximiliana/)).toBeVisible();
  await captureScreen(page, 'program-invitations');

  await page.goto('program/requests');
  await expect(getText(page, 'Priya Shah')).toBeVisible();
  await captureScreen(page, 'program-requests');
  await captureSheet(page, 'Approve Priya Shah', 'program-request-approve');
  await pressButton(page, 'Decline Priya Shah');
  await pressButton(page, 'Decline request');
  await expect(getText(page, 'No one is waiting')).toBeVisible();
  await captureScreen(page, 'program-requests-empty');
});

test('program locations and requirements', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'program/locations'});
  await pressButton(page, 'VA Medical Center');
  await captureScreen(page, 'program-location');
  await pressButton(page, 'Archive');
  await pressButton(page, 'Archive location');
  await expect(getText(page, 'Archived')).toBeVisible();
  await captureScreen(page, 'program-locations');

  await page.goto('program/requirements');
  await pressButton(page, /^Scleral buckle/);
  await fillField(page, 'Minimum', '30');
  await captureScreen(page, 'program-requirement');
  await pressButton(page, 'Done');
  await captureScreen(page, 'program-requirements');
  await page.route('**/program/requirements', () => {});
  await pressButton(page, 'Confirm targets');
  await captureScreen(page, 'program-requirements-saving');
});

test('program loading, error and offline states', async ({openApp}) => {
  const page = await openApp({user: 'grace', path: 'program'});
  await expect(getText(page, '1 waiting')).toBeVisible();
  await captureScreen(page, 'program-coordinator');
  await page.context().setOffline(true);
  await pressButton(page, /^Locations/);
  await expect(getText(page, 'You’re offline')).toBeVisible();
  await captureScreen(page, 'program-offline');
  await page.context().setOffline(false);

  const failure = {code: 'database_unavailable', message: 'Plana is unavailable. Try again shortly.'};
  await page.route('**/program/settings', (route) => route.fulfill({status: 503, json: failure}));
  await page.goto('program');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'program-error');
  await page.route('**/program/settings', () => {});
  await pressButton(page, 'Retry');
  await captureScreen(page, 'program-loading');
});
