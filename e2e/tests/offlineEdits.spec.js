const {fillField, getButton, openTab, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');
const {openSyncedApp} = require('../support/logbook');

async function editLatestCase(page, textByLabel) {
  await openTab(page, 'Cases');
  await getButton(page, /^PPV/).first().click();
  await pressButton(page, 'Edit case');
  for (const [label, text] of Object.entries(textByLabel)) {
    await fillField(page, label, text);
  }
  await pressButton(page, 'Save');
}

test('a value that a concurrent edit replaced is restored from Case detail', async ({openApp}) => {
  const [phone, website] = [await openSyncedApp(openApp, 'maya'), await openSyncedApp(openApp, 'maya')];
  await phone.context().setOffline(true);
  await Promise.all([
    website.waitForResponse('**/sync/push'),
    editLatestCase(website, {Diagnosis: 'Retinal dialysis'}),
  ]);
  await editLatestCase(phone, {Diagnosis: 'Giant tear'});
  await phone.context().setOffline(false);
  await expect(phone.getByRole('group', {name: 'Diagnosis, replaced: Retinal dialysis'})).toBeVisible();
  await pressButton(phone, 'Restore');
  await pressButton(phone, 'Done');
  await expect(getButton(phone, /^PPV/).first()).toContainText('Retinal dialysis');
});
