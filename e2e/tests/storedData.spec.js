const version1 = require('../../testing/storage/version1.json');
const {fillCaseForm, getButton, getText, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');

/** Returns the browser state of schema version 1. Only a user with the CSRF cookie stays signed in. */
function buildStorageState(origin) {
  const records = Object.entries(version1).map(([key, value]) => ({key, value}));
  const stores = [{name: 'entries', autoIncrement: false, indexes: [], records}];
  return {
    cookies: [{name: 'csrf_refresh_token', value: 'token', url: origin}],
    origins: [{origin, localStorage: [], indexedDB: [{name: 'plana', version: 1, stores}]}],
  };
}

test('the website opens a database of schema version 1 while the API is unreachable', async ({browser, server}) => {
  const page = await browser.newPage({storageState: buildStorageState(server.url)});
  await page.route('**/auth/refresh', (route) => route.abort());
  await page.goto(`${server.url}/app/dashboard`);
  await expect(getButton(page, /Retinal dialysis/)).toBeVisible();
  await expect(getButton(page, /Giant tear/)).toBeVisible();
  await page.close();
});

test('a pending case uploads after the browser evicts the database of an open tab', async ({openApp, server}) => {
  const page = await openApp({user: 'noor', path: 'log'});
  await fillCaseForm(page, {diagnosis: 'Giant tear'});
  await page.context().setOffline(true);
  await pressButton(page, 'Save');
  await expect(getText(page, 'Pending')).toBeVisible();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {origin: server.url, storageTypes: 'indexeddb'});
  await page.context().setOffline(false);
  await expect(getText(page, 'Synced')).toBeVisible();
  await page.goto('cases');
  await expect(getButton(page, /Giant tear/)).toBeVisible();
});
