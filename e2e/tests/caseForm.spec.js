const {chooseOption, fillField, getButton, getText, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');
const {openSyncedApp} = require('../support/logbook');

async function openFilledForm(openApp, options) {
  const page = await openSyncedApp(openApp, 'maya', options);
  await getButton(page, /^Repeat /)
    .first()
    .click();
  return page;
}

test('the browser’s Back button returns from Recents to the typed diagnosis', async ({openApp}) => {
  const page = await openFilledForm(openApp);
  await fillField(page, 'Diagnosis', 'Optic pit');
  await pressButton(page, 'Recents');
  await expect(page).toHaveURL('recents');
  await page.goBack();
  await expect(page.getByRole('textbox', {name: 'Diagnosis'})).toHaveValue('Optic pit');
});

test('shorthand logs a case that counts toward each of its requirements', async ({openApp}) => {
  const page = await openSyncedApp(openApp, 'maya');
  await pressButton(page, 'Log case');
  await pressButton(page, 'Search or type');
  await page.keyboard.type('25g PPV/SB/PPL/EL/SO OS');
  await pressButton(page, /^PPV \+ SB Left eye/);
  await chooseOption(page, 'Mac-off RRD');
  await chooseOption(page, 'Primary');
  await pressButton(page, 'Save');
  await expect(getButton(page, /^(Vitrectomy|Scleral buckle|RD repair|Lens and IOL surgery) \d+ \//)).toHaveCount(4);
});

test('the error of a refused note is above the footer', async ({openApp}) => {
  const page = await openFilledForm(openApp);
  await page.getByRole('switch', {name: 'Request feedback'}).click();
  await fillField(page, 'Note (optional)', 'Born 03/04/1960');
  await expect(page.getByRole('alert')).toBeInViewport({ratio: 1});
});

test('Save scrolls to the error of a refused patient code', async ({openApp}) => {
  const page = await openFilledForm(openApp, {viewport: {width: 320, height: 640}});
  await fillField(page, 'Patient code', '03/04/1960');
  await getText(page, 'Procedure').scrollIntoViewIfNeeded();
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeInViewport({ratio: 1});
});

for (const {buttonName, openForm, heading} of [
  {buttonName: 'Save', openForm: openFilledForm, heading: 'Case'},
  {buttonName: 'Next: Procedure', openForm: (openApp) => openApp({user: 'noor', path: 'log'}), heading: 'Procedure'},
]) {
  test(`the second click of a double click on ${buttonName} presses nothing`, async ({openApp}) => {
    const page = await openForm(openApp);
    const nextHeading = page.getByRole('heading', {name: heading, exact: true});
    await pressButton(page, buttonName);
    await expect(nextHeading).toBeVisible();
    await page.mouse.down({clickCount: 2});
    await page.mouse.up({clickCount: 2});
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await expect(nextHeading).toBeVisible();
  });
}
