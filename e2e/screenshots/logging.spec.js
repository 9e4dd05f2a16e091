const {chooseOption, fillCaseForm, fillField, getText, pressButton} = require('../support/actions');
const {captureScreen} = require('../support/captureScreen');
const {expect, test} = require('../support/fixtures');

test('sign-in', async ({openApp}) => {
  const page = await openApp();
  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
  await captureScreen(page, 'sign-in');
  await fillField(page, 'Email', 'maya.raman@example.org');
  await fillField(page, 'Password', 'incorrect');
  await page.route('**/auth/login', (route) => route.abort());
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-unreachable');
});

test('case form', async ({openApp}) => {
  const page = await openApp({user: 'maya', path: 'cases'});
  await expect(page.getByRole('heading', {name: /\d+ cases?/}).first()).toBeVisible();
  await pressButton(page, 'Log case');
  await chooseOption(page, 'PPV for RD');
  await captureScreen(page, 'log-case');
  for (const [button, name] of [
    [/^Attending:/, 'attending'],
    [/^Date:/, 'date'],
    [/^Location:/, 'location'],
    ['All procedures', 'procedures'],
  ]) {
    await pressButton(page, button);
    await captureScreen(page, `log-case-${name}`);
    await page.keyboard.press('Escape');
  }
  await pressButton(page, 'All procedures');
  await fillField(page, 'Search procedures', 'Retinal graft');
  await captureScreen(page, 'log-case-procedures-no-results');
  await pressButton(page, 'New custom procedure');
  await chooseOption(page.getByRole('dialog'), 'PPV');
  await captureScreen(page, 'log-case-custom-procedure');
  await pressButton(page, 'Add procedure');
  await page.getByRole('switch', {name: 'Request feedback'}).click();
  await fillField(page, 'Patient code', '03/04/1960');
  await captureScreen(page, 'log-case-error');
  await pressButton(page, 'Close');
  await pressButton(page, 'Log case');
  await captureScreen(page, 'log-case-draft');
});

test('sync states', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: 'cases'});
  await expect(getText(page, 'Your log starts here')).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, 'Log your first case');
  await captureScreen(page, 'log-case-empty');
  await fillCaseForm(page, {
    diagnosis: 'Chronic mac-off RRD with grade C PVR, inferior star folds and subretinal bands',
    attendingName: 'Dr. Maximiliana Featherstonehaugh-Villanueva',
  });
  await pressButton(page, 'Save');
  await captureScreen(page, 'case-detail-pending');
  await pressButton(page, 'Delete case');
  await captureScreen(page, 'case-detail-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Done');
  await captureScreen(page, 'cases-offline');

  const refusal = {code: 'invalid_input', message: 'The date is before your fellowship started.'};
  await page.route('**/sync/push', (route) => route.fulfill({status: 422, json: refusal}));
  await page.context().setOffline(false);
  await expect(getText(page, '1 case couldn’t sync.')).toBeVisible();
  await captureScreen(page, 'cases-refused');
  await pressButton(page, 'Review');
  await captureScreen(page, 'sync-status-refused');
  await pressButton(page, /^PPV for RD/);
  await captureScreen(page, 'case-detail-refused');
});
