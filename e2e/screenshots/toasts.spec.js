const {openTab, pressButton} = require('../support/actions');
const {captureScreen} = require('../support/captureScreen');
const {test} = require('../support/fixtures');
const {openSyncedApp} = require('../support/logbook');
const {keepToastsOpen, waitForToast} = require('../support/toasts');

test('a toast beside each kind of control', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');

  async function captureToast(name) {
    await waitForToast(page, '1 laser logged');
    await captureScreen(page, `toast-${name}`);
  }

  await keepToastsOpen(page);
  await openTab(page, 'Activity');
  await pressButton(page, /Lasers. Log one/);
  await pressButton(page, 'Add several');
  await captureToast('sheet');
  await pressButton(page, 'Close');
  await openTab(page, 'Dashboard');
  await captureToast('floating-button');
  await pressButton(page, 'Log case');
  await captureToast('footer');
});
