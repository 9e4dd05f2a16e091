import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {buildCase} from '../../../../testing/fixtures';
import {setUpWideLayout} from '../../../../testing/layout';
import {chooseOption, fillField, pressButton, pressRole, runAndFlush} from '../../../../testing/renderApp';
import {buildCsv, readSample} from '../../../../testing/spreadsheets';
import {continueToReview, openImport, pressAndWait} from '../../../../testing/spreadsheets/openImport';

async function openReview(rows, options) {
  const app = await openImport(buildCsv(rows), options);
  await continueToReview();
  return app;
}

test('shows a requirement’s count before and after the import', async () => {
  await openReview([{}, {}, {Role: 'Assist'}], {records: {cases: [buildCase({surgeryDate: '2027-01-05'})]}});
  expect(screen.getByLabelText('Vitrectomy: 1 now, 3 of 100 after the import')).toBeOnTheScreen();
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

test('a row’s steps omit those that its procedure includes', async () => {
  await openReview([{Procedure: 'PPV + SB'}]);
  await pressButton(/Row 2/);
  await pressButton(/^Steps/);
  expect(screen.getByRole('checkbox', {name: /^(Buckle|Endolaser)$/})).toHaveAccessibleName('Endolaser');
});

describe('notices', () => {
  test('dropping the patient codes imports every row without one', async () => {
    const {listUploaded} = await openReview([{'Patient code': '00482913'}, {'Patient code': '48291'}]);
    await pressAndWait('Drop codes');
    await pressAndWait('Import 2 cases');
    expect(listUploaded('cases')).toMatchObject([{patientCode: null}, {patientCode: null}]);
  });

  test('dropping an invalid note keeps its case', async () => {
    const {listUploaded} = await openImport(buildCsv([{Notes: 'MRN 00482913'}]));
    await pressButton(/^Private note: No column/);
    await chooseOption('Notes');
    await continueToReview();
    await pressAndWait('Drop notes');
    await pressAndWait('Import 1 case');
    expect(listUploaded('cases')).toMatchObject([{privateNote: null}]);
  });

  test('a repair that has only a CPT number can be marked as having a buckle', async () => {
    const {listUploaded} = await openReview([{Procedure: '67108'}]);
    await pressButton('Mark buckles');
    await pressRole('switch', /Row 2/);
    await pressButton('Done: 1 buckle');
    await pressAndWait('Import 1 case');
    expect(listUploaded('cases')).toMatchObject([{procedureId: 'PPV + SB', stepKeys: []}]);
  });
});

describe('one row', () => {
  test('a problem shows its row number and cause', async () => {
    await openReview([{}, {Date: '2027-02-01'}]);
    await chooseOption('Problems: 1');
    expect(screen.getByRole('button', {name: /Row 3/})).toHaveTextContent(/The date can’t be in the future\./);
  });

  test('takes a corrected operation in shorthand, while an equal row keeps its own', async () => {
    await openReview([{}, {}]);
    await pressButton(/Row 3/);
    await pressButton('Procedure: PPV for RD');
    await fillField('Search procedures', 'PPV/SB/PPL');
    await chooseOption('PPV + SB · PPL');
    await pressButton('Done');
    expect(screen.getAllByText(/^PPV/).map(({props}) => props.children)).toEqual(['PPV for RD', 'PPV + SB · PPL']);
  });

  test('is ready once its refused diagnosis is retyped', async () => {
    const {listUploaded} = await openReview([{Diagnosis: 'RRD since 03/04/2026'}]);
    await pressButton(/Row 2/);
    await pressButton(/^Diagnosis:/);
    await fillField('Text to import', 'RRD');
    await pressButton('Use this text');
    await pressButton('Done');
    await pressAndWait('Import 1 case');
    expect(listUploaded('cases')).toMatchObject([{diagnosis: 'RRD'}]);
  });

  test('can be left out', async () => {
    await openReview([{}, {}]);
    await pressButton(/Row 2/);
    await pressButton('Leave out');
    expect(screen.getByRole('button', {name: 'Import 1 case'})).toBeOnTheScreen();
  });

  test('shows the logged case that it probably is', async () => {
    await openReview([{Diagnosis: 'Retinal detachment'}], {records: {cases: [buildCase()]}});
    expect(
      screen.getByText('Probably in your log as PPV for RD · Mac-off RRD · Primary · Ada Okafor'),
    ).toBeOnTheScreen();
  });

  test('can be imported although it is probably in the log', async () => {
    const {listUploaded} = await openReview([{Diagnosis: 'Retinal detachment'}], {records: {cases: [buildCase()]}});
    await pressButton(/Row 2/);
    await pressButton('Import anyway');
    await pressAndWait('Import 1 case');
    expect(listUploaded('cases')).toHaveLength(2);
  });

  test('that was combined can be separated', async () => {
    await openReview([{Procedure: 'Vitrectomy'}, {Procedure: 'Scleral buckle'}]);
    await pressButton(/Rows 2–3/);
    await pressAndWait('Separate these rows');
    expect(screen.getByRole('button', {name: 'Import 2 cases'})).toBeOnTheScreen();
  });
});

describe('in a wide window', () => {
  setUpWideLayout();

  test('a table of activities has no case columns', async () => {
    await openImport('Date,Injections,PRP\n2027-01-05,14,2');
    await continueToReview();
    expect(screen.getByText('Venue')).toBeOnTheScreen();
    expect(screen.queryByText('Patient code')).toBeNull();
  });

  test('the unchanged requirements stay listed when the window becomes narrow', async () => {
    await openReview([{}]);
    await pressButton('Show all');
    await runAndFlush(() => Dimensions.set({window: {...Dimensions.get('window'), width: 390}}));
    expect(screen.getByLabelText(/^Didactics: 0 now/)).toBeOnTheScreen();
  });
});
