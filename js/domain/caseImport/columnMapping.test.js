import {cleanCell} from './cells';
import {isPlanaExport, listMappedIndexes, listUnmappedStepIndexes, mapColumns} from './columnMapping';

const mapHeaders = (headers) => mapColumns({headers, rows: []});

const EXPORT_HEADERS = [
  'Date',
  'Procedure',
  'Category',
  'CPT',
  'Diagnosis',
  'Role',
  'Location',
  'Attending',
  'Patient code',
];

test('maps ACGME headers', () => {
  const mapping = mapHeaders(['ProcedureDate', 'CaseID', 'Code', 'CPTDesc', 'AttendingLName', 'AttendingFName']);
  expect(mapping).toMatchObject({date: 0, patientCode: 1, cpt: 2, procedure: 3, attending: 4, attendingFirstName: 5});
});

test('ignores letter case, punctuation and a parenthesized suffix', () => {
  expect(mapHeaders([' SURGERY_DATE (m/d/y)', 'Code (CPT)'])).toMatchObject({date: 0, cpt: 1});
});

test('prefers the most specific header', () => {
  expect(mapHeaders(['Date', 'Date of birth', 'Surgery date']).date).toBe(2);
});

test('maps no column that identifies a patient', () => {
  const mapping = mapHeaders([
    'MRN',
    'Patient',
    'Patient ID',
    'Name',
    'DOB',
    'Date of birth',
    'Birth date',
    'Hospital number',
    'Notes',
    'Private note',
  ]);
  expect(listMappedIndexes(mapping)).toEqual([]);
});

test('maps eLogbook headers', () => {
  const mapping = mapHeaders([
    'Operation Date',
    'Operation',
    'Supervision',
    'Consultant',
    'Complication Notes',
    'Operation Side',
  ]);
  expect(mapping).toMatchObject({date: 0, procedure: 1, role: 2, attending: 3, complications: 4, eye: 5});
});

test('the timestamp of a form is the date only if there is no other', () => {
  expect([mapHeaders(['Timestamp']).date, mapHeaders(['Timestamp', 'When was the surgery?']).date]).toEqual([0, 1]);
});

test('further procedure, CPT and checkbox columns are steps', () => {
  expect(
    mapHeaders(['Procedure', 'CPT 1', 'Secondary procedure', 'CPT 2', 'Buckle?', 'Tamponade', 'Lens']).steps,
  ).toEqual([2, 3, 4, 5]);
});

describe('by its cells', () => {
  const buildTable = (headers, cells) => ({headers, rows: [{cells}]});

  test.each([
    ['#', ['Injections', '22'], {count: 1}],
    ['#', ['PPV', '2'], {count: null}],
    ['Other', ['PPV', 'Yamane'], {steps: [1]}],
    ['Other', ['PPV', 'Long case'], {steps: []}],
    ['My part', ['PPV', 'Assistant'], {role: 1}],
  ])('the column "%s" in the row %j maps as %j', (header, cells, expected) => {
    expect(mapColumns(buildTable(['Procedure', header], cells))).toMatchObject(expected);
  });

  test('any other column that names procedures is reported', () => {
    const table = buildTable(['Procedure', 'Prior surgery'], ['PPV', 'SB']);
    expect(listUnmappedStepIndexes(table, mapColumns(table))).toEqual([1]);
  });
});

test('a Count column that numbers the rows is not mapped', () => {
  const rows = ['1', '2', '3', '4'].map((number) => ({cells: [number]}));
  expect(mapColumns({headers: ['Count'], rows}).count).toBeNull();
});

test('recognizes an export whose columns were reordered', () => {
  expect(isPlanaExport([...EXPORT_HEADERS].reverse())).toBe(true);
});

test('an export with a second Date column needs mapping', () => {
  expect(isPlanaExport([...EXPORT_HEADERS, 'Date'])).toBe(false);
});

test.each([
  ["'+PVD", '+PVD'],
  ["''macula on'", "'macula on'"],
  ["'macula on'", "'macula on'"],
  [' RRD \n with PVR ', 'RRD with PVR'],
])('cleans %j to %j', (cell, expected) => {
  expect(cleanCell(cell)).toBe(expected);
});
