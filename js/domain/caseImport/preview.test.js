import {
  buildCsv,
  IMPORT_CONTEXT,
  listRowNumbers,
  previewFile,
  previewRows,
  readSample,
} from '../../../testing/spreadsheets';
import {toNewProcedureOption} from './matching/operationOptions';
import {buildPreview} from './preview';

describe('values', () => {
  test('an ACGME report takes one diagnosis for its missing column', async () => {
    const {readyValues} = await previewFile(readSample('acgmeReport.csv'), {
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
      {surgeryDate: '2026-08-04', procedureId: 'PPV for RD', diagnosis: 'Not recorded', attendingName: 'Ada Okafor'},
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

  test('a cell under the name of a step describes that step', async () => {
    expect((await previewRows([{Procedure: 'PPV', Diagnosis: 's/p RD', Oil: 'out'}])).readyValues).toMatchObject([
      {procedureId: 'Oil removal'},
    ]);
  });

  test('a second diagnosis column also decides the procedure', async () => {
    const {readyValues} = await previewRows([{Procedure: 'PPV/EL/gas', Diagnosis: 'VH', 'Post-op Dx': 'RRD'}]);
    expect(readyValues).toMatchObject([{procedureId: 'PPV for RD', diagnosis: 'VH; RRD'}]);
  });

  test('a role can follow the procedure', async () => {
    expect((await previewRows([{Procedure: 'SB (assisted)', Role: ''}])).readyValues).toMatchObject([
      {procedureId: 'Scleral buckle', role: 'assisting'},
    ]);
  });

  test('skipping a value overrides its automatic match', async () => {
    expect((await previewRows([{}], {choicesByField: {role: null}})).ready).toEqual([]);
  });

  test('nothing from an unmapped column is kept', async () => {
    expect(JSON.stringify(await previewFile(readSample('fellowLog.csv')))).not.toContain('Jane Roe');
  });

  test('reports progress between chunks', async () => {
    const {analysis} = await previewRows(Array(2000).fill({}));
    const onProgress = jest.fn();
    await buildPreview(analysis, {choices: {}, rowEdits: {}}, IMPORT_CONTEXT, onProgress);
    expect(onProgress).toHaveBeenCalledTimes(3);
  });
});

describe('problems', () => {
  test.each([
    [{Date: '2027-01-15'}, 'The date can’t be in the future.'],
    [{Date: '2026-06-30'}, 'The date is before your fellowship’s start, Jul 1, 2026.'],
    [{Date: '2026-09-31'}, '“2026-09-31” isn’t a date. Write it like 2026-07-14.'],
    [{Date: ''}, 'Date is required.'],
    [{Attending: ' '}, 'Attending is required.'],
    [{Procedure: 'Graft'}, 'Procedure “Graft” isn’t matched.'],
    [{Count: '2.5'}, 'Count “2.5” isn’t a whole number from 1 to 1,000.'],
    [{Count: '0'}, 'Count “0” isn’t a whole number from 1 to 1,000.'],
    [{Status: 'Cancelled'}, 'This row is marked “Cancelled”.'],
    [{Role: 'S'}, 'Role “S” isn’t matched.'],
    [{Location: 'Main OR'}, 'Location “Main OR” isn’t matched.'],
    [{'Patient code': 'x'.repeat(13)}, 'Patient code is too long. Use at most 12 characters.'],
    [
      {Diagnosis: 'RRD, born 03/04/1960'},
      'Diagnosis looks like it has a date or record number. De-identified data only.',
    ],
    [{'Patient code': '00482913'}, 'Patient code looks like it has a date or record number. De-identified data only.'],
    [{'Patient code': '1.23457E+11'}, 'Patient code “1.23457E+11” is garbled. Retype it.'],
    [{Diagnosis: '#NAME?'}, 'Diagnosis “#NAME?” is garbled. Retype it.'],
    [{Diagnosis: '\u001b[31mVH'}, 'Diagnosis “\u001b[31mVH” is garbled. Retype it.'],
    [{Attending: 'MuÃ±oz'}, 'Attending “MuÃ±oz” is garbled. Retype it.'],
    [{Attending: 'Mu\ufffdoz'}, 'Attending “Mu\ufffdoz” is garbled. Retype it.'],
  ])('%j: %s', async (cells, expected) => {
    const {problems} = await previewRows([cells]);
    expect(problems.flatMap(({errors}) => Object.values(errors))).toEqual([expected]);
  });

  test.each([
    ['GrÃ©ffe', ['Procedure “GrÃ©ffe” is garbled. Retype it.']],
    ['Retinal graft', []],
  ])('a garbled procedure that is added under the name %s has the errors %j', async (name, expected) => {
    const {problems} = await previewRows([{Procedure: 'GrÃ©ffe'}], {
      choicesByField: {procedureId: toNewProcedureOption({name, category: 'other'})},
    });
    expect(problems.map(({errors}) => errors.procedureId)).toEqual(expected);
  });

  test('a row with shifted cells is not imported', async () => {
    const {problems} = await previewFile(buildCsv([{}, {}, {Attending: 'Okafor, Ada'}]).replaceAll('"', ''));
    expect(listRowNumbers(problems)).toEqual([4]);
  });

  test('a total row is a problem that raises no question', async () => {
    const {problems, analysis} = await previewFile(`${buildCsv([{}])}\nTotal,1`);
    expect(listRowNumbers(problems)).toEqual([3]);
    expect(analysis.groups.map(({text}) => text)).toEqual(['PPV for RD', 'Primary', 'Location A', 'Ada Okafor']);
  });
});

test('rows past 50,000 records are problems', async () => {
  const {problems} = await previewRows(Array(51).fill({Procedure: 'IVI', Count: '1000'}));
  expect(listRowNumbers(problems)).toEqual([52]);
});

describe('notes', () => {
  const ROWS = [{Notes: 'Shave the base first'}, {Notes: 'MRN 00482913'}];
  const columns = {note: 7};
  const listNotes = ({readyValues}) => readyValues.map(({privateNote}) => privateNote);

  test('are not imported unless the user maps them', async () => {
    expect(listNotes(await previewRows(ROWS))).toEqual(['', '']);
  });

  test('one with an identifier makes its row a problem', async () => {
    expect(listRowNumbers((await previewRows(ROWS, {columns})).problems)).toEqual([3]);
  });

  test('dropping the invalid ones keeps their cases and the other notes', async () => {
    expect(listNotes(await previewRows(ROWS, {columns, dropsInvalidNotes: true}))).toEqual([
      'Shave the base first',
      '',
    ]);
  });
});
