const {randomUUID} = require('node:crypto');
const {setTimeout} = require('node:timers/promises');
const {fillCaseForm, getButton, getText, openTab, pressButton} = require('../support/actions');
const {createApiSession} = require('../support/api');
const {OUTAGE} = require('../support/captureQueryStates');
const {captureScreen, captureScrolled} = require('../support/captureScreen');
const {expect, getAccount, signIn, test} = require('../support/fixtures');
const {captureTabs, openSyncedApp} = require('../support/logbook');

const PAGE_DELAY_MS = 5000;
const DAY_MS = 24 * 60 * 60 * 1000;
const LONG_DIAGNOSIS = 'Chronic mac-off RRD with grade C PVR, inferior star folds and 2 subretinal bands';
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
    diagnosis: LONG_DIAGNOSIS,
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

test('edits that another device replaced', async ({openApp, server}) => {
  const sendRequest = await createApiSession(server, 'maya');
  const {procedures, locations} = await sendRequest('GET', '/catalog');
  const [first, second, third] = (await sendRequest('GET', '/sync/pull')).cases;
  const buildConflict = (record, lostValues, updatedAt) => ({
    id: randomUUID(),
    collection: 'cases',
    recordId: record.id,
    lostValues,
    updatedAt,
  });
  const findOtherId = (items, id) => items.find((item) => item.id !== id).id;
  const conflicts = [
    buildConflict(
      first,
      {diagnosis: LONG_DIAGNOSIS, locationId: findOtherId(locations, first.locationId), privateNote: 'Go slower'},
      '2026-07-03T00:00:00.000Z',
    ),
    buildConflict(second, {deletedAt: second.updatedAt}, '2026-07-02T00:00:00.000Z'),
    buildConflict(
      third,
      {procedureId: findOtherId(procedures, third.procedureId), stepKeys: ['pfo', 'sf6'], surgeryDate: '2026-07-01'},
      '2026-07-01T00:00:00.000Z',
    ),
  ];
  await sendRequest('POST', '/sync/push', {conflicts});

  const page = await openSyncedApp(openApp, 'maya');
  await captureScreen(page, 'dashboard-edit-replaced');
  await pressButton(page, 'Review');
  await captureScreen(page, 'sync-status-edit-replaced');
  await captureScrolled(getButton(page, 'Delete again'), 'sync-status-deletion-replaced');
  await getButton(page, /Changed on two devices/)
    .first()
    .click();
  await expect(getText(page, 'An edit was replaced')).toBeVisible();
  await captureScreen(page, 'case-detail-edit-replaced');
  await pressButton(page, 'Done');
  await pressButton(page, 'Dismiss all');
  await captureScreen(page, 'sync-status-dismiss-all');
  await pressButton(page, 'Dismiss notices');
  await expect(getText(page, 'Edits that were replaced')).toBeHidden();
  await captureScreen(page, 'sync-status-synced');
});

test('a clock that is a day ahead', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();
  await expect(page.getByText(/clock is about a day ahead/)).toBeVisible();
  await captureScreen(page, 'dashboard-wrong-clock');
});
