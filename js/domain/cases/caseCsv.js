import Papa from 'papaparse';
import {formatCredits} from '../operations/creditLabels';
import {GROUP_LABELS} from '../operations/groups';
import {CATEGORY_LABELS} from '../text/labels';
import {CASE_FIELD_NAMES, CASE_FIELDS, formatFieldValue} from './caseFields';

const buildColumn = (field, getText = (row) => formatFieldValue(field, row[field])) => ({
  ...CASE_FIELDS[field],
  field,
  getText,
});

// The columns of release 1.1.0 keep their positions, and every other field follows them.
const LEADING_COLUMNS = [
  buildColumn('surgeryDate'),
  buildColumn('procedureId', (row) => row.procedure.name),
  {label: 'Category', getText: (row) => CATEGORY_LABELS[row.procedure.category]},
  {label: 'CPT', getText: (row) => row.procedure.cptCode},
  buildColumn('diagnosis'),
  buildColumn('role'),
  buildColumn('locationId', (row) => row.locationName),
  buildColumn('attendingName'),
  buildColumn('patientCode'),
];
const otherFields = CASE_FIELD_NAMES.filter((field) => !LEADING_COLUMNS.some((column) => column.field === field));
// Only the fellow's own export has these, from which import recreates a custom procedure.
const CUSTOM_PROCEDURE_COLUMNS = [
  {label: 'Custom procedure group', getText: ({procedure}) => (procedure.custom ? GROUP_LABELS[procedure.group] : '')},
  {
    label: 'Custom procedure counts toward',
    getText: ({procedure}) => (procedure.custom ? formatCredits(procedure.requirementKeys) : ''),
  },
].map((column) => ({...column, isPrivate: true}));
const COLUMNS = [...LEADING_COLUMNS, ...otherFields.map((field) => buildColumn(field)), ...CUSTOM_PROCEDURE_COLUMNS];

/**
 * A cell that starts with one of these gets a leading apostrophe, so that a spreadsheet does not evaluate it.
 * The apostrophe itself is included, so that import can remove exactly one.
 */
export const FORMULA_PREFIX = /^[=+\-@\t\r']/;

export function buildCsv(headers, data) {
  // Without the byte order mark, Excel does not read the file as UTF-8.
  return Papa.BYTE_ORDER_MARK + Papa.unparse([headers, ...data], {escapeFormulae: FORMULA_PREFIX});
}

/** Each row is a case with its `procedure` (`{name, category, cptCode}`) and `locationName`. */
export function buildCaseCsv(rows, {hasPrivateFields = false} = {}) {
  const columns = COLUMNS.filter(({isPrivate}) => hasPrivateFields || !isPrivate);
  const headers = columns.map(({label}) => label);
  const data = rows.map((row) => columns.map(({getText}) => getText(row)));
  return buildCsv(headers, data);
}
