const {getButton, openTab, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');
const {exportLog, openSyncedApp} = require('../support/logbook');
const {buildSpreadsheet, chooseFile, listFellowshipDates} = require('../support/spreadsheets');

const listSortedLines = (text) => text.split('\r\n').sort();

test('an export that is imported into an empty log exports the same from another device', async ({openApp}) => {
  const customRow = `${listFellowshipDates()[0]},Retinal graft,PPV,,"'+PVD, ""giant"" tear",Primary,Other location,Luis Muñoz,007`;
  const exportedText = `${await exportLog(await openSyncedApp(openApp, 'maya'))}\r\n${customRow}`;

  const page = await openApp({user: 'noor', path: 'cases'});
  await pressButton(page, 'Import a spreadsheet');
  await chooseFile(page, exportedText);
  await pressButton(page, /^Import \d+ cases?$/);
  await pressButton(page, 'View cases');
  await openTab(page, 'Dashboard');
  await expect(getButton(page, 'Sync status: Synced')).toBeVisible();

  const reexportedText = await exportLog(await openSyncedApp(openApp, 'noor'));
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
