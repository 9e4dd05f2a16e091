// Every document is built from LogRecords, which have no diagnosis, patient code or private detail.
import {isScholarly} from '../activities/activities';
import {groupItems, indexById, pickFields} from '../collections';
import {sortByCaseCount} from '../progress/logSummary';
import {getFullProcedureName} from './fullNames';

/** @typedef {import('../../api/types').Schemas['LogRecords']} LogRecords */

const DOCUMENT_CASE_FIELDS = ['id', 'surgeryDate', 'procedureId', 'stepKeys', 'role', 'locationId', 'attendingName'];
const ACTIVITY_FIELDS = ['id', 'date', 'type', 'laserType'];
const SCHOLARLY_FIELDS = [...ACTIVITY_FIELDS, 'title', 'venue'];

/**
 * Converts a fellow's own records, which are latest first, to what the server returns for staff.
 *
 * @returns {LogRecords}
 */
export function buildLogRecords({cases, activities}, getProcedure, locations) {
  return {
    cases: cases.map((record) => pickFields(record, DOCUMENT_CASE_FIELDS)),
    activities: activities.map((record) =>
      pickFields(record, isScholarly(record) ? SCHOLARLY_FIELDS : ACTIVITY_FIELDS),
    ),
    procedures: [...new Set(cases.map(({procedureId}) => procedureId))].map((id) => getProcedure(id)),
    locations,
  };
}

/** Returns the cases of `records`, each with its `procedure` and `locationName`. */
export function listJoinedCases({cases, procedures, locations}) {
  const proceduresById = indexById(procedures);
  const locationsById = indexById(locations);
  return cases.map((record) => ({
    ...record,
    procedure: proceduresById.get(record.procedureId),
    locationName: locationsById.get(record.locationId)?.name ?? 'Unknown location',
  }));
}

function countRolesBy(joinedCases, idField, getRowFields) {
  const groups = groupItems(joinedCases, (record) => record[idField]);
  const rows = Array.from(groups, ([key, cases]) => {
    const primary = cases.filter(({role}) => role === 'primary').length;
    return {key, ...getRowFields(cases[0]), primary, assisting: cases.length - primary};
  });
  return sortByCaseCount(rows);
}

/** Returns `{key, name, procedure, primary, assisting}` rows, largest first. */
export const countByProcedure = (joinedCases) =>
  countRolesBy(joinedCases, 'procedureId', ({procedure}) => ({name: getFullProcedureName(procedure), procedure}));

/** Returns `{key, name, primary, assisting}` rows, largest first. */
export const countByLocation = (joinedCases) =>
  countRolesBy(joinedCases, 'locationId', ({locationName}) => ({name: locationName}));
