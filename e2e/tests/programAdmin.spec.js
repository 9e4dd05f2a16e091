const {chooseOption, fillField, getButton, getText, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');
const {declineNotificationOffer} = require('../support/notifications');

test('a target that the director confirms reaches a fellow’s Stats', async ({openApp}) => {
  const directorPage = await openApp({user: 'ada', path: 'program'});
  await pressButton(directorPage, 'Confirm requirement targets');
  await pressButton(directorPage, /^Scleral buckle/);
  await fillField(directorPage, 'Minimum', '37');
  await pressButton(directorPage, 'Done');
  await pressButton(directorPage, 'Confirm targets');
  await expect(getButton(directorPage, 'Requirements Targets confirmed')).toBeVisible();

  const fellowPage = await openApp({user: 'maya', path: 'stats'});
  await expect(fellowPage.getByRole('main').getByText('/ 37')).toBeVisible();
});

test('a removed fellow can still open their log on a new device', async ({openApp}) => {
  const coordinatorPage = await openApp({user: 'grace', path: 'program/members'});
  await pressButton(coordinatorPage, /^Hana Cho/);
  await pressButton(coordinatorPage, 'Remove from program');
  await pressButton(coordinatorPage, 'Remove member');
  await expect(getText(coordinatorPage, 'Former members · 1')).toBeVisible();

  const fellowPage = await openApp({user: 'hana', path: 'cases'});
  await expect(fellowPage.getByRole('heading', {name: /\d+ cases?/}).first()).toBeVisible();
  await expect(getButton(fellowPage, 'Log case')).toBeHidden();
});

test('approval replaces the waiting screen with the fellow’s tabs', async ({openApp}) => {
  const applicantPage = await openApp({user: 'priya'});
  await expect(applicantPage.getByRole('tab')).toHaveText([/Program/, /More/]);

  const coordinatorPage = await openApp({user: 'grace', path: 'program/requests'});
  await pressButton(coordinatorPage, 'Approve Priya Shah');
  await pressButton(coordinatorPage, 'Add to program');

  await declineNotificationOffer(applicantPage);
  await expect(applicantPage.getByRole('tab')).toHaveText([/Dashboard/, /Cases/, /Activity/, /Stats/, /More/]);
});

test('a fellow who becomes faculty opens their log from More', async ({openApp}) => {
  const directorPage = await openApp({user: 'ada', path: 'program/members'});
  await pressButton(directorPage, /^Elena Petrova/);
  await chooseOption(directorPage, 'Attending');
  await pressButton(directorPage, 'Save');
  await expect(getText(directorPage, 'Faculty · 6')).toBeVisible();

  const attendingPage = await openApp({user: 'elena', path: 'more'});
  await declineNotificationOffer(attendingPage);
  await pressButton(attendingPage, 'Your fellowship log');
  await expect(attendingPage.getByRole('heading', {name: /\d+ cases?/}).first()).toBeVisible();
});

test('an archived location leaves a fellow’s picker', async ({openApp}) => {
  const coordinatorPage = await openApp({user: 'grace', path: 'program/locations'});
  await pressButton(coordinatorPage, 'VA Medical Center');
  await pressButton(coordinatorPage, 'Archive');
  await pressButton(coordinatorPage, 'Archive location');
  await expect(getText(coordinatorPage, 'Archived · 1')).toBeVisible();

  const fellowPage = await openApp({user: 'noor', path: 'log'});
  await pressButton(fellowPage, /^Location:/);
  await expect(fellowPage.getByRole('dialog').getByRole('radio')).toHaveText([
    /Eastside/,
    /Lakeside/,
    /Other location/,
  ]);
});
