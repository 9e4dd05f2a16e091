const {chooseOption, getButton, getText, pressButton} = require('../support/actions');
const {captureScreen, captureScrolled} = require('../support/captureScreen');
const {expect, test} = require('../support/fixtures');
const {GAME_TITLES, playToEnd, waitUntilRunning} = require('../support/gamePlay');
const {dropTimeouts} = require('../support/timers');

const CHUNK_URL = '**/assets/breakRoom.*';
const LEADERBOARD_URL = '**/scores/leaderboard?*';
const COUNTDOWN_STEP_MS = 700;

for (const [gameId, title] of Object.entries(GAME_TITLES)) {
  test(title, async ({openApp}) => {
    const name = `game-${gameId.replace('_', '-')}`;
    const page = await openApp({
      user: 'noor',
      path: `break-room/play/${gameId}`,
      hasTouch: true,
      reducedMotion: 'no-preference',
    });
    await expect(getButton(page, 'Start')).toBeVisible();
    await captureScreen(page, `${name}-intro`);
    await pressButton(page, 'Start');
    const round = playToEnd(page, gameId);
    await expect(page.getByTestId('Time')).toHaveText(/0:2\d/, {timeout: 180_000});
    // A tap that was aimed before a resize must not press Pause or the side menu.
    const buttonStyle = await page.addStyleTag({content: 'button, button * {pointer-events: none !important}'});
    await captureScreen(page, `${name}-playing`);
    await buttonStyle.evaluate((element) => element.remove());
    await round;
    await captureScreen(page, `${name}-result`);
    await pressButton(page, 'Play again');
    await waitUntilRunning(page);
    await pressButton(page, 'Pause');
    await captureScreen(page, `${name}-paused`);
    await dropTimeouts(page, COUNTDOWN_STEP_MS);
    await pressButton(page, 'Resume');
    await captureScreen(page, `${name}-countdown`);
    await expect(page.getByRole('alert')).toHaveText('3');
  });
}

test('menu', async ({openApp}) => {
  const page = await openApp({user: 'tomas', path: 'more'});
  const chunkRoute = new Promise((resolve) => page.route(CHUNK_URL, resolve, {times: 1}));
  await page.goto('break-room', {waitUntil: 'commit'});
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await captureScreen(page, 'break-room-loading');
  await (await chunkRoute).abort();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'break-room-error');
  await pressButton(page, 'Retry');
  await expect(getButton(page, /^Laser the Tear.*Best/)).toBeVisible();
  await captureScreen(page, 'break-room');
  await page.context().setOffline(true);
  await page.getByRole('switch', {name: 'Show me on the boards'}).click();
  await captureScrolled(getText(page, /^Saved on this device/), 'break-room-offline');
});

test('high scores', async ({openApp}) => {
  const page = await openApp({user: 'tomas', path: 'break-room/scores'});
  await expect(getText(page, 'Tomás Bianchi (you)')).toBeVisible();
  await captureScreen(page, 'high-scores');

  await page.route(LEADERBOARD_URL, (route) => route.fulfill({json: {items: [], ownEntry: null}}));
  await chooseOption(page, 'Floater Flap');
  await expect(getText(page, 'No scores yet')).toBeVisible();
  await captureScreen(page, 'high-scores-empty');

  const entry = {
    rank: 1,
    displayName: 'Maximiliana Featherstonehaugh-Villanueva',
    programName: 'University of the Northern Plains Vitreoretinal Surgery Fellowship',
    score: 18_650,
    isOwn: false,
  };
  const ownEntry = {...entry, rank: 134, displayName: 'Tomás Bianchi', score: 450, isOwn: true};
  await page.route(LEADERBOARD_URL, (route) => route.fulfill({json: {items: [entry], ownEntry}}));
  await chooseOption(page, 'All programs');
  await expect(getText(page, 'Tomás Bianchi (you)')).toBeVisible();
  await captureScreen(page, 'high-scores-long-text');

  await page.route(LEADERBOARD_URL, () => {});
  await chooseOption(page, 'Bubble Tamponade');
  await captureScreen(page, 'high-scores-loading');

  await page.route(LEADERBOARD_URL, (route) => route.fulfill({status: 500}));
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'high-scores-error');

  await page.context().setOffline(true);
  await pressButton(page, 'Retry');
  await expect(getText(page, 'You’re offline')).toBeVisible();
  await captureScreen(page, 'high-scores-offline');
});
