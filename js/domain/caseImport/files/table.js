import {rankByFrequency} from '../../collections';
import {cleanCell} from '../cells';
import {ImportFileError} from './ImportFileError';
import {MAX_ROW_COUNT} from './limits';
import {findHeaderRowNumber, hasFilledCell} from './tableLayout';

/**
 * `rowNumber` is the number that a spreadsheet shows, so it counts titles and empty rows.
 * `hasExtraCells` means that an unquoted delimiter may have shifted the row's cells.
 *
 * @typedef {{rowNumber: number, cells: string[], hasExtraCells: boolean}} TableRow
 * @typedef {{headers: string[], rows: TableRow[]}} Table
 */

/** Names each column up to the last one in use. A spreadsheet can save thousands of empty columns after it. */
function listHeaders(headerCells, rows) {
  const findLastFilledIndex = (cells) => cells.findLastIndex((cell) => cell.trim());
  const lastIndex = rows.reduce(
    (maxIndex, {cells}) => Math.max(maxIndex, findLastFilledIndex(cells)),
    findLastFilledIndex(headerCells),
  );
  return Array.from({length: lastIndex + 1}, (_, index) => cleanCell(headerCells[index]) || `Column ${index + 1}`);
}

/**
 * Separates the header of `sheetRows` from the filled rows below it.
 *
 * @returns {Table}
 */
export function buildTable(sheetRows) {
  const headerRowNumber = findHeaderRowNumber(sheetRows);
  const headerCells = sheetRows[headerRowNumber - 1] ?? [];
  const isRepeatedHeader = (cells) => cells.every((cell, index) => cell.trim() === headerCells[index]?.trim());
  const rows = sheetRows
    .map((cells, index) => ({rowNumber: index + 1, cells}))
    .filter(({rowNumber, cells}) => rowNumber > headerRowNumber && hasFilledCell(cells) && !isRepeatedHeader(cells));
  if (rows.length === 0 || rows.length > MAX_ROW_COUNT) {
    throw new ImportFileError(rows.length === 0 ? 'no_rows' : 'too_many_rows');
  }
  const [usualCellCount] = rankByFrequency(rows, ({cells}) => cells.length);
  const columnCount = headerCells.length || usualCellCount;
  // A delimiter at the end of every row adds an empty cell and shifts nothing.
  const hasExtraCells = (cells) =>
    cells.length > Math.max(columnCount, usualCellCount) || hasFilledCell(cells.slice(columnCount));
  return {
    headers: listHeaders(headerCells, rows).slice(0, columnCount),
    rows: rows.map(({rowNumber, cells}) => ({rowNumber, cells, hasExtraCells: hasExtraCells(cells)})),
  };
}
