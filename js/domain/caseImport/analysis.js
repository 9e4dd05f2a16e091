// The first pass over a table: it finds the distinct values, so that the user resolves each one once.
import {REQUIRED_FIELDS} from '../cases/caseFields';
import {memoizeByArgument} from '../collections';
import {joinDetails} from '../text/formatting';
import {isPlanaExport, readMappedCells} from './columns';
import {hasDate, inferDateOrder, parseDateCell} from './dateCells';
import {mapInChunks} from './iteration';
import {createProcedureMatcher} from './procedureMatching';
import {getTextKey} from './textKeys';
import {listLocationCandidates, listRoleCandidates} from './valueMatching';

/**
 * A value of a case field. A procedure has a `category`, and `isNew` if the import creates it.
 *
 * @typedef {{value: string, label: string, description?: string, category?: string, isNew?: boolean}} Option
 */

/**
 * The rows that have the same `text` for a required `field`. `text` is empty for blank cells or a missing column.
 *
 * @typedef {object} ValueGroup
 * @property {string} key
 * @property {string} field
 * @property {string} text
 * @property {object} cells The mapped cells of the group's first row.
 * @property {number} rowCount
 * @property {Option[]} candidates
 */

/** The column of each free-text field. Its text is imported as written, so only its blank cells form a group. */
const TEXT_FIELD_COLUMNS = {diagnosis: 'diagnosis', attendingName: 'attending'};

/**
 * Returns the option for the rows of `group`, or null if they have none.
 * `choices` holds the user's option by group key, which is null for a value that the user skips.
 */
export function resolveGroup(group, choices) {
  if (group.key in choices) {
    return choices[group.key];
  }
  return group.candidates.length === 1 ? group.candidates[0] : null;
}

/** Returns `[field, text]` for each field of a row that needs a match or a choice. */
function listGroupedTexts(cells, mapping) {
  const blankFields = Object.keys(TEXT_FIELD_COLUMNS).filter((field) => !cells[TEXT_FIELD_COLUMNS[field]]);
  return [
    ['procedureId', joinDetails(cells.procedure, cells.cpt)],
    ['role', cells.role],
    ['locationId', cells.location],
    ...blankFields.map((field) => [field, '']),
    ...(mapping.date === null ? [['surgeryDate', '']] : []),
  ];
}

function compareGroups(first, second) {
  const fields = REQUIRED_FIELDS;
  return fields.indexOf(first.field) - fields.indexOf(second.field) || second.rowCount - first.rowCount;
}

/**
 * Returns `{rows, groups, dateOrder, ambiguousCell}`. The last two come from inferDateOrder.
 *
 * @param {import('./table').Table} table
 * @param {import('./columns').ColumnMapping} mapping
 */
export async function analyzeTable(table, mapping, {procedures, locations}, onProgress) {
  const matchers = {
    procedureId: createProcedureMatcher(procedures, {isExport: isPlanaExport(table.headers)}),
    role: (cells) => listRoleCandidates(cells.role),
    locationId: (cells) => listLocationCandidates(cells.location, locations),
  };
  const getDateCell = memoizeByArgument(parseDateCell);
  const getCachedTextKey = memoizeByArgument(getTextKey);
  const groupsByKey = new Map();

  function getGroup(field, text, cells) {
    const category = field === 'procedureId' ? cells.category : '';
    const key = [field, getCachedTextKey(text), getCachedTextKey(category)].join('\n');
    if (!groupsByKey.has(key)) {
      groupsByKey.set(key, {key, field, text, cells, rowCount: 0, candidates: matchers[field]?.(cells) ?? []});
    }
    return groupsByKey.get(key);
  }

  function analyzeRow({rowNumber, cells: allCells, hasExtraCells}) {
    const cells = readMappedCells(allCells, mapping);
    const dateCell = getDateCell(cells.date);
    // No choice can repair such a row, which is often a note or a total, so its values raise no questions.
    const isMalformed = hasExtraCells || (mapping.date !== null && !hasDate(dateCell));
    const groups = isMalformed
      ? []
      : listGroupedTexts(cells, mapping).map(([field, text]) => getGroup(field, text, cells));
    for (const group of groups) {
      group.rowCount += 1;
    }
    return {rowNumber, cells, dateCell, groups, hasExtraCells, isMalformed};
  }

  const rows = await mapInChunks(table.rows, analyzeRow, onProgress);
  return {
    rows,
    groups: Array.from(groupsByKey.values()).sort(compareGroups),
    ...inferDateOrder(rows.map(({dateCell}) => dateCell)),
  };
}

/** Returns whether `analysis` leaves a value or the day/month order for the user to choose. */
export function hasUnresolvedValues({groups, dateOrder, ambiguousCell}) {
  return (ambiguousCell !== null && dateOrder === null) || groups.some((group) => !resolveGroup(group, {}));
}
