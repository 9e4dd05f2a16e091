const {fillCaseForm, getButton, getText, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');

async function openSecondTab(firstTab, path) {
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(path);
  await expect(secondTab.getByRole('main')).toBeVisible();
  return secondTab;
}

test('cases saved offline in two tabs both upload after one tab has closed', async ({openApp}) => {
  const firstTab = await openApp({user: 'noor', path: 'log'});
  const secondTab = await openSecondTab(firstTab, 'log');
  await firstTab.context().setOffline(true);
  await fillCaseForm(firstTab, {diagnosis: 'Giant tear'});
  await fillCaseForm(secondTab, {diagnosis: 'Retinal dialysis'});
  await Promise.all([pressButton(firstTab, 'Save'), pressButton(secondTab, 'Save')]);
  await expect(getText(firstTab, 'Pending')).toBeVisible();
  await firstTab.close();

  await secondTab.context().setOffline(false);
  await expect(getText(secondTab, 'Synced')).toBeVisible();

  const otherDevice = await openApp({user: 'noor', path: 'cases'});
  await expect(getButton(otherDevice, /Giant tear/)).toHaveCount(1);
  await expect(getButton(otherDevice, /Retinal dialysis/)).toHaveCount(1);
});

test('signing out in one tab signs out the other', async ({openApp}) => {
  const firstTab = await openApp({user: 'noor', path: 'more'});
  const secondTab = await openSecondTab(firstTab, 'cases');
  await pressButton(firstTab, 'Sign out');
  await pressButton(firstTab.getByRole('dialog'), 'Sign out');
  await expect(getButton(secondTab, 'Sign in')).toBeVisible();
});
