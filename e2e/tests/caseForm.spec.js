const {fillField, getButton, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');
const {openSyncedApp} = require('../support/logbook');

test('the browser’s Back button returns from Recents to the typed diagnosis', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  await getButton(page, /^Repeat /)
    .first()
    .click();
  await fillField(page, 'Diagnosis', 'Optic pit');
  await pressButton(page, 'Recents');
  await expect(page).toHaveURL('recents');
  await page.goBack();
  await expect(page.getByRole('textbox', {name: 'Diagnosis'})).toHaveValue('Optic pit');
});
