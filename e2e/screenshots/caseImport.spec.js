const {chooseOption, fillField, getButton, getText, pressButton} = require('../support/actions');
const {captureScreen, captureScrolled} = require('../support/captureScreen');
const {expect, test} = require('../support/fixtures');
const {buildSpreadsheet, chooseFile, listFellowshipDates} = require('../support/spreadsheets');
const {failStorageWrites, holdStorageLock} = require('../support/storageFaults');

const IRREGULAR_ROWS = [
  {'Date of surgery': `7/1/${listFellowshipDates()[0].slice(2, 4)}`},
  {
    Dx: 'Chronic mac-off RRD with grade C PVR, inferior star folds and subretinal bands',
    Staff: 'Dr. Maximiliana Featherstonehaugh-Villanueva',
  },
  {Procedure: '67108'},
  {Procedure: 'Autologous retinal graft'},
  {Hospital: 'Main campus'},
  {Dx: ''},
  {'Case ID': '00482913'},
  {'Date of surgery': '2019-05-20', Role: 'Observer'},
];

test('import steps', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: 'import'});
  await expect(getButton(page, 'Choose a CSV file')).toBeEnabled();
  await captureScreen(page, 'import-start');
  await chooseFile(page, 'PK', 'Fellowship log.xlsx');
  await captureScreen(page, 'import-workbook');
  await chooseFile(page, buildSpreadsheet(412, IRREGULAR_ROWS));
  await expect(getButton(page, 'Next: Match values')).toBeVisible();
  await captureScreen(page, 'import-columns');
  await captureScrolled(getText(page, /^Not saved or uploaded/), 'import-columns-omitted');
  await pressButton(page, /^Patient code:/);
  await captureScreen(page, 'import-column-sheet');
  await chooseOption(page, 'Case ID');
  await pressButton(page, 'Back');
  await captureScreen(page, 'import-discard');
  await pressButton(page, 'Keep going');

  await pressButton(page, 'Next: Match values');
  await captureScreen(page, 'import-values');
  await chooseOption(page, /^Jul 1/);
  await pressButton(page, /^Procedure “67108”/);
  await captureScreen(page, 'import-procedure');
  await chooseOption(page, 'PPV for RD');
  await pressButton(page, /^Procedure “Autologous/);
  await fillField(page, 'Search procedures', 'graft');
  await captureScreen(page, 'import-procedure-no-results');
  await pressButton(page, 'Add as custom');
  await chooseOption(page, 'PPV');
  await captureScreen(page, 'import-custom-procedure');
  await pressButton(page, 'Use this procedure');
  await pressButton(page, /^Missing diagnosis/);
  await captureScreen(page, 'import-diagnosis');
  await pressButton(page, 'Use for 1 row');
  await pressButton(page, /^Location “Main campus”/);
  await captureScreen(page, 'import-location');
  await chooseOption(page, 'Skip 1 row');
  await captureScrolled(getButton(page, /^Location “Main campus”/), 'import-values-chosen');

  await pressButton(page, 'Next: Review');
  await captureScreen(page, 'import-review');
  await chooseOption(page, /^Problems/);
  await captureScreen(page, 'import-review-problems');
  await chooseOption(page, /^In your log/);
  await captureScreen(page, 'import-review-empty');
  await page.context().setOffline(true);
  await pressButton(page, 'Import 409 cases');
  await expect(getButton(page, 'View cases')).toBeVisible();
  await captureScreen(page, 'import-saved-offline');
  await pressButton(page, 'Import another file');
  await captureScreen(page, 'import-history');
  await pressButton(page, 'Undo import of 409 cases');
  await captureScreen(page, 'import-undo');
});

test('import progress and failure', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: 'import'});
  await chooseFile(page, buildSpreadsheet(1200));
  await pressButton(page, 'Next: Match values');
  await pressButton(page, 'Next: Review');
  const releaseLock = await holdStorageLock(page);
  // The patient codes of the last write, C1001 to C1200.
  await failStorageWrites(page, /"C1(?!000)\d{3}"/);
  await pressButton(page, 'Import 1,200 cases');
  await captureScreen(page, 'import-saving');
  await releaseLock();
  await expect(getText(page, '1,000 of 1,200 cases saved')).toBeVisible();
  await captureScreen(page, 'import-failed');
  await page.reload();
  await expect(getText(page, /saved only 1,000 of 1,200 cases/)).toBeVisible();
  await captureScreen(page, 'import-unfinished');
});
