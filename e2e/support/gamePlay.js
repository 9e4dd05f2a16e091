// Plays the Break room games in real time with touch events, from the positions of the sprites on the page.
const {getButton} = require('./actions');
const {expect} = require('./fixtures');

const GAME_TITLES = {laser_tear: 'Laser the Tear', floater_flap: 'Floater Flap', bubble_tamponade: 'Bubble Tamponade'};

const LASER_TAP_INTERVAL_MS = 280;
const POLL_INTERVAL_MS = 40;
// Distances are in CSS pixels at the phone viewport.
const FLAP_OPTIONS = {intervalMs: 150, strandClearance: 22, flapDepth: 10};
const BUOYANCY_CORRECTION = 25;
const DRAG_SMOOTHING = 0.3;

/** Returns the centers of the sprites by test id, or null unless a round is running. */
function readSprites(page) {
  return page.evaluate(() => {
    const surface = document.querySelector('[role=application][tabindex="0"]');
    const sprites = {};
    const elements = [...(surface?.querySelectorAll('[data-testid]') ?? [])];
    for (const element of elements.filter(({style}) => style.opacity !== '0')) {
      const {x, y, width, height} = element.getBoundingClientRect();
      (sprites[element.dataset.testid] ??= []).push({x: x + width / 2, y: y + height / 2});
    }
    return surface && sprites;
  });
}

function createLaserPlayer(page) {
  return async ({'laser-guide': [guide]}) => {
    await page.touchscreen.tap(guide.x, guide.y);
    await page.waitForTimeout(LASER_TAP_INTERVAL_MS);
  };
}

/** Runs in the page until the round ends, because a round trip to Playwright is too slow to time a flap. */
async function flapThroughGaps({intervalMs, strandClearance, flapDepth}) {
  const surface = document.querySelector('[role=application]');
  const listCenters = (testId) =>
    [...surface.querySelectorAll(`[data-testid=${testId}]`)]
      .filter(({style}) => style.opacity !== '0')
      .map((element) => element.getBoundingClientRect())
      .map(({x, y, width, height}) => ({x: x + width / 2, y: y + height / 2}));
  let nextFlapTime = 0;
  while (surface.tabIndex === 0) {
    const time = await new Promise(requestAnimationFrame);
    const [floater] = listCenters('floater');
    const getNextY = (testId) => listCenters(testId).find((strand) => strand.x > floater.x - strandClearance).y;
    if (time >= nextFlapTime && floater.y > (getNextY('upper-strand') + getNextY('lower-strand')) / 2 + flapDepth) {
      const changedTouches = [new Touch({identifier: 0, target: surface, clientX: floater.x, clientY: floater.y})];
      surface.dispatchEvent(new TouchEvent('touchstart', {bubbles: true, changedTouches, touches: changedTouches}));
      surface.dispatchEvent(new TouchEvent('touchend', {bubbles: true, changedTouches}));
      nextFlapTime = time + intervalMs;
    }
  }
}

function createFloaterPlayer(page) {
  return () => page.evaluate(flapThroughGaps, FLAP_OPTIONS);
}

function createBubblePlayer(_page, drag) {
  return async ({bubble: [bubble], 'retinal-break': [target] = [bubble]}) => {
    const {x, y} = drag.point ?? bubble;
    const smoothing = drag.point ? DRAG_SMOOTHING : 0;
    await drag.moveTo({x: x + (target.x - x) * smoothing, y: y + (target.y + BUOYANCY_CORRECTION - y) * smoothing});
  };
}

/** Playwright's touchscreen can only tap, so a drag uses the DevTools protocol. */
async function createTouchDrag(page) {
  const session = await page.context().newCDPSession(page);
  const drag = {
    point: null,
    async moveTo(point) {
      await session.send('Input.dispatchTouchEvent', {
        type: drag.point ? 'touchMove' : 'touchStart',
        touchPoints: [point],
      });
      drag.point = point;
    },
    async release() {
      if (drag.point) {
        await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
      }
    },
  };
  return drag;
}

const PLAYER_FACTORIES = {
  laser_tear: createLaserPlayer,
  floater_flap: createFloaterPlayer,
  bubble_tamponade: createBubblePlayer,
};

const waitUntilRunning = (page) => expect(page.getByRole('application')).toHaveAttribute('tabindex', '0');

/** Plays a round whose countdown has started, and returns the score on the result screen. The page needs `hasTouch`. */
async function playToEnd(page, gameId) {
  const drag = await createTouchDrag(page);
  const playStep = PLAYER_FACTORIES[gameId](page, drag);
  await waitUntilRunning(page);
  for (let sprites = await readSprites(page); sprites; sprites = await readSprites(page)) {
    await playStep(sprites);
    await page.waitForTimeout(POLL_INTERVAL_MS);
  }
  await drag.release();
  await expect(getButton(page, 'Play again')).toBeVisible();
  return page.getByRole('heading', {name: /^Score:/}).textContent();
}

module.exports = {GAME_TITLES, playToEnd, waitUntilRunning};
