import {screen} from '@testing-library/react-native';
import {chooseOption, fillField, pressButton, renderApp} from '../../../testing/renderApp';
import {buildCsv} from '../../../testing/spreadsheets';
import {chooseFile, continueToReview, openImport, pressAndWait} from '../../../testing/spreadsheets/openImport';
import {buildWorkbook} from '../../../testing/spreadsheets/workbook';

describe('choosing a file', () => {
  test('cancelling shows no error', async () => {
    const {services} = await renderApp({path: 'import'});
    services.files.pickFile.mockResolvedValue(null);
    await pressButton('Choose a spreadsheet');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', {name: 'Choose a spreadsheet'})).toBeEnabled();
  });

  test('a picker failure is reported', async () => {
    const {services} = await renderApp({path: 'import'});
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    services.files.pickFile.mockRejectedValue(new Error('keepLocalCopy failed'));
    await pressButton('Choose a spreadsheet');
    expect(screen.getByText(/^Couldn’t open that file/)).toBeOnTheScreen();
  });

  test('a CSV file that is not UTF-8 is refused in favor of its workbook', async () => {
    await openImport('', {fileFields: {readText: () => Promise.reject(new Error('Invalid continuation byte'))}});
    expect(screen.getByText(/Choose the Excel workbook \(.xlsx\) itself/)).toBeOnTheScreen();
  });

  test.each(['log.csv', 'log.xlsx'])('the local copy of %s is removed', async (name) => {
    const {file} = await openImport(buildCsv([{}]), {fileFields: {name}});
    expect(file.removeCopy).toHaveBeenCalledTimes(1);
  });

  test('import waits until the log has downloaded', async () => {
    await renderApp({
      path: 'import',
      routes: {'GET /sync/pull': () => Promise.reject(new TypeError('Network request failed'))},
    });
    expect(screen.getByRole('button', {name: 'Choose a spreadsheet'})).toBeDisabled();
  });
});

describe('a workbook with several sheets', () => {
  const WORKBOOK = buildWorkbook({
    Lasers: [
      ['Date', 'Procedure'],
      ['2026-07-14', 'PRP'],
    ],
    Empty: [],
    Clinic: [
      ['Date', 'Injections'],
      ['2026-07-14', 14],
    ],
  });

  test('offers the sheets that have rows', async () => {
    await openImport(WORKBOOK);
    expect(screen.getAllByText(/^(Lasers|Empty|Clinic)$/).map(({props}) => props.children)).toEqual([
      'Lasers',
      'Clinic',
    ]);
  });

  test('is closed when another file is chosen', async () => {
    const {services} = await openImport(WORKBOOK);
    await pressButton('Close');
    await chooseFile(services, buildCsv([{}]));
    await pressButton('Back');
    expect(screen.queryByText('Which sheet?')).toBeNull();
  });

  test('stays open for its next sheet', async () => {
    await openImport(WORKBOOK);
    await pressButton('Clinic');
    await continueToReview();
    await pressAndWait('Import 14 activities');
    await pressButton('Import another sheet');
    await pressButton('Lasers');
    expect(screen.getByText('“Lasers” has 1 row.')).toBeOnTheScreen();
  });
});

