import Papa from 'papaparse';
import {CASE_ROLE_LABELS, CATEGORY_LABELS} from '../text/labels';

const HEADERS = ['Date', 'Procedure', 'Category', 'CPT', 'Diagnosis', 'Role', 'Location', 'Attending', 'Patient code'];

/**
 * A cell that starts with one of these gets a leading apostrophe, so that a spreadsheet does not evaluate it.
 * The apostrophe itself is included, so that import can remove exactly one.
 */
export const FORMULA_PREFIX = /^[=+\-@\t\r']/;

/** Each row is a case with its `procedure` (`{name, category, cptCode}`) and `locationName`. */
export function buildCaseCsv(rows) {
  const data = rows.map((row) => [
    row.surgeryDate,
    row.procedure.name,
    CATEGORY_LABELS[row.procedure.category],
    row.procedure.cptCode,
    row.diagnosis,
    CASE_ROLE_LABELS[row.role],
    row.locationName,
    row.attendingName,
    row.patientCode,
  ]);
  // Without the byte order mark, Excel does not read the file as UTF-8.
  return Papa.BYTE_ORDER_MARK + Papa.unparse([HEADERS, ...data], {escapeFormulae: FORMULA_PREFIX});
}
