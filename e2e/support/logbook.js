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

module.exports = {captureTabs, exportLog, openSyncedApp};
