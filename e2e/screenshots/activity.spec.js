const {fillField, getButton, getText, openTab, pressButton} = require('../support/actions');
const {captureScreen, captureScrolled} = require('../support/captureScreen');
const {expect, test} = require('../support/fixtures');
const {openSyncedApp} = require('../support/logbook');
const {failStorageWrites} = require('../support/storageFaults');
const {keepToastsOpen, waitForToast} = require('../support/toasts');

test('activities', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  await openTab(page, 'Activity');
  await pressButton(page, 'Add several');
  await captureScreen(page, 'activity-add-several');
  await fillField(page, 'Date', '2019-05-20');
  await captureScrolled(page.getByRole('alert'), 'activity-add-several-invalid');
  await pressButton(page, 'Close');

  await page.context().setOffline(true);
  await pressButton(page, 'Add several');
  await pressButton(page, 'Add 10 injections');
  await pressButton(page, 'See all');
  await expect(getButton(page, 'Undo')).toBeHidden();
  await captureScreen(page, 'activity-history');
  await pressButton(page, /^Delete from 1\d injections/);
  await captureScreen(page, 'activity-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await page.context().setOffline(false);
  await expect(getText(page, /^(You’re offline|Can’t sync|Pending)/)).toHaveCount(0);
  await keepToastsOpen(page);
  await pressButton(page, /Lasers. Log one/);
  await waitForToast(page, '1 laser logged');
  await captureScreen(page, 'activity-undo');
  await failStorageWrites(page, /"didactic"/);
  await pressButton(page, /Didactics. Log one/);
  await waitForToast(page, 'Couldn’t save');
  await captureScreen(page, 'activity-save-failed');
});
