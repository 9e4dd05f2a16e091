const {getText, pressButton} = require('./actions');
const {captureScreen} = require('./captureScreen');
const {expect} = require('./fixtures');

const OUTAGE = {status: 503, json: {code: 'database_unavailable', message: 'Plana is unavailable. Try again shortly.'}};

/** Reloads `page`, and captures it while the request to `apiPath` loads, after it fails, and offline. */
async function captureQueryStates(page, name, apiPath) {
  let startOutage;
  const outageStart = new Promise((resolve) => (startOutage = resolve));
  await page.route(
    (url) => url.pathname === apiPath,
    (route) => outageStart.then(() => route.fulfill(OUTAGE)),
  );
  await page.reload();
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  startOutage();
  await expect(getText(page, 'Couldn’t load this')).toBeVisible();
  await captureScreen(page, `${name}-error`);

  await page.context().setOffline(true);
  await pressButton(page, 'Retry');
  await expect(getText(page, 'You’re offline')).toBeVisible();
  await captureScreen(page, `${name}-offline`);
}

module.exports = {captureQueryStates};
