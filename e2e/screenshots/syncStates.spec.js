const {setTimeout} = require('node:timers/promises');
const {fillCaseForm, fillField, getButton, getText, openTab, pressButton} = require('../support/actions');
const {OUTAGE} = require('../support/captureQueryStates');
const {captureScreen} = require('../support/captureScreen');
const {expect, getAccount, signIn, test} = require('../support/fixtures');
const {captureTabs, openSyncedApp} = require('../support/logbook');

const PAGE_DELAY_MS = 5000;
const STACK_SCREEN_PATHS = {
  'case-detail': 'cases/unknown',
  recents: 'recents',
  'activity-history': 'activity/history',
  requirement: 'stats/vitrectomy',
};

/** Signs in as a fellow whose downloads `handlePull(route)` answers. */
async function startFirstDownload(openApp, handlePull) {
  const page = await openApp();
  await page.route('**/sync/pull*', handlePull);
  await signIn(page, getAccount('maya'));
  return page;
}

async function captureStackScreens(page, state, stateLocator) {
  for (const [name, path] of Object.entries(STACK_SCREEN_PATHS)) {
    await page.goto(path);
    await expect(stateLocator).toBeVisible();
    await captureScreen(page, `${name}-${state}`);
  }
}

test('a slow first download', async ({openApp}) => {
  // An endless series of empty pages keeps the download running without a request timeout.
  const page = await startFirstDownload(openApp, async (route) => {
    await setTimeout(PAGE_DELAY_MS);
    await route.fulfill({json: {nextCursor: '', hasMore: true, syncEpoch: 'epoch'}});
  });
  await captureTabs(page, 'loading');
  await captureStackScreens(page, 'loading', page.getByRole('progressbar', {name: 'Loading'}));
  await page.goto('import');
  await expect(getButton(page, 'Choose a spreadsheet')).toBeDisabled();
  await captureScreen(page, 'import-disabled');
  await page.goto('sync');
  await expect(getText(page, 'Syncing')).toBeVisible();
  await captureScreen(page, 'sync-status-syncing');
  await page.goto('log');
  await fillCaseForm(page);
  await pressButton(page, 'Save');
  await pressButton(page, 'Done');
  await openTab(page, 'Cases');
  await captureScreen(page, 'cases-partly-downloaded');
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('a failed first download', async ({openApp}) => {
  const page = await startFirstDownload(openApp, (route) => route.fulfill(OUTAGE));
  await captureStackScreens(page, 'error', getText(page, 'Couldn’t download your log'));
  await page.goto('sync');
  await expect(getText(page, 'Not synced')).toBeVisible();
  await captureScreen(page, 'sync-status-error');
  await pressButton(page, 'Back');
  await captureTabs(page, 'error');
  await page.context().setOffline(true);
  await openTab(page, 'Dashboard');
  await expect(getText(page, 'You’re offline')).toBeVisible();
  await captureScreen(page, 'dashboard-not-downloaded');
});

test('a pending case that the server refuses', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: 'cases'});
  await expect(getText(page, 'Your log starts here')).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, 'Log your first case');
  await captureScreen(page, 'log-case-empty');
  await fillCaseForm(page, {
    diagnosis: 'Chronic mac-off RRD with grade C PVR, inferior star folds and 2 subretinal bands',
    attendingName: 'Dr. Maximiliana Featherstonehaugh-Villanueva',
  });
  await pressButton(page, 'Save');
  await captureScreen(page, 'case-detail-pending');
  await pressButton(page, 'Delete case');
  await captureScreen(page, 'case-detail-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Done');
  await captureScreen(page, 'cases-offline');
  await openTab(page, 'Dashboard');
  await pressButton(page, 'Sync status: Offline');
  await captureScreen(page, 'sync-status-offline');
  await pressButton(page, 'Back');
  await openTab(page, 'Cases');

  const refusal = {code: 'invalid_input', message: 'The date is before your fellowship started.'};
  await page.route('**/sync/push', (route) => route.fulfill({status: 422, json: refusal}));
  await page.context().setOffline(false);
  await expect(getText(page, '1 case couldn’t sync.')).toBeVisible();
  await captureScreen(page, 'cases-refused');
  await openTab(page, 'Dashboard');
  await captureScreen(page, 'dashboard-refused');
  await pressButton(page, 'Review');
  await captureScreen(page, 'sync-status-refused');
  await pressButton(page, /^PPV for RD/);
  await captureScreen(page, 'case-detail-refused');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'edit-case-refused');
});

test('an offline edit that another device replaces', async ({openApp}) => {
  async function editDiagnosis(device, diagnosis) {
    await openTab(device, 'Cases');
    await getButton(device, /^PPV/).first().click();
    await pressButton(device, 'Edit case');
    await fillField(device, 'Diagnosis', diagnosis);
    await pressButton(device, 'Save');
  }

  const [page, otherDevice] = [await openSyncedApp(openApp, 'maya'), await openSyncedApp(openApp, 'maya')];
  await page.context().setOffline(true);
  await editDiagnosis(page, 'Giant tear');
  await pressButton(page, 'Done');
  await editDiagnosis(otherDevice, 'Retinal dialysis');
  await expect(getText(otherDevice, 'Synced')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getButton(page, 'Review')).toBeVisible();
  await captureScreen(page, 'cases-edit-replaced');
  await pressButton(page, 'Review');
  await captureScreen(page, 'sync-status-edit-replaced');
  await pressButton(page, 'Dismiss');
  await expect(getButton(page, 'Dismiss')).toBeHidden();
  await captureScreen(page, 'sync-status-synced');
});
