// Finds the delimiter and the header row. Papa Parse's own delimiter guess fails when a title precedes the header.
import Papa from 'papaparse';
import {countKnownHeaders} from '../columnMapping';
import {hasDate, parseDateCell} from '../dateCells';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 50_000;
const SAMPLE_ROW_COUNT = 50;
// A title such as "Date" or "Location" can match one header by chance.
const MIN_KNOWN_HEADER_COUNT = 2;

const countFilledCells = (cells) => cells.filter((cell) => cell.trim()).length;

export const hasFilledCell = (cells) => cells.some((cell) => cell.trim());

const containsDate = (cells) => cells.some((cell) => hasDate(parseDateCell(cell)));

function scoreHeaderRow(cells) {
  const headerCount = countKnownHeaders(cells);
  return headerCount >= MIN_KNOWN_HEADER_COUNT && !containsDate(cells) ? headerCount : 0;
}

/** Returns the delimiter of `text`, which has LF line endings. */
export function detectDelimiter(text) {
  const samples = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse(text.slice(0, SAMPLE_LENGTH), {delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT}).data;
    return {delimiter, headerScore: Math.max(0, ...rows.map(scoreHeaderRow)), cellCount: countFilledCells(rows.flat())};
  });
  samples.sort((first, second) => second.headerScore - first.headerScore || second.cellCount - first.cellCount);
  return samples[0].delimiter;
}

/** Returns the number of the header among `allRows`, or 0 if there is none. */
export function findHeaderRowNumber(allRows) {
  const rows = allRows.slice(0, SAMPLE_ROW_COUNT);
  const scores = rows.map(scoreHeaderRow);
  if (scores.some(Boolean)) {
    return scores.indexOf(Math.max(...scores)) + 1;
  }
  // Without known headers, the first mostly filled row is the header, unless it has a date and so is a case.
  const columnCount = Math.max(...rows.map(countFilledCells));
  const firstIndex = rows.findIndex((cells) => countFilledCells(cells) > columnCount / 2);
  return firstIndex < 0 || containsDate(rows[firstIndex]) ? 0 : firstIndex + 1;
}
