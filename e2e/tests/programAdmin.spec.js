const {fillField, getButton, getText, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');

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
