import {validateRecordDate} from './caseValidation';

/** Returns the value of `field` that all `records` have, or null if they differ. */
export function getSharedValue(records, field) {
  return records.every((record) => record[field] === records[0][field]) ? records[0][field] : null;
}

/** Returns why the server would refuse `changes` for any of `records`, or undefined if it accepts them for all. */
export function validateBulkEdit(records, {locationId, surgeryDate}, getFellowship, today) {
  const programIds = [...new Set(records.map((record) => record.programId))];
  if (locationId && programIds.length > 1) {
    return 'Cases from different programs can’t share a location.';
  }
  return surgeryDate && programIds.map((id) => validateRecordDate(surgeryDate, getFellowship(id), today)).find(Boolean);
}
