const {pressButton} = require('./actions');
const {captureScreen} = require('./captureScreen');
const {expect} = require('./fixtures');

const OUTAGE = {status: 503, json: {code: 'database_unavailable', message: 'Plana is unavailable. Try again shortly.'}};

/** Calls `openView`, and captures `page` while the request to `apiPath` loads, after it fails, and offline. */
async function captureQueryStates(page, name, apiPath, openView = () => page.reload()) {
  let startOutage;
  const outageStart = new Promise((resolve) => (startOutage = resolve));
  await page.route(
    (url) => url.pathname === apiPath,
    (route) => outageStart.then(() => route.fulfill(OUTAGE)),
  );
  await openView();
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  startOutage();
  await expect(page.getByRole('heading', {name: 'Couldn’t load this'})).toBeVisible();
  await captureScreen(page, `${name}-error`);

  await page.context().setOffline(true);
  await pressButton(page, 'Retry');
  await expect(page.getByRole('heading', {name: 'You’re offline'})).toBeVisible();
  await captureScreen(page, `${name}-offline`);
}

module.exports = {captureQueryStates, OUTAGE};
