import {buildCase} from '../../../testing/fixtures';
import {buildCsv, IMPORT_CONTEXT, previewCsv, readSample} from '../../../testing/spreadsheets';
import {buildPreview, listUnsavedRows} from './preview';
import {toNewProcedureOption} from './procedureMatching';

const previewRows = (rows, options) => previewCsv(buildCsv(rows), options);
const listRowNumbers = (rows) => rows.map(({rowNumber}) => rowNumber);

describe('values', () => {
  test('an ACGME report takes one diagnosis for its missing column', async () => {
    const {readyValues} = await previewCsv(readSample('acgmeReport.csv'), {
      choicesByField: {diagnosis: {value: 'Not recorded'}},
    });
    expect(readyValues).toMatchObject([
      {
        surgeryDate: '2026-07-14',
        procedureId: 'PPV + ERM peel',
        diagnosis: 'Not recorded',
        attendingName: 'Ada Okafor',
      },
      {surgeryDate: '2026-08-03', procedureId: 'PPV + SB', diagnosis: 'Not recorded', attendingName: 'Luis Muñoz'},
    ]);
  });

  test('spellings that differ in case and spacing form one group', async () => {
    const {analysis} = await previewRows([{Location: 'Main OR'}, {Location: 'main  or'}]);
    expect(analysis.groups.filter(({field}) => field === 'locationId')).toMatchObject([{text: 'Main OR', rowCount: 2}]);
  });

  test('a value for blank cells leaves the filled ones', async () => {
    const {readyValues} = await previewRows([{Diagnosis: ''}, {Diagnosis: 'VH'}], {
      choicesByField: {diagnosis: {value: 'Not recorded'}},
    });
    expect(readyValues).toMatchObject([{diagnosis: 'Not recorded'}, {diagnosis: 'VH'}]);
  });

  test('skipping a value overrides its automatic match', async () => {
    expect((await previewRows([{}], {choicesByField: {role: null}})).ready).toEqual([]);
  });

  test('nothing from an unmapped column is kept', async () => {
    expect(JSON.stringify(await previewCsv(readSample('fellowLog.csv')))).not.toContain('Jane Roe');
  });

  test('reports progress between chunks', async () => {
    const {analysis} = await previewRows(Array(2000).fill({}));
    const onProgress = jest.fn();
    await buildPreview(analysis, {choices: {}}, IMPORT_CONTEXT, onProgress);
    expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75]]);
  });
});