describe('columns and values', () => {
  test('the user maps an unrecognized column', async () => {
    await openImport(buildCsv([{}]).replace('Diagnosis', 'Reason'));
    await pressButton(/^Diagnosis: No column/);
    await chooseOption('Reason');
    await continueToReview();
    expect(screen.getByText(/Mac-off RRD/)).toBeOnTheScreen();
  });

  test('one choice corrects an automatic match for all its rows', async () => {
    await openImport(buildCsv([{Procedure: '67108'}, {Procedure: '67108'}]));
    await pressAndWait('Next: Match values');
    await pressButton('PPV for RD');
    await chooseOption('PPV + SB');
    await pressAndWait('Next: Review');
    expect(screen.getAllByText('PPV + SB')).toHaveLength(2);
  });

  test('a line break in a shortened diagnosis is saved as a space', async () => {
    const {listUploaded} = await openImport(buildCsv([{Diagnosis: 'Star folds, '.repeat(8)}]));
    await pressAndWait('Next: Match values');
    await pressButton(/Shortened/);
    await fillField('Text to import', 'RRD\nwith PVR');
    await pressButton('Use this text');
    await pressAndWait('Next: Review');
    await pressAndWait('Import 1 case');
    expect(listUploaded('cases')).toMatchObject([{diagnosis: 'RRD with PVR'}]);
  });

  test('the user gives one value for each missing column', async () => {
    const {listUploaded} = await openImport('Procedure,Case ID\nPPV,A1');
    await pressAndWait('Next: Match values');
    await pressButton('Not recorded');
    await fillField('Text to import', 'VH');
    await pressButton('Use this text');
    for (const [field, option] of Object.entries({
      role: 'Assisting',
      location: 'Closed clinic',
      attending: 'Ada Okafor',
      date: 'Yesterday',
    })) {
      await pressButton(`Missing ${field}`);
      await chooseOption(option);
    }
    await pressAndWait('Next: Review');
    await pressAndWait('Import 1 case');
    expect(listUploaded('cases')).toMatchObject([
      {
        diagnosis: 'VH',
        role: 'assisting',
        locationId: 'Closed clinic',
        attendingName: 'Ada Okafor',
        surgeryDate: '2027-01-13',
      },
    ]);
  });

  test('an ambiguous day/month order must be chosen', async () => {
    await openImport(buildCsv([{Date: '8/9/26'}]));
    await pressAndWait('Next: Match values');
    expect(screen.getByRole('button', {name: 'Choose a date to continue'})).toBeDisabled();
    await chooseOption('Sep 8, 2026');
    await pressAndWait('Next: Review');
    expect(screen.getByText(/Sep 8, 2026/)).toBeOnTheScreen();
  });

  test('Back returns to the previous step with its choices', async () => {
    await openImport(buildCsv([{Role: 'S'}]));
    await pressAndWait('Next: Match values');
    await pressButton('Role “S”');
    await chooseOption('Primary');
    await pressAndWait('Next: Review');
    await pressButton('Back');
    expect(screen.getByRole('button', {name: 'Primary'})).toHaveTextContent(/from “S”/);
  });

  test('leaving asks before it discards choices', async () => {
    await openImport(buildCsv([{}]));
    await pressButton(/^Patient code:/);
    await chooseOption('No column');
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.getByRole('button', {name: 'Choose a spreadsheet'})).toBeOnTheScreen();
  });

  test('a surname is imported as the faculty member’s name', async () => {
    const {listUploaded} = await openImport(buildCsv([{Attending: 'Munoz'}]));
    await continueToReview();
    await pressAndWait('Import 1 case');
    expect(listUploaded('cases')).toMatchObject([{attendingName: 'Luis Muñoz'}]);
  });

  test('a suggested attending can be declined', async () => {
    await openImport(buildCsv([{Attending: 'Ada N. Okafor'}]));
    await pressAndWait('Next: Match values');
    await pressButton('Ada Okafor');
    await chooseOption('Ada N. Okafor');
    await pressAndWait('Next: Review');
    expect(screen.getByText(/Location A · Ada N. Okafor/)).toBeOnTheScreen();
  });

  test('nothing is stored before confirmation, not even a custom procedure', async () => {
    const {services} = await openImport(buildCsv([{Procedure: 'Retinal graft'}]));
    const writeEntries = jest.spyOn(services.storage, 'setMany');
    await pressAndWait('Next: Match values');
    await pressButton('Procedure “Retinal graft”');
    await pressButton('Add as custom');
    await chooseOption('Other');
    await pressButton('Use this procedure');
    await pressAndWait('Next: Review');
    expect(screen.getByText('This adds 1 custom procedure to your list.')).toBeOnTheScreen();
    expect(writeEntries).not.toHaveBeenCalled();
  });
});
