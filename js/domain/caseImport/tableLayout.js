// Finds the delimiter and the header row. Papa Parse's own delimiter guess fails when a title precedes the header.
import Papa from 'papaparse';
import {mapColumns} from './columns';
import {hasDate, parseDateCell} from './dateCells';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 50_000;
const SAMPLE_ROW_COUNT = 50;
// A title such as "Date" or "Location" can match one header by chance.
const MIN_RECOGNIZED_HEADER_COUNT = 2;

export const countFilledCells = (cells) => cells.filter((cell) => cell.trim()).length;

const containsDate = (cells) => cells.some((cell) => hasDate(parseDateCell(cell)));

function countRecognizedHeaders(cells) {
  return containsDate(cells) ? 0 : Object.values(mapColumns(cells)).filter((index) => index !== null).length;
}

/** Returns the first of the `items` with the highest score. */
function findMaximum(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Without recognized headers, the first mostly filled row is the header, unless it has a date and so is a case. */
function inferLayoutFromShape(samples) {
  const {delimiter, rows} = findMaximum(samples, (sample) => countFilledCells(sample.rows.flat()));
  const columnCount = Math.max(...rows.map(countFilledCells));
  const firstIndex = rows.findIndex((cells) => countFilledCells(cells) > columnCount / 2);
  return {delimiter, headerRowNumber: firstIndex < 0 || containsDate(rows[firstIndex]) ? 0 : firstIndex + 1};
}

/** Returns `{delimiter, headerRowNumber}` for `text` with LF line endings. Without a header, the row number is 0. */
export function detectLayout(text) {
  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: Papa.parse(text.slice(0, SAMPLE_LENGTH), {delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT}).data,
  }));
  const candidates = samples.flatMap(({delimiter, rows}) =>
    rows.map((cells, index) => ({
      layout: {delimiter, headerRowNumber: index + 1},
      score: countRecognizedHeaders(cells),
    })),
  );
  const best = findMaximum(candidates, ({score}) => score);
  return best?.score >= MIN_RECOGNIZED_HEADER_COUNT ? best.layout : inferLayoutFromShape(samples);
}
