const {chooseOption, getButton, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');
const {playToEnd} = require('../support/gamePlay');

/** Returns whether any script that `page` has loaded contains game rules. */
function hasLoadedGameCode(page) {
  return page.evaluate(async () => {
    const urls = performance
      .getEntriesByType('resource')
      .map(({name}) => name)
      .filter((url) => url.endsWith('.js'));
    const sources = await Promise.all(urls.map(async (url) => (await fetch(url)).text()));
    return sources.some((source) => source.includes('bestCombo'));
  });
}

test('the website loads game code only when the Break room opens', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: 'more'});
  await expect(getButton(page, /^Break room/)).toBeVisible();
  expect(await hasLoadedGameCode(page)).toBe(false);
  await pressButton(page, /^Break room/);
  await expect(getButton(page, /^Laser the Tear/)).toBeVisible();
  expect(await hasLoadedGameCode(page)).toBe(true);
});

test('a score made offline reaches the global board after the user has left the Break room', async ({openApp}) => {
  const phone = await openApp({user: 'noor', path: 'break-room', hasTouch: true});
  await expect(getButton(phone, /^Laser the Tear/)).toBeVisible();
  await phone.context().setOffline(true);
  await pressButton(phone, /^Laser the Tear/);
  await pressButton(phone, 'Start');
  const score = await playToEnd(phone, 'laser_tear');
  await pressButton(phone, 'Share');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Back');

  const upload = phone.waitForResponse((response) => response.url().endsWith('/scores') && response.status() === 204);
  await phone.context().setOffline(false);
  await upload;

  const otherProgram = await openApp({user: 'owen', path: 'break-room/scores'});
  await chooseOption(otherProgram, 'All programs');
  await expect(
    otherProgram.getByRole('group', {name: `Noor Haddad · Lakeside Retina Fellowship · ${score}`}),
  ).toBeVisible();
});

test('a game can be started and played from the keyboard', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: 'break-room/play/laser_tear'});
  await getButton(page, 'Start').press('Enter');
  await expect(page.getByRole('application')).toBeFocused();
  await expect(async () => {
    await page.keyboard.press('Space');
    expect(await page.getByTestId('Score').textContent()).toBe('10');
  }).toPass({timeout: 8000});
});
