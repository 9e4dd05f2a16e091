const {fillField, getButton, getText, pressButton} = require('../support/actions');
const {expect, test, WIDE_VIEWPORT} = require('../support/fixtures');
const {exportLog, openSyncedApp} = require('../support/logbook');
const {buildSpreadsheet, chooseFile} = require('../support/spreadsheets');

const CASE_COUNT = 200;
const LONG_PRESS_MS = 800;

/** Imports cases with distinct patient codes, and opens their table. `patientCodes` are in the log's order. */
async function openTable(openApp) {
  const page = await openSyncedApp(openApp, 'noor');
  await pressButton(page, 'Import a spreadsheet');
  await chooseFile(page, buildSpreadsheet(CASE_COUNT));
  for (const name of ['Next: Match values', 'Next: Review', `Import ${CASE_COUNT} cases`, 'View cases']) {
    await pressButton(page, name);
  }
  const patientCodes = (await exportLog(page)).match(/(?<=,)C\d+(?=,)/g);
  await page.setViewportSize(WIDE_VIEWPORT);
  await expect(getText(page, 'Procedure and diagnosis')).toBeVisible();
  await getButton(page, 'Sync filter: All').press('Tab');
  return {page, patientCodes};
}

const expectFocusedCase = (page, patientCode) =>
  expect(page.locator('[role="row"]:focus').getByText(patientCode, {exact: true})).toBeInViewport();

test('the arrow keys follow the order of the log after rows are recycled', async ({openApp}) => {
  const {page, patientCodes} = await openTable(openApp);
  for (const patientCode of patientCodes.slice(0, 60)) {
    await expectFocusedCase(page, patientCode);
    await page.keyboard.press('ArrowDown');
  }
});

test('End focuses the oldest case', async ({openApp}) => {
  const {page, patientCodes} = await openTable(openApp);
  await page.keyboard.press('End');
  await expectFocusedCase(page, patientCodes.at(-1));
});

test('Enter opens the focused case', async ({openApp}) => {
  const {page, patientCodes} = await openTable(openApp);
  await page.keyboard.press('Enter');
  await expect(page).toHaveTitle('Case · Plana');
  await expect(getText(page, patientCodes[0])).toBeVisible();
});

test('Space selects the focused case during a selection', async ({openApp}) => {
  const {page, patientCodes} = await openTable(openApp);
  await getText(page, patientCodes[0]).click({delay: LONG_PRESS_MS});
  await page.keyboard.press('ArrowDown');
  await expectFocusedCase(page, patientCodes[1]);
  await page.keyboard.press('Space');
  await expect(page.getByRole('row', {selected: true})).toHaveCount(2);
});

test('the grid owns the focused row after rows are recycled', async ({openApp}) => {
  const {page, patientCodes} = await openTable(openApp);
  await page.keyboard.press('End');
  await expectFocusedCase(page, patientCodes.at(-1));
  const ownedIds = await page.getByRole('grid', {name: 'Cases'}).getAttribute('aria-owns');
  await expect(page.locator(':focus')).toHaveId(ownedIds.split(' ').at(-1));
});

test('Tab reaches the results of a search from a scrolled table', async ({openApp}) => {
  const {page, patientCodes} = await openTable(openApp);
  await page.keyboard.press('End');
  await expectFocusedCase(page, patientCodes.at(-1));
  await fillField(page, 'Search cases', 'C123');
  await getButton(page, 'Clear').press('Tab');
  await expectFocusedCase(page, 'C123');
});
