const {captureWithText} = require('./captureFormStates');

const SCROLL_INTERVAL_MS = 20;

/** Runs in the page. It finds the element on every tick, because a change of layout can replace it. */
function startScrolling({text, intervalMs}) {
  return setInterval(() => {
    const elements = [...document.querySelectorAll('main *')];
    elements.findLast((element) => element.textContent === text)?.scrollIntoView({block: 'start'});
  }, intervalMs);
}

/** Captures `page` with the element whose whole text is `text` scrolled to the top, at every width. */
async function captureScrolledToText(page, text, name) {
  const timerId = await page.evaluate(startScrolling, {text, intervalMs: SCROLL_INTERVAL_MS});
  await captureWithText(page, text, name);
  await page.evaluate((id) => clearInterval(id), timerId);
}

module.exports = {captureScrolledToText};
