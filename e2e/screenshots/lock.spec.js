// The released website has no lock, so this file builds the development entry point, which simulates Face ID.
const {execFileSync} = require('node:child_process');
const path = require('node:path');
const {ROOT_DIRECTORY} = require('../../dev/serverEnvironment');
const {fillField, getButton, getText, pressButton} = require('../support/actions');
const {captureScreen, captureScrolled} = require('../support/captureScreen');
const {expect, test} = require('../support/fixtures');

const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/web-development');

test.beforeAll(() => {
  const options = '--config web/webpack.config.js --mode development --entry-reset --entry ./dev/index.web.js';
  execFileSync('npx', ['webpack', ...options.split(' '), '--output-path', BUILD_DIRECTORY], {cwd: ROOT_DIRECTORY});
});

function serveDevelopmentBuild(route) {
  const filePath = new URL(route.request().url()).pathname.replace('/app/', '');
  return route.fulfill({path: path.join(BUILD_DIRECTORY, filePath.startsWith('assets/') ? filePath : 'index.html')});
}

function hidePage() {
  Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
  document.dispatchEvent(new Event('visibilitychange'));
}

test('biometric lock', async ({openApp}) => {
  const page = await openApp({user: 'maya', path: 'more'});
  await page.route('**/app/**', serveDevelopmentBuild);
  await page.reload();
  await expect(getButton(page, 'Use Face ID')).toBeVisible();
  await captureScreen(page, 'lock-offer');
  // Playwright cancels every later dialog.
  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Use Face ID');
  await captureScrolled(page.getByRole('switch', {name: 'Lock with Face ID', checked: true}), 'lock-enabled');
  await page.evaluate(hidePage);
  await captureScreen(page, 'lock-app-switcher');

  await page.reload();
  await expect(getButton(page, 'Unlock')).toBeVisible();
  await captureScreen(page, 'lock-password');
  await fillField(page, 'Password', 'incorrect');
  await pressButton(page, 'Unlock');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'lock-wrong-password');
  await page.context().setOffline(true);
  await pressButton(page, 'Unlock');
  await expect(getText(page, /needs a connection/)).toBeVisible();
  await captureScreen(page, 'lock-offline');
});
