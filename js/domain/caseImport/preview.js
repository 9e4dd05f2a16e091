import {removeDuplicates} from '../collections';
import {findDuplicateRows} from './duplicates';
import {mapInChunks} from './iteration';
import {checkRow} from './rowValidation';

/**
 * Every row of the file is in exactly one list.
 *
 * @typedef {Record<'ready' | 'duplicates' | 'problems', import('./rowValidation').CheckedRow[]>} Preview
 */

const isValid = (row) => Object.keys(row.errors).length === 0;

/**
 * `answers` is `{dateOrder, choices}`.
 *
 * @returns {Promise<Preview>}
 */
export async function buildPreview(analysis, answers, context, onProgress) {
  const rows = await mapInChunks(analysis.rows, (row) => checkRow(row, answers, context), onProgress);
  const validRows = rows.filter(isValid);
  const duplicateRows = findDuplicateRows(validRows, context);
  return {
    ready: validRows.filter((row) => !duplicateRows.has(row)),
    duplicates: validRows.filter((row) => duplicateRows.has(row)),
    problems: rows.filter((row) => !isValid(row)),
  };
}

/** Returns the ready rows of `preview` that the log still lacks. Sync or an earlier attempt may have added some. */
export function listUnsavedRows({ready, duplicates}, context) {
  const duplicateRows = findDuplicateRows([...duplicates, ...ready], context);
  return ready.filter((row) => !duplicateRows.has(row));
}

/** Returns `{name, category}` of each custom procedure that `rows` need. */
export function listNewProcedures(rows) {
  const options = rows.map((row) => row.options.procedureId).filter(({isNew}) => isNew);
  return removeDuplicates(options, ({value}) => value).map(({label, category}) => ({name: label, category}));
}
