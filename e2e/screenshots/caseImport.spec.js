const {chooseOption, fillField, getButton, getText, pressButton} = require('../support/actions');
const {captureScreen, captureScrolled} = require('../support/captureScreen');
const {expect, test} = require('../support/fixtures');
const {buildSpreadsheet, chooseFile, convertToWorkbook, listFellowshipDates} = require('../support/spreadsheets');
const {failStorageWrites, holdStorageLock} = require('../support/storageFaults');

const IRREGULAR_ROWS = [
  {
    'Date of surgery': `7/1/${listFellowshipDates()[0].slice(2, 4)}`,
    Procedure: '25g PPV/SB/PPL/EL/SO OS',
    Notes: 'Go slower',
  },
  {
    Procedure: 'PPV/MP/retinectomy/SO',
    Dx: 'Chronic rhegmatogenous retinal detachment with grade C PVR, inferior star folds and subretinal bands',
    Staff: 'Dr. Maximiliana Featherstonehaugh-Villanueva',
  },
  {Procedure: '67108', Dx: 'RRD', Staff: 'Lindqvist'},
  {Procedure: 'Autologous retinal graft'},
  {Hospital: 'ASC', Staff: 'Ada N. Okafor, MD'},
  {Procedure: 'PPV/EL/tube shunt', Dx: 'PDR'},
  {'Case ID': '00482913'},
  {'Date of surgery': '2019-05-20', Role: 'Observer'},
  {Procedure: '67113', Dx: 'TRD'},
];
const TALLY_SHEET = `Date,Injections,PRP\n${listFellowshipDates()[0]},14,2`;

test('import steps', async ({openApp}) => {
  const page = await openApp({user: 'noor', path: 'import'});
  await expect(getButton(page, 'Choose a spreadsheet')).toBeEnabled();
  await captureScreen(page, 'import-start');
  await chooseFile(page, 'PK', 'Fellowship log.xlsx');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'import-refused');
  await chooseFile(
    page,
    convertToWorkbook({Surgery: buildSpreadsheet(212, IRREGULAR_ROWS), Clinic: TALLY_SHEET}),
    'Fellowship log.xlsx',
  );
  await expect(getButton(page, 'Surgery')).toBeVisible();
  await captureScreen(page, 'import-sheets');
  await pressButton(page, 'Surgery');
  await captureScreen(page, 'import-columns');
  await captureScrolled(getText(page, /^Not saved or uploaded/), 'import-columns-omitted');
  await pressButton(page, /^Private note:/);
  await captureScreen(page, 'import-column-sheet');
  await chooseOption(page, 'Notes');
  await pressButton(page, 'Back');
  await captureScreen(page, 'import-discard');
  await pressButton(page, 'Keep going');

  await pressButton(page, 'Next: Match values');
  await captureScreen(page, 'import-values');
  await chooseOption(page, /^Jul 1/);
  await captureScrolled(getText(page, 'Your choice'), 'import-values-suggested', 'start');
  await pressButton(page, /tube shunt/);
  await captureScreen(page, 'import-procedure');
  await chooseOption(page, 'PPV + PRP');
  await pressButton(page, /^Procedure “Autologous/);
  await fillField(page, 'Search procedures', 'graft');
  await captureScreen(page, 'import-procedure-no-results');
  await pressButton(page, 'Add as custom');
  await chooseOption(page, 'PPV');
  await captureScreen(page, 'import-custom-procedure');
  await pressButton(page, 'Use this procedure');
  await pressButton(page, /^Chronic RRD/);
  await captureScreen(page, 'import-diagnosis');
  await pressButton(page, 'Use this text');
  await pressButton(page, /from “ASC”/);
  await captureScreen(page, 'import-location');
  await chooseOption(page, 'Eastside Surgery Center');
  await pressButton(page, /from “Ada N. Okafor/);
  await captureScreen(page, 'import-attending');
  await chooseOption(page, 'Ada Okafor');

  await pressButton(page, 'Next: Review');
  await captureScreen(page, 'import-review');
  await captureScrolled(getText(page, /^Select a row/), 'import-review-rows', 'start');
  await pressButton(page, /^PPV \+ SB · PPL/);
  await captureScreen(page, 'import-row');
  await pressButton(page, /^Steps:/);
  await captureScreen(page, 'import-row-steps');
  await pressButton(page, 'Done');
  await pressButton(page, 'Close');
  await pressButton(page, 'Mark buckles');
  await page.getByRole('switch').first().click();
  await captureScreen(page, 'import-buckles');
  await pressButton(page, 'Done: 1 buckle');
  await chooseOption(page, /^Problems/);
  await captureScreen(page, 'import-review-problems');
  await chooseOption(page, /^In your log/);
  await captureScreen(page, 'import-review-empty');
  await page.context().setOffline(true);
  await pressButton(page, 'Import 210 cases');
  await expect(getButton(page, 'View cases')).toBeVisible();
  await captureScreen(page, 'import-saved-offline');

  await pressButton(page, 'Import another sheet');
  await pressButton(page, 'Clinic');
  await pressButton(page, 'Next: Match values');
  await pressButton(page, 'Next: Review');
  await captureScreen(page, 'import-review-activities');
  await pressButton(page, /^Import \d+ activities/);
  await pressButton(page, 'Import another sheet');
  await pressButton(page, 'Close');
  await captureScreen(page, 'import-history');
  await pressButton(page, 'Undo import of 210 cases');
  await captureScreen(page, 'import-undo');
  await pressButton(page, 'Close');

  await chooseFile(page, buildSpreadsheet(1, [{Procedure: '67108', Dx: 'Retinal detachment with single break'}]));
  await pressButton(page, 'Next: Match values');
  await pressButton(page, 'Next: Review');
  await captureScreen(page, 'import-review-duplicates');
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
