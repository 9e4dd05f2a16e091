import Papa from 'papaparse';
import {ImportFileError} from './ImportFileError';
import {MAX_ROW_COUNT} from './limits';
import {detectDelimiter, hasFilledCell} from './tableLayout';

// buildTable applies the exact limit, after it removes titles and repeated headers.
const MAX_PARSED_ROW_COUNT = 2 * MAX_ROW_COUNT;
const EMPTY_ROW = [];

/** Papa Parse reads a quote that follows a space as text, and would split `a, "b, c"` into three cells. */
function removeSpacesAroundQuotedCells(text, delimiter) {
  return text.replace(new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*") *`, 'g'), '$1$2');
}

/** Returns the cells of each row of `fileText`. */
export function parseCsv(fileText) {
  // UTF-16 without a byte order mark and some binary formats are valid UTF-8, but contain NUL.
  if (fileText.includes('\0')) {
    throw new ImportFileError('not_utf8');
  }
  const text = fileText.trimEnd().replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text);
  const rows = [];
  let filledRowCount = 0;
  Papa.parse(removeSpacesAroundQuotedCells(text, delimiter), {
    delimiter,
    newline: '\n',
    step({data: cells, errors}) {
      const isFilled = hasFilledCell(cells);
      rows.push(isFilled ? cells : EMPTY_ROW);
      filledRowCount += Number(isFilled);
      // An unbalanced quote merges the following rows into one cell, so no later row can be trusted.
      if (errors.length > 0) {
        throw new ImportFileError('invalid_quotes', {rowNumber: rows.length});
      }
      if (filledRowCount > MAX_PARSED_ROW_COUNT) {
        throw new ImportFileError('too_many_rows');
      }
    },
  });
  return rows;
}