describe('problems', () => {
  test.each([
    [{Date: '2027-01-15'}, 'The date can’t be in the future.'],
    [{Date: '2026-06-30'}, 'The date is before your fellowship’s start, Jul 1, 2026.'],
    [{Date: '2026-09-31'}, '“2026-09-31” isn’t a date. Write it like 2026-07-14.'],
    [{Date: ''}, 'Date is required.'],
    [{Attending: ' '}, 'Attending is required.'],
    [{Procedure: 'MP'}, 'Procedure “MP” isn’t matched.'],
    [{Role: 'S'}, 'Role “S” isn’t matched.'],
    [{Location: 'Main OR'}, 'Location “Main OR” isn’t matched.'],
    [{Diagnosis: 'x'.repeat(81)}, 'Diagnosis is too long. Use at most 80 characters.'],
    [
      {Diagnosis: 'RRD, born 03/04/1960'},
      'Diagnosis looks like it has a date or record number. De-identified data only.',
    ],
    [{'Patient code': '00482913'}, 'Patient code looks like it has a date or record number. De-identified data only.'],
    [{'Patient code': '1.23457E+11'}, 'Patient code “1.23457E+11” is garbled. Retype it in your spreadsheet.'],
    [{Diagnosis: '#NAME?'}, 'Diagnosis “#NAME?” is garbled. Retype it in your spreadsheet.'],
    [{Diagnosis: '\u001b[31mVH'}, 'Diagnosis “\u001b[31mVH” is garbled. Retype it in your spreadsheet.'],
    [{Attending: 'MuÃ±oz'}, 'Attending “MuÃ±oz” is garbled. Retype it in your spreadsheet.'],
    [{Attending: 'Mu\ufffdoz'}, 'Attending “Mu\ufffdoz” is garbled. Retype it in your spreadsheet.'],
  ])('%j: %s', async (cells, expected) => {
    const {problems} = await previewRows([{}, cells]);
    expect(problems.map(({rowNumber, errors}) => [rowNumber, ...Object.values(errors)])).toEqual([[3, expected]]);
  });

  test.each([
    ['GrÃ©ffe', ['Procedure “GrÃ©ffe” is garbled. Retype it in your spreadsheet.']],
    ['Retinal graft', []],
  ])('a garbled procedure that is added under the name %s has the errors %j', async (name, expected) => {
    const {problems} = await previewRows([{Procedure: 'GrÃ©ffe'}], {
      choicesByField: {procedureId: toNewProcedureOption({name, category: 'other'})},
    });
    expect(problems.map(({errors}) => errors.procedureId)).toEqual(expected);
  });

  test('a row with shifted cells is not imported', async () => {
    const {problems} = await previewCsv(buildCsv([{}, {}, {Attending: 'Okafor, Ada'}]).replaceAll('"', ''));
    expect(listRowNumbers(problems)).toEqual([4]);
  });

  test('a total row is a problem that raises no question', async () => {
    const {problems, analysis} = await previewCsv(`${buildCsv([{}])}\nTotal,1`);
    expect(listRowNumbers(problems)).toEqual([3]);
    expect(analysis.groups.map(({text}) => text)).toEqual(['PPV for RD', 'Primary', 'Location A']);
  });
});

describe('duplicates', () => {
  test('two identical rows are two cases', async () => {
    expect(listRowNumbers((await previewRows([{}, {}])).ready)).toEqual([2, 3]);
  });

  test('one logged case accounts for one of two identical rows', async () => {
    expect(await previewRows([{}, {}], {cases: [buildCase()]})).toMatchObject({
      duplicates: [{rowNumber: 2}],
      ready: [{rowNumber: 3}],
    });
  });

  test.each([
    [{Diagnosis: 'MAC-OFF\u00a0RRD'}, {}],
    [{Attending: 'Dr. Okafer'}, {}],
    [{Attending: 'Claire O’Neil'}, {attendingName: "Claire O'Neil"}],
    [{'Patient code': 'A1'}, {patientCode: null}],
    [{'Patient code': ''}, {patientCode: 'A1'}],
  ])('the row %j is the logged case %j', async (cells, fields) => {
    expect((await previewRows([cells], {cases: [buildCase(fields)]})).duplicates).toHaveLength(1);
  });

  test.each([
    {Date: '2027-01-11'},
    {Procedure: 'PPV'},
    {Diagnosis: 'VH'},
    {Role: 'Assist'},
    {Location: 'Location B'},
    {Attending: 'Luis Muñoz'},
    {'Patient code': 'A2'},
  ])('a row that differs by %j is another case', async (cells) => {
    expect((await previewRows([cells], {cases: [buildCase({patientCode: 'A1'})]})).ready).toHaveLength(1);
  });

  test('an equal patient code has priority over a blank one', async () => {
    const {duplicates} = await previewRows([{}, {'Patient code': 'A1'}], {cases: [buildCase({patientCode: 'A1'})]});
    expect(listRowNumbers(duplicates)).toEqual([3]);
  });

  test('a case that arrives after the preview is not saved again', async () => {
    const preview = await previewRows([{}, {}, {}], {cases: [buildCase()]});
    expect(listRowNumbers(listUnsavedRows(preview, {...IMPORT_CONTEXT, cases: [buildCase(), buildCase()]}))).toEqual([
      4,
    ]);
  });
});
