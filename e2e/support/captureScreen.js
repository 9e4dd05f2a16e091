const path = require('node:path');
const axe = require('axe-core');
const {getText} = require('./actions');
const {expect, PHONE_VIEWPORT, WIDE_VIEWPORT} = require('./fixtures');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const VIEWPORTS = [WIDE_VIEWPORT, {width: 320, height: 640}, PHONE_VIEWPORT];
// SCREENSHOTS='log-case.*390.light' captures only the matching file names.
const FILE_NAME_FILTER = new RegExp(process.env.SCREENSHOTS ?? '');
const LAYOUT_DELAY_MS = 100;

async function listSeriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(`${axe.source}; null`);
  }
  const violations = await page.evaluate(
    async () => (await window.axe.run({resultTypes: ['violations'], iframes: false})).violations,
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

/**
 * Saves the current state of `page` as screenshots/<name>.<width>.<scheme>.png at each width, light and dark.
 * `prepareLayout` runs after each resize. A serious accessibility violation fails the test.
 */
async function captureScreen(page, name, prepareLayout = () => {}) {
  const originalViewport = page.viewportSize();
  await page.mouse.move(0, 0);
  for (const viewport of VIEWPORTS) {
    for (const colorScheme of ['dark', 'light']) {
      const fileName = `${name}.${viewport.width}.${colorScheme}.png`;
      if (!FILE_NAME_FILTER.test(fileName)) {
        continue;
      }
      await page.setViewportSize(viewport);
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await prepareLayout();
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, fileName),
        animations: 'disabled',
      });
      // One audit per color scheme covers both layouts.
      if (viewport === (colorScheme === 'dark' ? WIDE_VIEWPORT : PHONE_VIEWPORT)) {
        expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
      }
    }
  }
  await page.setViewportSize(originalViewport);
}

/** Like captureScreen, with `locator` scrolled to the `block` position of the viewport at every width. */
function captureScrolled(locator, name, block = 'center') {
  return captureScreen(locator.page(), name, async () => {
    await locator.evaluate((element, options) => element.scrollIntoView(options), {block});
    await locator.page().waitForTimeout(LAYOUT_DELAY_MS);
  });
}

/** Captures `page` with the last element whose whole text is `text` at the top. */
const captureScrolledToText = (page, text, name) => captureScrolled(getText(page, text).last(), name, 'start');

module.exports = {captureScreen, captureScrolled, captureScrolledToText, OUTPUT_DIRECTORY};
