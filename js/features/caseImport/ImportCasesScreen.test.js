import {screen} from '@testing-library/react-native';
import {chooseOption, fillField, pressButton, renderApp} from '../../../testing/renderApp';
import {buildCsv, readSample} from '../../../testing/spreadsheets';
import {continueToReview, openImport, pressAndWait} from '../../../testing/spreadsheets/openImport';

describe('choosing a file', () => {
  test('cancelling shows no error', async () => {
    const {services} = await renderApp({path: 'import'});
    services.files.pickFile.mockResolvedValue(null);
    await pressButton('Choose a CSV file');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', {name: 'Choose a CSV file'})).toBeEnabled();
  });

  test('a picker failure is reported', async () => {
    const {services} = await renderApp({path: 'import'});
    services.files.pickFile.mockRejectedValue(new Error('keepLocalCopy failed'));
    await pressButton('Choose a CSV file');
    expect(screen.getByText(/^Couldn’t open that file/)).toBeOnTheScreen();
  });

  test('a workbook gets instructions for saving it as CSV', async () => {
    await openImport('', {fileFields: {name: 'log.xlsx'}});
    expect(screen.getByText(/That’s a workbook.*“CSV UTF-8”/)).toBeOnTheScreen();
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
    expect(screen.getByRole('button', {name: 'Choose a CSV file'})).toBeDisabled();
  });
});

describe('columns and values', () => {
  test('the user maps an unrecognized column', async () => {
    await openImport(buildCsv([{}]).replace('Diagnosis', 'Reason'));
    await pressButton(/^Diagnosis: No column/);
    await chooseOption('Reason');
    await continueToReview();
    expect(screen.getByText(/Jan 12, 2027 · Mac-off RRD · Primary/)).toBeOnTheScreen();
  });

  test('one choice resolves a shared CPT number for all its rows', async () => {
    await openImport(buildCsv([{Procedure: '67108'}, {Procedure: '67108'}]));
    await pressAndWait('Next: Match values');
    await pressButton('Procedure “67108”');
    await chooseOption('PPV + SB');
    await pressAndWait('Next: Review');
    expect(screen.getAllByText('PPV + SB')).toHaveLength(2);
  });

  test('the user gives one value for each missing column', async () => {
    const {listUploaded} = await openImport('Procedure,Case ID\nPPV,A1');
    await pressAndWait('Next: Match values');
    await pressButton('Missing diagnosis');
    await fillField('Diagnosis', 'VH');
    await pressButton('Use for 1 row');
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
    expect(screen.getByText(/^Sep 8, 2026/)).toBeOnTheScreen();
  });

  test('Back returns to the previous step with its choices', async () => {
    await openImport(buildCsv([{Role: 'P'}]));
    await pressAndWait('Next: Match values');
    await pressButton('Role “P”');
    await chooseOption('Primary');
    await pressAndWait('Next: Review');
    await pressButton('Back');
    expect(screen.getByRole('button', {name: 'Primary'})).toHaveTextContent(/from “P”/);
  });

  test('leaving asks before it discards choices', async () => {
    await openImport(buildCsv([{}]));
    await pressButton(/^Patient code:/);
    await chooseOption('No column');
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.getByRole('button', {name: 'Choose a CSV file'})).toBeOnTheScreen();
  });
});

describe('review', () => {
  test('a problem shows its row number and cause', async () => {
    await openImport(buildCsv([{}, {Date: '2027-02-01'}]));
    await continueToReview();
    await chooseOption('Problems: 1');
    expect(screen.getByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText('The date can’t be in the future.')).toBeOnTheScreen();
  });

  test('dropping the patient codes imports every row without one', async () => {
    const {listUploaded} = await openImport(buildCsv([{'Patient code': '00482913'}, {'Patient code': '48291'}]));
    await continueToReview();
    await pressAndWait('Drop codes');
    await pressAndWait('Import 2 cases');
    expect(listUploaded('cases')).toMatchObject([{patientCode: null}, {patientCode: null}]);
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

  test('an unmapped column reaches neither storage nor the server', async () => {
    const {services, server} = await openImport(readSample('fellowLog.csv'));
    await continueToReview();
    await pressAndWait('Import 4 cases');
    const storedValues = await services.storage.listEntries('');
    for (const data of [storedValues, server.listRequests('POST /sync/push')]) {
      expect(JSON.stringify(data)).toContain('Macular hole');
      expect(JSON.stringify(data)).not.toContain('Jane Roe');
    }
  });
});
