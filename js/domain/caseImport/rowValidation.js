import {CASE_FIELDS} from '../cases/caseFields';
import {validateCase} from '../cases/caseValidation';
import {DEIDENTIFICATION_MESSAGE} from '../text/deidentification';
import {resolveGroup} from './analysis';
import {resolveDate} from './dateCells';

/**
 * A row after validation. If `errors` is empty, `values` are valid form values, and `options` hold their labels.
 *
 * @typedef {{rowNumber: number, cells: object, values?: object, options?: object, errors: Record<string, string>}} CheckedRow
 */

const TEXT_FIELD_LABELS = {diagnosis: 'Diagnosis', attendingName: 'Attending', patientCode: 'Patient code'};
const EXTRA_CELLS_MESSAGE = 'This row has more cells than the others. Put quotes around text that has a comma.';
// A control character, the replacement character, or UTF-8 that another program decoded as Windows-1252 ("MuÃ±oz").
const ENCODING_DAMAGE = /(?!\t)\p{Cc}|\ufffd|[ÂÃ][\u0080-\u00bf]|â€/u;
// A spreadsheet turns an unescaped "+PVD" into "#NAME?", and a long record number into "1.23457E+11".
const SPREADSHEET_DAMAGE = /^(?:#(?:NAME\?|REF!|VALUE!|ERROR!|DIV\/0!|N\/A)|\d[.,]\d+E\+\d+)$/;
const MAX_QUOTED_LENGTH = 60;

const isDamaged = (text) => ENCODING_DAMAGE.test(text) || SPREADSHEET_DAMAGE.test(text);

/** Quotes a cell for a message, and truncates a long one. */
export function quoteCell(text) {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH).trimEnd()}…` : text}”`;
}

const describeDamage = (label, text) => `${label} ${quoteCell(text)} is garbled. Retype it in your spreadsheet.`;

function getMalformedRowErrors({cells, hasExtraCells}) {
  if (hasExtraCells) {
    return {row: EXTRA_CELLS_MESSAGE};
  }
  return {
    surgeryDate: cells.date ? `${quoteCell(cells.date)} isn’t a date. Write it like 2026-07-14.` : 'Date is required.',
  };
}

/** The form shows `message` under its field. A row lists all its messages together, so each names its field. */
function describeTextError(label, message) {
  return message.startsWith(DEIDENTIFICATION_MESSAGE)
    ? `${label} looks like it has a date or record number. ${DEIDENTIFICATION_MESSAGE}`
    : `${label} is too long. ${message}`;
}

/**
 * Validates a row of analyzeTable with the user's answers.
 *
 * @returns {CheckedRow}
 */
export function checkRow(row, {dateOrder, choices}, {fellowship, today}) {
  const {rowNumber, cells} = row;
  if (row.isMalformed) {
    return {rowNumber, cells, errors: getMalformedRowErrors(row)};
  }
  const options = {};
  const values = {
    surgeryDate: resolveDate(row.dateCell, dateOrder),
    diagnosis: cells.diagnosis,
    attendingName: cells.attending,
    patientCode: cells.patientCode,
  };
  for (const group of row.groups) {
    options[group.field] = resolveGroup(group, choices);
    values[group.field] = options[group.field]?.value ?? null;
  }

  const errors = validateCase(values, {fellowship, today});
  for (const [field, label] of Object.entries(TEXT_FIELD_LABELS)) {
    if (values[field] && errors[field]) {
      errors[field] = describeTextError(label, errors[field]);
    } else if (values[field] && isDamaged(values[field])) {
      errors[field] = describeDamage(label, values[field]);
    }
  }
  for (const {field, text} of row.groups) {
    const option = options[field];
    if (text && !option) {
      errors[field] = `${CASE_FIELDS[field].label} ${quoteCell(text)} isn’t matched.`;
    } else if (option?.isNew && isDamaged(option.label)) {
      errors[field] = describeDamage(CASE_FIELDS[field].label, option.label);
    }
  }
  return {rowNumber, cells, values, options, errors};
}
