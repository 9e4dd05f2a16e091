// Plays the Break room games in real time with touch events, from the positions of the sprites on the page.
const timers = require('node:timers/promises');
const {getButton} = require('./actions');
const {expect} = require('./fixtures');

const GAME_TITLES = {laser_tear: 'Laser the Tear', floater_flap: 'Floater Flap', bubble_tamponade: 'Bubble Tamponade'};

const LASER_TAP_INTERVAL_MS = 320;
const POLL_INTERVAL_MS = 40;
// Distances are in CSS pixels at the phone viewport.
const FLAP_OPTIONS = {intervalMs: 150, pollIntervalMs: 30, strandClearance: 22, flapDepth: 10};
const BUOYANCY_CORRECTION = 25;
const DRAG_SMOOTHING = 0.3;

/** Runs in the page. It finds the sprites once, because the frame-time benchmark includes the player's work. */
function installSpriteReader() {
  const surface = document.querySelector('[role=application]');
  const sprites = Object.groupBy(surface.querySelectorAll('[data-testid]'), (element) => element.dataset.testid);
  /** Returns the centers of the visible sprites with `testId`, or null unless the round is running. */
  window.listSpriteCenters = (testId) =>
    surface.tabIndex === 0
      ? sprites[testId]
          .filter(({style}) => style.opacity !== '0')
          .map((element) => element.getBoundingClientRect())
          .map(({x, y, width, height}) => ({x: x + width / 2, y: y + height / 2}))
      : null;
}

/** Unlike page.evaluate, this runs none of Playwright's code in the page. */
async function readSpriteCenters(session, testId) {
  const expression = `listSpriteCenters('${testId}')`;
  return (await session.send('Runtime.evaluate', {expression, returnByValue: true})).result.value;
}

/** Calls `playStep(centers)` with the sprites of `testId`, at intervals, until the round ends. */
async function pollSprites(session, testId, intervalMs, playStep) {
  let centers = await readSpriteCenters(session, testId);
  while (centers) {
    await playStep(centers);
    await timers.setTimeout(intervalMs);
    centers = await readSpriteCenters(session, testId);
  }
}

function playLaserTear(page, session) {
  return pollSprites(session, 'laser-guide', LASER_TAP_INTERVAL_MS, ([{x, y}]) => page.touchscreen.tap(x, y));
}

/** Runs in the page until the round ends, because a round trip to Playwright is too slow to time a flap. */
async function flapThroughGaps({intervalMs, pollIntervalMs, strandClearance, flapDepth}) {
  const surface = document.querySelector('[role=application]');
  while (surface.tabIndex === 0) {
    const [floater] = window.listSpriteCenters('floater');
    const getNextY = (testId) => window.listSpriteCenters(testId).find(({x}) => x > floater.x - strandClearance).y;
    const isLow = floater.y > (getNextY('upper-strand') + getNextY('lower-strand')) / 2 + flapDepth;
    if (isLow) {
      const changedTouches = [new Touch({identifier: 0, target: surface, clientX: floater.x, clientY: floater.y})];
      surface.dispatchEvent(new TouchEvent('touchstart', {bubbles: true, changedTouches, touches: changedTouches}));
      surface.dispatchEvent(new TouchEvent('touchend', {bubbles: true, changedTouches}));
    }
    await new Promise((resolve) => setTimeout(resolve, isLow ? intervalMs : pollIntervalMs));
  }
}

const playFloaterFlap = (page) => page.evaluate(flapThroughGaps, FLAP_OPTIONS);

/** Playwright's touchscreen can only tap, so a drag uses the DevTools protocol. */
async function playBubbleTamponade(_page, session) {
  const sendTouch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', {type, touchPoints});
  const [point] = await readSpriteCenters(session, 'bubble');
  await sendTouch('touchStart', point);
  await pollSprites(session, 'retinal-break', POLL_INTERVAL_MS, async ([target]) => {
    if (target) {
      point.x += (target.x - point.x) * DRAG_SMOOTHING;
      point.y += (target.y + BUOYANCY_CORRECTION - point.y) * DRAG_SMOOTHING;
      await sendTouch('touchMove', point);
    }
  });
  await sendTouch('touchEnd');
}

const PLAYERS = {laser_tear: playLaserTear, floater_flap: playFloaterFlap, bubble_tamponade: playBubbleTamponade};

const waitUntilRunning = (page) => expect(page.getByRole('application')).toHaveAttribute('tabindex', '0');

/** Plays a round whose countdown has started, and returns the score on the result screen. The page needs `hasTouch`. */
async function playToEnd(page, gameId) {
  const session = await page.context().newCDPSession(page);
  await waitUntilRunning(page);
  await page.evaluate(installSpriteReader);
  await PLAYERS[gameId](page, session);
  await expect(getButton(page, 'Play again')).toBeVisible();
  return page.getByRole('heading', {name: /^Score:/}).textContent();
}

module.exports = {GAME_TITLES, playToEnd, waitUntilRunning};
