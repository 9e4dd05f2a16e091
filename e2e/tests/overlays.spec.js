const {getButton, openTab, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');
const {openSyncedApp} = require('../support/logbook');
const {keepToastsOpen} = require('../support/toasts');

test('a tap at the Log button’s position opens Log case while Undo is shown', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  const {x, y, width, height} = await getButton(page, 'Log case').boundingBox();
  await keepToastsOpen(page);
  await openTab(page, 'Activity');
  await pressButton(page, /Lasers. Log one/);
  await openTab(page, 'Dashboard');
  await expect(getButton(page, 'Undo')).toBeVisible();
  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(page).toHaveURL('log');
});

test('dragging a sheet down closes it', async ({openApp}) => {
  const page = await openApp({user: 'maya', path: 'more', reducedMotion: 'no-preference'});
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('heading').hover();
  await page.mouse.down();
  await page.mouse.move(150, page.viewportSize().height - 10, {steps: 5});
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
});
