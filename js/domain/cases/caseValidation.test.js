import {buildCase, FELLOWSHIP, TODAY} from '../../../testing/fixtures';
import {getDateBounds, validateCase} from './caseValidation';

const listInvalidFields = (fields, options) =>
  Object.keys(validateCase(buildCase(fields), {fellowship: FELLOWSHIP, today: TODAY, ...options}));

test.each([
  [TODAY, []],
  ['2026-07-01', []],
  ['2027-01-15', ['surgeryDate']],
  ['2026-06-30', ['surgeryDate']],
  ['2026-11-31', ['surgeryDate']],
])('the surgery date %s has the invalid fields %j', (surgeryDate, expected) => {
  expect(listInvalidFields({surgeryDate})).toEqual(expected);
});

test('an unchanged date stays valid after the fellowship start moves past it', () => {
  expect(listInvalidFields({surgeryDate: '2026-06-30'}, {acceptedValues: {surgeryDate: '2026-06-30'}})).toEqual([]);
});

test('a diagnosis of only spaces is missing', () => {
  expect(listInvalidFields({diagnosis: '  '})).toEqual(['diagnosis']);
});

test('a patient code has at most 12 characters', () => {
  expect(listInvalidFields({patientCode: 'ABCDEFGHIJKLM'})).toEqual(['patientCode']);
});

test.each([
  [true, ['note']],
  [false, []],
])('with isFeedbackRequested %s, a note with a date has the invalid fields %j', (isFeedbackRequested, expected) => {
  expect(listInvalidFields({isFeedbackRequested, note: 'Born 03/04/1960'})).toEqual(expected);
});

test.each([
  ['before', '2026-06-20', {minimumDate: '2026-06-20', maximumDate: '2026-06-20'}],
  ['during', '2027-01-14', {minimumDate: '2026-07-01', maximumDate: '2027-01-14'}],
  ['after', '2028-09-01', {minimumDate: '2026-07-01', maximumDate: '2028-06-30'}],
])('%s the fellowship, on %s, the date bounds are %j', (_period, today, expected) => {
  expect(getDateBounds(FELLOWSHIP, today)).toEqual(expected);
});

test.each(['diagnosis', 'attendingName', 'patientCode', 'privateNote'])(
  'a date in %s is named in the error',
  (field) => {
    const errors = validateCase(buildCase({[field]: 'JS 03/04/1960'}), {fellowship: FELLOWSHIP, today: TODAY});
    expect(errors).toEqual({[field]: 'De-identified data only. Remove “03/04/1960”.'});
  },
);

test('unchanged text that an earlier rule accepted stays valid', () => {
  expect(listInvalidFields({patientCode: 'MRN 4471'}, {acceptedValues: {patientCode: 'MRN 4471'}})).toEqual([]);
});
