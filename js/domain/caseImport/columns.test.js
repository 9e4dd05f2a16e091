import {cleanCell, isPlanaExport, mapColumns} from './columns';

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
  const mapping = mapColumns(['ProcedureDate', 'CaseID', 'Code', 'CPTDesc', 'AttendingLName', 'AttendingFName']);
  expect(mapping).toMatchObject({date: 0, patientCode: 1, cpt: 2, procedure: 3, attending: 4, attendingFirstName: 5});
});

test('ignores letter case, punctuation and a parenthesized suffix', () => {
  expect(mapColumns([' SURGERY_DATE (m/d/y)', 'Code (CPT)'])).toMatchObject({date: 0, cpt: 1});
});

test('prefers the most specific header', () => {
  expect(mapColumns(['Date', 'Date of birth', 'Surgery date']).date).toBe(2);
});

test('maps no column that identifies a patient', () => {
  const mapping = mapColumns(['MRN', 'Patient', 'Patient ID', 'Name', 'DOB', 'Date of birth']);
  expect(new Set(Object.values(mapping))).toEqual(new Set([null]));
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
