const {getButton, pressButton} = require('./actions');
const {OUTAGE} = require('./captureQueryStates');
const {captureScreen} = require('./captureScreen');
const {expect} = require('./fixtures');

/** Captures `page` once it shows `text`. */
async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();
  await captureScreen(page, name);
}

/** Captures the sheet that `buttonName` opens, and closes it. */
async function captureSheet(page, buttonName, name) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, name);
  await pressButton(page, 'Close');
}

/** Presses `buttonName`, and captures the form while its write to `apiPath` is pending and after it fails. */
async function captureSubmitStates(page, {name, buttonName, apiPath}) {
  const matchUrl = (url) => url.pathname.startsWith(apiPath);
  let startOutage;
  const outageStart = new Promise((resolve) => (startOutage = resolve));
  await page.route(matchUrl, (route) =>
    route.request().method() === 'GET' ? route.fallback() : outageStart.then(() => route.fulfill(OUTAGE)),
  );
  await pressButton(page, buttonName);
  await expect(getButton(page, buttonName)).toBeDisabled();
  await captureScreen(page, `${name}-saving`);

  startOutage();
  await captureWithText(page, OUTAGE.json.message, `${name}-failed`);
  await page.unroute(matchUrl);
}

module.exports = {captureSheet, captureSubmitStates, captureWithText};
