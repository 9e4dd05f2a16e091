const fs = require('node:fs/promises');
const {getButton, openTab, pressButton} = require('./actions');
const {captureScreen} = require('./captureScreen');
const {expect} = require('./fixtures');

/** Opens the Dashboard of the demo fellow `user`, and waits until their log has downloaded. */
async function openSyncedApp(openApp, user, options) {
  const page = await openApp({user, ...options});
  await expect(getButton(page, 'Sync status: Synced')).toBeVisible();
  return page;
}

/** Opens the log of the demo fellow Maya as her director. */
async function openFellowLog(openApp) {
  const page = await openApp({user: 'ada', path: 'fellows'});
  await pressButton(page, /Maya Raman/);
  return page;
}

/** Drags the list row `locator` to the left, and waits until its actions appear. */
async function swipeLeft(locator) {
  const page = locator.page();
  const {x, y, width, height} = await locator.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 180, y + height / 2, {steps: 10});
  await page.mouse.up();
  await expect(getButton(page, 'Hide actions')).toBeVisible();
}

/** Returns the text of the whole log's CSV export. */
async function exportLog(page) {
  await openTab(page, 'Cases');
  await pressButton(page, 'Export and import');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export CSV')]);
  return fs.readFile(await download.path(), 'utf8');
}

/** Captures each of a fellow's logbook tabs as `<tab>-<state>`. */
async function captureTabs(page, state) {
  for (const tab of ['Dashboard', 'Cases', 'Activity', 'Stats']) {
    await openTab(page, tab);
    await captureScreen(page, `${tab.toLowerCase()}-${state}`);
  }
}

module.exports = {captureTabs, exportLog, openFellowLog, openSyncedApp, swipeLeft};
