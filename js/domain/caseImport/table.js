import Papa from 'papaparse';
import {rankByFrequency} from '../collections';
import {cleanCell} from './columns';
import {ImportFileError} from './ImportFileError';
import {countFilledCells, detectLayout} from './tableLayout';

export const MAX_FILE_SIZE_MB = 10;
export const MAX_ROW_COUNT = 20_000;

const WORKBOOK_EXTENSION = /\.(?:xls[xmb]?|ods|numbers|gsheet)$/i;

/**
 * `rowNumber` is the number that a spreadsheet shows, so it counts titles and empty rows.
 * `hasExtraCells` means that an unquoted delimiter may have shifted the row's cells.
 *
 * @typedef {{rowNumber: number, cells: string[], hasExtraCells: boolean}} TableRow
 * @typedef {{headers: string[], headerRowNumber: number, rows: TableRow[]}} Table
 */

/** Papa Parse reads a quote that follows a space as text, and would split `a, "b, c"` into three cells. */
function removeSpacesAroundQuotedCells(text, delimiter) {
  return text.replace(new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*") *`, 'g'), '$1$2');
}

/** Returns the header's cells and the non-empty rows below it. It stops at the first row above the limit. */
function parseRows(text, {delimiter, headerRowNumber}) {
  const rows = [];
  let headerCells = [];
  let rowNumber = 0;
  const isRepeatedHeader = (cells) => cells.every((cell, index) => cell.trim() === headerCells[index]?.trim());
  Papa.parse(removeSpacesAroundQuotedCells(text, delimiter), {
    delimiter,
    newline: '\n',
    step({data: cells, errors}) {
      rowNumber += 1;
      // An unbalanced quote merges the following rows into one cell, so no later row can be trusted.
      if (errors.length > 0) {
        throw new ImportFileError('invalid_quotes', {rowNumber});
      }
      if (rowNumber === headerRowNumber) {
        headerCells = cells;
      } else if (rowNumber > headerRowNumber && countFilledCells(cells) > 0 && !isRepeatedHeader(cells)) {
        rows.push({rowNumber, cells});
      }
      if (rows.length > MAX_ROW_COUNT) {
        throw new ImportFileError('too_many_rows');
      }
    },
  });
  return {headerCells, rows};
}

/** Names each column up to the last one in use. A spreadsheet can save thousands of empty columns after it. */
function listHeaders(headerCells, rows) {
  const findLastFilledIndex = (cells) => cells.findLastIndex((cell) => cell.trim());
  const lastIndex = rows.reduce(
    (maxIndex, {cells}) => Math.max(maxIndex, findLastFilledIndex(cells)),
    findLastFilledIndex(headerCells),
  );
  return Array.from({length: lastIndex + 1}, (_, index) => cleanCell(headerCells[index]) || `Column ${index + 1}`);
}

/** @returns {Table} */
export function parseTable(fileText) {
  // UTF-16 without a byte order mark and some binary formats are valid UTF-8, but contain NUL.
  if (fileText.includes('\0')) {
    throw new ImportFileError('not_utf8');
  }
  const text = fileText.trimEnd().replace(/\r\n?/g, '\n');
  const layout = detectLayout(text);
  const {headerCells, rows} = parseRows(text, layout);
  if (rows.length === 0) {
    throw new ImportFileError('no_rows');
  }
  const [usualCellCount] = rankByFrequency(rows, ({cells}) => cells.length);
  const columnCount = headerCells.length || usualCellCount;
  // A delimiter at the end of every row adds an empty cell and shifts nothing.
  const hasExtraCells = (cells) =>
    cells.length > Math.max(columnCount, usualCellCount) || countFilledCells(cells.slice(columnCount)) > 0;
  return {
    headers: listHeaders(headerCells, rows).slice(0, columnCount),
    headerRowNumber: layout.headerRowNumber,
    rows: rows.map((row) => ({...row, hasExtraCells: hasExtraCells(row.cells)})),
  };
}

/**
 * Reads a result of `files.pickFile`. A workbook or an oversized file is refused without reading it.
 *
 * @returns {Promise<Table>}
 */
export async function readTable({name, byteCount, readText}) {
  if (WORKBOOK_EXTENSION.test(name)) {
    throw new ImportFileError('workbook');
  }
  if (byteCount > MAX_FILE_SIZE_MB * 1024 * 1024) {
    throw new ImportFileError('too_large');
  }
  const text = await readText().catch((cause) => {
    throw new ImportFileError('not_utf8', {cause});
  });
  return parseTable(text);
}
