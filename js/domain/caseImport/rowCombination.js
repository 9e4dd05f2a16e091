// Some logs have a row for each CPT number or step. The rows of one operation become one row.
import {groupItems, memoizeByArgument, sumBy} from '../collections';
import {readTerms} from '../operations/readTerms';
import {getOperationText, isPlaceholder} from './cells';
import {isStepTerm} from './columnContents';
import {findRowError, parseCount} from './rowErrors';

// Rows that differ in one of these are different cases. In particular, an assisted part earns no primary credit.
const SHARED_COLUMNS = ['role', 'location', 'attending'];
const PRINCIPAL_TERMS = ['vitrectomy', 'scleral_buckle', 'pneumatic'];
// None of these is an operation by itself.
const STEP_ONLY_TERMS = ['endolaser', 'fluid_air_exchange', 'gas', 'sf6', 'c3f8', 'silicone_oil', 'pfo', 'drainage'];

const isCombinable = (row) =>
  Boolean(row.date) && !findRowError(row) && parseCount(row.cells) === 1 && !row.cells.isTally;

function mergeRows(rows) {
  if (rows.length === 1) {
    return rows[0];
  }
  const listTexts = (column) => [
    ...new Set(rows.map(({cells}) => cells[column]).filter((text) => !isPlaceholder(text))),
  ];
  const joinedColumns = ['procedure', 'steps', 'cpt', 'diagnosis', 'complications', 'note'];
  const joinedCells = Object.fromEntries(joinedColumns.map((column) => [column, listTexts(column).join('; ')]));
  return {
    ...rows[0],
    rowNumbers: rows.flatMap(({rowNumbers}) => rowNumbers),
    cells: {...rows[0].cells, ...joinedCells, eye: listTexts('eye')[0] ?? ''},
  };
}

/** Splits the rows of one case ID by eye, if they name more than one. */
function splitByEye(rows, readRow) {
  const eyes = new Set(rows.length > 1 ? rows.map((row) => readRow(row).eye).filter(Boolean) : []);
  return eyes.size > 1 ? [...groupItems(rows, (row) => readRow(row).eye).values()] : [rows];
}

/** Returns whether `row` adds a new step to the adjacent `previousRows`, in a log that has one step in each row. */
function continuesOperation(previousRows, row, readRow) {
  const [firstRow] = previousRows;
  const hasSameDetails =
    row.date === firstRow.date &&
    [...SHARED_COLUMNS, 'diagnosis', 'patientCode'].every((column) => row.cells[column] === firstRow.cells[column]);
  if (!hasSameDetails) {
    return false;
  }
  const previous = previousRows.map(readRow);
  const {terms, eye, isSingle} = readRow(row);
  const isStepOnly = terms.every((term) => STEP_ONLY_TERMS.includes(term));
  return (
    terms.length > 0 &&
    eye === previous[0].eye &&
    !previous.some((other) => other.terms.some((term) => terms.includes(term))) &&
    (isStepOnly || (isSingle && previous.every((other) => other.isSingle)))
  );
}

/** Returns the sets of adjacent `rows` that look like one operation. */
function proposeRowSets(rows, readRow) {
  const rowSets = [];
  for (const row of rows) {
    if (rowSets.length > 0 && continuesOperation(rowSets.at(-1), row, readRow)) {
      rowSets.at(-1).push(row);
    } else {
      rowSets.push([row]);
    }
  }
  const isPrincipal = (row) => readRow(row).terms.some((term) => PRINCIPAL_TERMS.includes(term));
  return rowSets.filter((rowSet) => rowSet.length > 1 && rowSet.some(isPrincipal));
}

function createRowReader() {
  const getReading = memoizeByArgument(readTerms);
  return function readRow({cells}) {
    const wording = getReading(getOperationText(cells));
    const {terms: allTerms, eye: codeEye} = cells.cpt ? getReading(cells.cpt) : wording;
    const terms = [...new Set(allTerms)].filter(isStepTerm);
    const isSingle = cells.cpt
      ? cells.cpt.match(/\d{5}/g)?.length === 1
      : terms.length === 1 || !/[/+,;&]/.test(getOperationText(cells));
    return {terms, isSingle: isSingle && terms.length > 0, eye: getReading(cells.eye).eye ?? wording.eye ?? codeEye};
  };
}

/**
 * Returns `{rows, questions}`. Rows with one case ID and date are always combined, and other rows only by the answer
 * `combinesRows`. The rows in `separateRowNumbers` never are.
 */
export function combineRows(rows, {combinesRows = true, separateRowNumbers = []}) {
  const readRow = createRowReader();
  const combinableRows = rows.filter((row) => isCombinable(row) && !separateRowNumbers.includes(row.rowNumbers[0]));
  // One value for a whole log identifies no case.
  const isIdConstant =
    rows.every(({cells}) => cells.caseId === rows[0].cells.caseId) && rows.some(({date}) => date !== rows[0].date);
  const hasCaseId = ({cells}) => !isIdConstant && !isPlaceholder(cells.caseId);
  const rowsById = groupItems(combinableRows.filter(hasCaseId), ({date, cells}) => `${date} ${cells.caseId}`);
  const identifiedSets = [...rowsById.values()]
    .filter((rowSet) => rowSet.length > 1)
    .flatMap((rowSet) => [
      ...groupItems(rowSet, ({cells}) => SHARED_COLUMNS.map((column) => cells[column]).join('\n')).values(),
    ])
    .flatMap((rowSet) => splitByEye(rowSet, readRow));
  const proposedSets = proposeRowSets(
    combinableRows.filter((row) => !hasCaseId(row)),
    readRow,
  );

  const rowSets = combinesRows ? [...identifiedSets, ...proposedSets] : identifiedSets;
  const setsByRow = new Map(rowSets.flatMap((rowSet) => rowSet.map((row) => [row, rowSet])));
  const combinedRows = rows
    .filter((row) => !setsByRow.has(row) || setsByRow.get(row)[0] === row)
    .map((row) => mergeRows(setsByRow.get(row) ?? [row]));
  if (proposedSets.length === 0) {
    return {rows: combinedRows, questions: []};
  }
  const countJoinedRows = (sets) => sumBy(sets, (rowSet) => rowSet.length - 1);
  const separateCount = rows.length - countJoinedRows(identifiedSets);
  const question = {
    key: 'combinesRows',
    answer: combinesRows,
    example: mergeRows(proposedSets[0]),
    separateCount,
    combinedCount: separateCount - countJoinedRows(proposedSets),
  };
  return {rows: combinedRows, questions: [question]};
}
