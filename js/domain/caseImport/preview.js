import {removeDuplicates} from '../collections';
import {formatNumber} from '../text/formatting';
import {findDuplicates} from './duplicates';
import {mapInChunks, scaleProgress} from './iteration';
import {createRowChecker} from './rowValidation';

/**
 * Each of `rows` is in one of the three lists. The exception is a row with a count that the log holds in part, which
 * is in `ready` and in `duplicates`, with its count divided. A row in `duplicates` has its `duplicate`.
 *
 * @typedef {Record<'rows' | 'ready' | 'duplicates' | 'problems', import('./rowValidation').CheckedRow[]>} Preview
 */

const MAX_RECORD_COUNT = 50_000;
const LIMIT_MESSAGE = `One import adds at most ${formatNumber(MAX_RECORD_COUNT)} cases and activities.`;

const isValid = (row) => Object.keys(row.errors).length === 0;

/** @returns {Promise<Preview>} */
async function classifyRows(rows, {rowEdits}, context, onProgress) {
  const duplicatesByRow = await findDuplicates(rows.filter(isValid), context, onProgress);
  const preview = {rows, ready: [], duplicates: [], problems: []};
  let recordCount = 0;
  for (const row of rows) {
    const duplicate = rowEdits[row.key]?.isIncluded ? undefined : duplicatesByRow.get(row);
    const newCount = row.count - (duplicate?.count ?? 0);
    if (!isValid(row) || recordCount + newCount > MAX_RECORD_COUNT) {
      preview.problems.push(isValid(row) ? {...row, errors: {row: LIMIT_MESSAGE}} : row);
      continue;
    }
    if (duplicate) {
      preview.duplicates.push({...row, count: duplicate.count, duplicate});
    }
    if (newCount > 0) {
      preview.ready.push(duplicate ? {...row, count: newCount} : row);
    }
    recordCount += newCount;
  }
  return preview;
}

/**
 * `decisions` is `{choices, rowEdits, dropsInvalidNotes}`. A row edit with `isIncluded` imports a duplicate.
 *
 * @returns {Promise<Preview>}
 */
export async function buildPreview(analysis, decisions, context, onProgress) {
  const rows = await mapInChunks(
    analysis.rows,
    createRowChecker(decisions, context),
    scaleProgress(onProgress, 0, 0.7),
  );
  return classifyRows(rows, decisions, context, scaleProgress(onProgress, 0.7, 1));
}

/** Like buildPreview, after a change of `decisions.rowEdits` alone. It checks only the edited rows again. */
export function updatePreview(preview, decisions, context, onProgress) {
  const checkRow = createRowChecker(decisions, context);
  const rows = preview.rows.map((row) => (row.key in decisions.rowEdits ? checkRow(row.source) : row));
  return classifyRows(rows, decisions, context, onProgress);
}

/** Returns `{caseCount, activityCount}` for the records that `rows` stand for. */
export function countRecords(rows) {
  const counts = {caseCount: 0, activityCount: 0};
  for (const {activity, count} of rows) {
    counts[activity ? 'activityCount' : 'caseCount'] += count;
  }
  return counts;
}

/** Returns each custom procedure that `rows` need. Its `id` is temporary. */
export function listNewProcedures(rows) {
  const options = rows
    .filter(({activity, options: {procedureId}}) => !activity && procedureId.isNew)
    .map((row) => row.options.procedureId);
  return removeDuplicates(options, ({value}) => value).map(({procedure}) => procedure);
}
