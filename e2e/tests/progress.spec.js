const {chooseOption, getButton, getText, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');
const {fillCurrentLeave, fillStepRequirement, openFellowSection} = require('../support/progress');

test('a leave that the director records reaches the fellow’s Dashboard', async ({openApp}) => {
  const page = await openFellowSection(openApp, /^Tomás Bianchi/, 'Leave');
  await pressButton(page, 'Record leave');
  await fillCurrentLeave(page);
  await pressButton(page, 'Save');
  await expect(getText(page, '62 days · Now')).toBeVisible();

  await expect(getText(await openApp({user: 'tomas'}), /^On leave through/)).toBeVisible();
});

test('a requirement that the director adds gets a curve on a fellow’s Stats', async ({openApp}) => {
  const page = await openApp({user: 'ada', path: 'program/requirements'});
  await pressButton(page, 'Add a requirement');
  await fillStepRequirement(page);
  await pressButton(page, 'Done');
  await pressButton(page, 'Confirm targets');
  await expect(page.getByText('Targets confirmed').first()).toBeVisible();

  const fellowPage = await openApp({user: 'maya', path: 'stats'});
  await chooseOption(fellowPage, 'Retinectomy');
  await expect(getButton(fellowPage, /^Retinectomy as primary: \d+ of 10$/)).toBeVisible();
});

test('an end date of June 31 cannot be applied', async ({openApp}) => {
  const page = await openApp({user: 'grace', path: 'reports'});
  await pressButton(page, /^Period:/);
  await page.getByLabel('To', {exact: true}).pressSequentially('06312026');
  await expect(page.getByText('Enter a full date that exists.')).toBeVisible();
  await expect(getButton(page, 'Apply')).toBeDisabled();
});
