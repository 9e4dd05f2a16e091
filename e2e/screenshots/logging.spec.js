const {chooseOption, fillField, getButton, getText, pressButton, toggleCheckbox} = require('../support/actions');
const {captureScreen, captureScrolled} = require('../support/captureScreen');
const {expect, test} = require('../support/fixtures');
const {openSyncedApp} = require('../support/logbook');
const {failStorageWrites, holdStorageLock} = require('../support/storageFaults');
const {keepToastsOpen, waitForToast} = require('../support/toasts');

const LONG_PROCEDURE_NAME = 'Autologous neurosensory retinal graft with perfluorocarbon and silicone oil fill';

test('sign-in', async ({openApp}) => {
  const page = await openApp();
  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
  await captureScreen(page, 'sign-in');
  await fillField(page, 'Email', 'maya.raman@example.org');
  await fillField(page, 'Password', 'incorrect');
  await page.route('**/auth/login', (route) => route.abort());
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-unreachable');
});

test('case form', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  await pressButton(page, 'Log case');
  await chooseOption(page, 'PPV for RD');
  await expect(page.getByRole('checkbox', {name: 'Endolaser'})).toBeVisible();
  await captureScreen(page, 'log-case');
  await toggleCheckbox(page, 'Endolaser');
  await toggleCheckbox(page, 'C3F8');
  await chooseOption(page, 'Mac-off RRD');
  await captureScreen(page, 'log-case-complete');
  await expect(page.getByRole('switch', {name: 'Request feedback'})).toBeInViewport({ratio: 1});
  await pressButton(page, 'All steps');
  await captureScreen(page, 'log-case-steps');
  await pressButton(page, 'Done');
  await pressButton(page, 'Eye, complications, note');
  await chooseOption(page, 'Left eye');
  await toggleCheckbox(page, 'Lens touch');
  await fillField(page, 'Private note', 'Shave the inferior base before PFO next time.');
  await captureScreen(page, 'log-case-details');
  await pressButton(page, 'Done');
  for (const label of ['Attending', 'Date', 'Location']) {
    await pressButton(page, new RegExp(`^${label}:`));
    await captureScreen(page, `log-case-${label.toLowerCase()}`);
    await page.keyboard.press('Escape');
  }
  await pressButton(page, /^Attending:/);
  await fillField(page, 'Attending name', 'Dr. Visiting Surgeon');
  await captureScreen(page, 'log-case-attending-no-results');
  await fillField(page, 'Attending name', 'Dr. Okafro');
  await captureScreen(page, 'log-case-attending-near-match');
  await page.keyboard.press('Enter');
  await page.getByRole('switch', {name: 'Request feedback'}).click();
  await captureScrolled(getText(page, /^This case isn’t linked/), 'log-case-feedback');
  await fillField(page, 'Patient code', '03/04/1960');
  await captureScrolled(page.getByRole('alert'), 'log-case-invalid');
  await pressButton(page, 'Close');
  await pressButton(page, 'Log case');
  await captureScreen(page, 'log-case-draft');
  await chooseOption(page, 'PPV + ILM peel');
  await pressButton(page, 'Close');
  await pressButton(page, 'Log case');
  await captureScreen(page, 'log-case-drafts');
});

test('shorthand and Case detail', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  await pressButton(page, 'Log case');
  await pressButton(page, 'Search or type');
  await fillField(page, 'Search procedures', 'PPV/MP/chandy/SF6');
  await captureScreen(page, 'log-case-shorthand-unknown');
  await fillField(page, 'Search procedures', '25g PPV/SB/PPL/EL/SO OS');
  await captureScreen(page, 'log-case-shorthand');
  await page.keyboard.press('Enter');
  await chooseOption(page, 'Mac-off RRD');
  await chooseOption(page, 'Primary');
  await pressButton(page, /^Date:/);
  await chooseOption(page, 'Yesterday');
  await pressButton(page, /^Details:/);
  await toggleCheckbox(page, 'Iatrogenic tear');
  await fillField(page, 'Private note', 'Shave the inferior base before PFO next time.');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Synced')).toBeVisible();
  await captureScreen(page, 'case-detail-operation');
  await captureScrolled(getText(page, 'Only you can see this'), 'case-detail-private');
  await pressButton(page, 'Edit case');
  await chooseOption(page, 'Assisting');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Your total cases')).toBeVisible();
  await captureScreen(page, 'case-detail-assisting');
});

test('favorite and custom procedures', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  await pressButton(page, 'Log case');
  await pressButton(page, 'Search or type');
  await pressButton(page, 'Add PPV + SB to favorites');
  await fillField(page, 'Search procedures', 'Keratoprosthesis');
  await captureScreen(page, 'log-case-procedures-no-results');
  await fillField(page, 'Search procedures', LONG_PROCEDURE_NAME);
  await pressButton(page, 'New custom procedure');
  await pressButton(page, 'Add procedure');
  await captureScreen(page, 'log-case-custom-procedure');
  await chooseOption(page.getByRole('dialog'), 'PPV');
  await pressButton(page, 'Add procedure');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'log-case-custom-procedure-chosen');
  await pressButton(page, 'Search or type');
  await captureScreen(page, 'log-case-procedures');
  await captureScrolled(page.getByRole('radio', {name: /^Intravitreal injection/}), 'log-case-procedures-clinic');
  await pressButton(page, `Edit ${LONG_PROCEDURE_NAME}`);
  await captureScreen(page, 'log-case-custom-procedure-edit');
  await pressButton(page, 'Remove from your list');
  await captureScreen(page, 'log-case-custom-procedure-remove');
});

test('repeating, saving and editing', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  await pressButton(page, 'See all');
  await captureScreen(page, 'recents');
  await getButton(page, /^Repeat /)
    .first()
    .click();
  const releaseLock = await holdStorageLock(page);
  await pressButton(page, 'Save');
  await captureScreen(page, 'log-case-saving');
  await releaseLock();
  await expect(getText(page, 'Synced')).toBeVisible();
  await captureScreen(page, 'case-detail-synced');

  await pressButton(page, 'Edit case');
  await fillField(page, 'Diagnosis', 'Optic pit maculopathy');
  await captureScreen(page, 'edit-case');
  await pressButton(page, 'Close');
  await captureScreen(page, 'edit-case-discard');
  await pressButton(page, 'Keep editing');
  await keepToastsOpen(page);
  await failStorageWrites(page, /Optic pit/);
  await pressButton(page, 'Save');
  await waitForToast(page, 'Couldn’t save on this device');
  await captureScreen(page, 'edit-case-save-failed');
});

test('bulk duplicate', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  await pressButton(page, 'See all');
  await getButton(page, /^PPV/).first().click();
  await pressButton(page, 'Bulk duplicate');
  await fillField(page, 'Copies', '10');
  await captureScreen(page, 'bulk-duplicate');
  await fillField(page, 'Copy 1 patient code', 'A-1');
  await fillField(page, 'Copy 2 patient code', 'a-1');
  await captureScrolled(getText(page, 'Copy 2'), 'bulk-duplicate-invalid');
  await fillField(page, 'Copy 2 patient code', 'A-2');
  const releaseLock = await holdStorageLock(page);
  await pressButton(page, 'Save 10 copies');
  await captureScreen(page, 'bulk-duplicate-saving');
  await keepToastsOpen(page);
  await releaseLock();
  await waitForToast(page, '10 copies saved');
  await captureScreen(page, 'bulk-duplicate-saved');
});
