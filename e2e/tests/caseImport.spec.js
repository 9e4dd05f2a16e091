const fs = require('node:fs/promises');
const {getButton, openTab, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');
const {buildSpreadsheet, chooseFile, listFellowshipDates} = require('../support/spreadsheets');

async function waitForSync(page) {
  await openTab(page, 'Dashboard');
  await expect(getButton(page, 'Sync status: Synced')).toBeVisible();
}

async function exportLog(page) {
  await waitForSync(page);
  await openTab(page, 'Cases');
  await pressButton(page, 'Export and import');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, /^Export CSV/)]);
  return fs.readFile(await download.path(), 'utf8');
}

const listSortedLines = (text) => text.split('\r\n').sort();

test('an export that is imported into an empty log exports the same from another device', async ({openApp}) => {
  const customRow = `${listFellowshipDates()[0]},Retinal graft,PPV,,"'+PVD, ""giant"" tear",Primary,Other location,Luis Muñoz,007`;
  const exportedText = `${await exportLog(await openApp({user: 'maya', path: 'cases'}))}\r\n${customRow}`;

  const page = await openApp({user: 'noor', path: 'cases'});
  await pressButton(page, 'Import a spreadsheet');
  await chooseFile(page, exportedText);
  await pressButton(page, /^Import \d+ cases?$/);
  await pressButton(page, 'View cases');
  await waitForSync(page);

  const reexportedText = await exportLog(await openApp({user: 'noor', path: 'cases'}));
  expect(listSortedLines(reexportedText)).toEqual(listSortedLines(exportedText));
});

test('a Windows-1252 file is refused with instructions', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: 'import'});
  await chooseFile(page, Buffer.from(buildSpreadsheet(2), 'latin1'));
  await expect(page.getByRole('alert')).toContainText('“CSV UTF-8”');
});

test('a file can be chosen after the file dialog is cancelled', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: 'import'});
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose a CSV file')]);
  await fileChooser.element().dispatchEvent('cancel');
  await chooseFile(page, buildSpreadsheet(2));
  await expect(getButton(page, 'Next: Match values')).toBeVisible();
});
