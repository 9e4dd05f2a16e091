const {fillField, getButton, openTab, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');

test('the hidden Cases list does not render while a case is logged', async ({openApp}) => {
  const page = await openApp({user: 'maya'});
  const rows = page.locator('[data-list-index]');
  await expect(getButton(page, 'Sync status: Synced')).toBeVisible();
  await openTab(page, 'Cases');
  await expect(rows.first()).toBeVisible();
  await openTab(page, 'Dashboard');
  const rowTexts = await rows.allTextContents();

  await getButton(page, /^Repeat /)
    .first()
    .click();
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Done')).toBeVisible();

  expect(await rows.allTextContents()).toEqual(rowTexts);
});

test('a preloaded form that the browser’s Back closed opens empty again', async ({openApp}) => {
  const page = await openApp({user: 'maya'});
  await expect(page.getByRole('heading', {name: 'Log case', includeHidden: true})).toBeAttached();
  await pressButton(page, 'Log case');
  await fillField(page, 'Diagnosis', 'Giant tear');

  await page.goBack();
  await pressButton(page, 'Log case');

  await expect(getButton(page, /^Resume draft/)).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'Diagnosis'})).toBeEmpty();
});
