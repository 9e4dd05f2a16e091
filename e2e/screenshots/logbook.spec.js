const {setTimeout} = require('node:timers/promises');
const {chooseOption, fillField, getButton, openTab, pressButton} = require('../support/actions');
const {capturePdf} = require('../support/capturePdf');
const {captureScreen} = require('../support/captureScreen');
const {expect, getAccount, signIn, test} = require('../support/fixtures');

const TABS = ['Dashboard', 'Cases', 'Activity', 'Stats'];

async function openSyncedApp(openApp, user) {
  const page = await openApp({user});
  await expect(getButton(page, 'Sync status: Synced')).toBeVisible();
  return page;
}

async function captureTabs(page, state) {
  for (const tab of TABS) {
    await openTab(page, tab);
    await captureScreen(page, `${tab.toLowerCase()}-${state}`);
  }
}

test('tabs of a first-year fellow', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  await captureTabs(page, 'filled');
  await pressButton(page, /^Scleral buckle/);
  await captureScreen(page, 'requirement');
  await pressButton(page, 'Back');
  await page.getByRole('table').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats-tables');
  await page.context().setOffline(true);
  await captureTabs(page, 'no-connection');
});

test('tabs of an empty log', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'noor');
  await captureTabs(page, 'empty');
  await pressButton(page, 'Share PDF');
  await capturePdf(page, 'summary-empty');
});

test('tabs during the first download', async ({openApp}) => {
  const page = await openApp();
  await page.route('**/sync/pull*', async (route) => {
    await setTimeout(5000);
    await route.fulfill({json: {nextCursor: '', hasMore: true, syncEpoch: 'epoch'}});
  });
  await signIn(page, getAccount('maya'));
  await captureTabs(page, 'loading');
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('a complete log of about 1,000 cases', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'elena');
  await openTab(page, 'Stats');
  await captureScreen(page, 'stats-graduate');
  await pressButton(page, 'Share PDF');
  await capturePdf(page, 'summary-graduate');
});

test('search and export', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  await openTab(page, 'Cases');
  await pressButton(page, 'Dates filter: All');
  await captureScreen(page, 'cases-dates');
  await chooseOption(page, 'Last month');
  await captureScreen(page, 'cases-filtered');
  await pressButton(page, 'Export and import');
  await captureScreen(page, 'cases-menu');
  await pressButton(page, 'Close');
  await fillField(page, 'Search cases', 'glaucoma');
  await captureScreen(page, 'cases-no-results');
});

test('fast entry', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  await pressButton(page, 'See all');
  await captureScreen(page, 'recents');
  await page.getByRole('button', {name: /^PPV/}).first().click();
  await pressButton(page, 'Bulk duplicate');
  await fillField(page, 'Copies', '3');
  await fillField(page, 'Copy 1 patient code', 'A-1');
  await fillField(page, 'Copy 2 patient code', 'a-1');
  await captureScreen(page, 'bulk-duplicate');
});

test('activities', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  await openTab(page, 'Activity');
  await pressButton(page, 'Add several');
  await captureScreen(page, 'activity-add-several');
  await pressButton(page, 'Add 10 injections');
  await pressButton(page, 'See all');
  await captureScreen(page, 'activity-history');
  await pressButton(page, /^Delete from 1\d injections/);
  await captureScreen(page, 'activity-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, /Lasers. Log one/);
  await captureScreen(page, 'activity-undo');
});
