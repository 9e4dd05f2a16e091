import {parseCsv} from './csv';
import {ImportFileError} from './ImportFileError';
import {BYTES_PER_MB, MAX_FILE_SIZE_MB} from './limits';
import {findHeaderRowNumber, hasFilledCell} from './tableLayout';

const WORKBOOK_EXTENSION = /\.xls[xm]$/i;
const UNSUPPORTED_EXTENSION = /\.(?:xlsb?|ods|numbers|gsheet)$/i;

/**
 * `rows` include titles, the header and empty rows. `rowCount` counts the filled rows below the header.
 * A CSV file is one sheet without a `name`.
 *
 * @typedef {{name?: string, rows: string[][], rowCount: number}} Sheet
 */

async function readCsvSheet(readText) {
  const text = await readText().catch((cause) => {
    throw new ImportFileError('not_utf8', {cause});
  });
  return {rows: parseCsv(text)};
}

const countDataRows = (rows) => rows.slice(findHeaderRowNumber(rows)).filter(hasFilledCell).length;

/**
 * Returns the sheets that have rows in a result of `files.pickFile`. An oversized file is refused without reading it.
 *
 * @returns {Promise<Sheet[]>}
 */
export async function readSheets({name, byteCount, readText, readWorkbook}) {
  if (UNSUPPORTED_EXTENSION.test(name)) {
    throw new ImportFileError('unsupported_workbook');
  }
  if (byteCount > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new ImportFileError('too_large');
  }
  const allSheets = WORKBOOK_EXTENSION.test(name) ? await readWorkbook() : [await readCsvSheet(readText)];
  const sheets = allSheets
    .map((sheet) => ({...sheet, rowCount: countDataRows(sheet.rows)}))
    .filter(({rowCount}) => rowCount > 0);
  if (sheets.length === 0) {
    throw new ImportFileError('no_rows');
  }
  return sheets;
}
