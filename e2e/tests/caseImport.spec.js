const {getButton, openTab, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');
const {exportLog, openSyncedApp} = require('../support/logbook');
const {buildSpreadsheet, chooseFile, convertToWorkbook, listFellowshipDates} = require('../support/spreadsheets');

const listSortedLines = (text) => text.split('\r\n').sort();

test('an export that is imported into an empty log exports the same from another device', async ({openApp}) => {
  const customRow = `${listFellowshipDates()[0]},Retinal graft,PPV,,"'+PVD, ""giant"" tear",Primary,Other location,Luis Muñoz,007,Oil,Left eye,Lens touch,Go slower,Macula,Vitrectomy; Macular surgery`;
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

test('a workbook with a sheet above 512 KB is read under the content security policy', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: 'import'});
  await chooseFile(page, convertToWorkbook({Log: buildSpreadsheet(2000)}), 'Fellowship log.xlsx');
  await pressButton(page, 'Next: Match values');
  await pressButton(page, 'Next: Review');
  await expect(page.getByRole('group', {name: 'Vitrectomy: 0 now, 900 of 100 after the import'})).toBeVisible();
});

test('a Windows-1252 file is refused with instructions', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: 'import'});
  await chooseFile(page, Buffer.from(buildSpreadsheet(2), 'latin1'));
  await expect(page.getByRole('alert')).toContainText('“CSV UTF-8”');
});

test('a file can be chosen after the file dialog is cancelled', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: 'import'});
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a spreadsheet'),
  ]);
  await fileChooser.element().dispatchEvent('cancel');
  await chooseFile(page, buildSpreadsheet(2));
  await expect(getButton(page, 'Next: Match values')).toBeVisible();
});
