import {FORMULA_PREFIX} from '../cases/caseCsv';
import {foldText} from '../text/text';

/** The columns that an import reads. `headers` are the recognized names, most specific first. */
export const COLUMNS = {
  date: {
    label: 'Date',
    headers: [
      'Procedure date',
      'Surgery date',
      'Date of surgery',
      'Date of procedure',
      'Case date',
      'Date of service',
      'DOS',
      'Date',
    ],
  },
  procedure: {
    label: 'Procedure',
    headers: ['Procedure', 'Procedures', 'Procedure name', 'Operation', 'Surgery', 'CPT desc', 'CPT description'],
  },
  category: {label: 'Category', headers: ['Category']},
  cpt: {label: 'CPT', headers: ['CPT', 'CPT code', 'CPT codes', 'CPT number', 'Procedure code', 'Code']},
  diagnosis: {label: 'Diagnosis', headers: ['Diagnosis', 'Diagnoses', 'Dx', 'Pre-op diagnosis', 'Indication']},
  role: {label: 'Role', headers: ['Role', 'My role', 'Fellow role', 'Resident role', 'Surgeon role', 'Primary/Assist']},
  location: {label: 'Location', headers: ['Location', 'Site', 'Hospital', 'Facility', 'Institution']},
  attending: {
    label: 'Attending',
    headers: [
      'Attending LName',
      'Attending last name',
      'Attending',
      'Attending name',
      'Attending surgeon',
      'Supervisor',
      'Faculty',
      'Staff',
    ],
  },
  attendingFirstName: {label: 'Attending first name', headers: ['Attending FName', 'Attending first name']},
  // "MRN", "Patient" and "Patient ID" are omitted because they identify the patient.
  patientCode: {label: 'Patient code', headers: ['Patient code', 'Case ID', 'Case code']},
};

/**
 * The index in the file of each key of COLUMNS, or null if that column is not imported.
 *
 * @typedef {Record<keyof COLUMNS, ?number>} ColumnMapping
 */

const EXPORTED_COLUMNS = Object.keys(COLUMNS).filter((column) => column !== 'attendingFirstName');
const PARENTHESIZED_SUFFIX = /\([^()]*\)\s*$/;

function normalizeHeader(header) {
  return foldText(header)
    .replace(PARENTHESIZED_SUFFIX, '')
    .replace(/[^a-z0-9]/g, '');
}

const RECOGNIZED_HEADERS = Object.entries(COLUMNS).map(([column, {headers}]) => [column, headers.map(normalizeHeader)]);

/** @returns {ColumnMapping} */
export function mapColumns(headers) {
  const normalizedHeaders = headers.map(normalizeHeader);
  return Object.fromEntries(
    RECOGNIZED_HEADERS.map(([column, names]) => [
      column,
      names.map((name) => normalizedHeaders.indexOf(name)).find((index) => index >= 0) ?? null,
    ]),
  );
}

/** Returns whether `headers` hold each header of Plana's export exactly once. */
export function isPlanaExport(headers) {
  const normalizedHeaders = headers.map(normalizeHeader);
  return EXPORTED_COLUMNS.map((column) => normalizeHeader(COLUMNS[column].label)).every(
    (expected) => normalizedHeaders.filter((header) => header === expected).length === 1,
  );
}

/** Returns `cell` as one trimmed line, without the apostrophe that the export adds before a formula prefix. */
export function cleanCell(cell = '') {
  const text = cell.trim();
  const isEscaped = text.startsWith("'") && FORMULA_PREFIX.test(text.slice(1));
  const lines = (isEscaped ? text.slice(1) : text).split('\n');
  return lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' ');
}

/** Returns the text of each column of `mapping`. No later step can read an unmapped cell. */
export function readMappedCells(cells, mapping) {
  const {attendingFirstName, ...texts} = Object.fromEntries(
    Object.entries(mapping).map(([column, index]) => [column, index === null ? '' : cleanCell(cells[index])]),
  );
  return {...texts, attending: `${attendingFirstName} ${texts.attending}`.trim()};
}
