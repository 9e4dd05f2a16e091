import {FELLOWSHIP, TODAY} from '../../../testing/fixtures';
import {validateCopies} from './bulkDuplicate';

function listErrors(patientCodes) {
  const copies = patientCodes.map((patientCode) => ({surgeryDate: TODAY, patientCode}));
  return validateCopies(copies, FELLOWSHIP, TODAY);
}

test('copies can share a date and a blank patient code', () => {
  expect(listErrors(['', ' '])).toEqual([{}, {}]);
});

test('patient codes that differ only in letter case and spacing are equal', () => {
  expect(listErrors(['a-1', 'A-1 '])).toEqual([{}, {patientCode: 'Copy 1 already has this code.'}]);
});

test('a patient code with a record number is refused', () => {
  expect(listErrors(['00482913'])).toEqual([{patientCode: 'De-identified data only. Remove “00482913”.'}]);
});
