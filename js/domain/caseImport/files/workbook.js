// Only the platforms import this module, so that the libraries load when a workbook is chosen.
import {strFromU8, unzipSync, zipSync} from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import {sumBy} from '../../collections';
import {ImportFileError} from './ImportFileError';
import {BYTES_PER_MB, MAX_EXPANDED_SIZE_MB, MAX_WORKBOOK_CELL_COUNT} from './limits';

const XML_ENTRY_NAME = /\.(xml|rels)$/;
const FILLED_CELL_TAG = /<(?:\w+:)?c\s(?:[^<>]{0,200}\s)?r=["']([A-Z]+)(\d+)["'][^<>/]{0,200}>/g;
// A sheet has at most 1,048,576 rows.
const IMPOSSIBLE_ROW_NUMBER = /\sr=["'][A-Z]{0,3}\d{8}/;

/** Returns the XML entries of the archive. Their declared sizes are checked before any is decompressed. */
function unpackEntries(bytes) {
  let expandedByteCount = 0;
  unzipSync(bytes, {
    filter({name, originalSize}) {
      expandedByteCount += XML_ENTRY_NAME.test(name) ? originalSize : 0;
      return false;
    },
  });
  if (expandedByteCount > MAX_EXPANDED_SIZE_MB * BYTES_PER_MB) {
    throw new ImportFileError('workbook_too_large');
  }
  return unzipSync(bytes, {filter: ({name}) => XML_ENTRY_NAME.test(name)});
}

/** "A" → 1, "AA" → 27. */
const parseColumnNumber = (letters) => [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);

/** The reader allocates every cell up to the last filled row and column, however few of them are filled. */
function countAllocatedCells(xml) {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters, digits] of xml.matchAll(FILLED_CELL_TAG)) {
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, parseColumnNumber(letters));
  }
  return IMPOSSIBLE_ROW_NUMBER.test(xml) ? Infinity : rowCount * columnCount;
}

/** The reader returns a date cell's own day and time as UTC. */
function formatCell(value) {
  return value instanceof Date ? (value.toJSON()?.slice(0, 10) ?? '#VALUE!') : String(value ?? '');
}

/** Resolves to `{name, rows}` for each sheet of the .xlsx file in `bytes`. Each row is an array of strings. */
export async function parseWorkbook(bytes) {
  try {
    const entries = unpackEntries(bytes);
    const cellCount = sumBy(Object.values(entries), (entry) => countAllocatedCells(strFromU8(entry)));
    if (cellCount > MAX_WORKBOOK_CELL_COUNT) {
      throw new ImportFileError('workbook_too_large');
    }
    // The reader decompresses an entry above 512 KB in a blob Worker, which Hermes lacks and the website's content
    // security policy forbids. An uncompressed archive needs none.
    const sheets = await readExcelFile(zipSync(entries, {level: 0}));
    return sheets.map(({sheet, data}) => ({name: sheet, rows: data.map((cells) => cells.map(formatCell))}));
  } catch (cause) {
    throw cause instanceof ImportFileError ? cause : new ImportFileError('invalid_workbook', {cause});
  }
}
