const {captureScreen} = require('./captureScreen');

const SCROLL_INTERVAL_MS = 20;

/** Like captureScreen, with `locator` in view at every width. A resize would otherwise move it out of the viewport. */
async function captureScrolled(locator, name) {
  const page = locator.page();
  const timerId = await locator.evaluate(
    (element, intervalMs) => setInterval(() => element.scrollIntoView({block: 'center'}), intervalMs),
    SCROLL_INTERVAL_MS,
  );
  await captureScreen(page, name);
  await page.evaluate((id) => clearInterval(id), timerId);
}

module.exports = {captureScrolled};
