import {
  MAX_EXPANDED_SIZE_MB,
  MAX_FILE_SIZE_MB,
  MAX_ROW_COUNT,
  MAX_WORKBOOK_CELL_COUNT,
} from '../../../domain/caseImport/files/limits';
import {formatNumber} from '../../../domain/text/formatting';

const SPLIT_INSTRUCTIONS = 'Split it into smaller files and import each one.';

/** Returns the text for a failure to pick or read a file. */
export function describeFileError({code, rowNumber}) {
  const messages = {
    unsupported_workbook: 'Plana reads .xlsx and CSV files. Save or export this one as an Excel workbook (.xlsx).',
    invalid_workbook: 'Plana can’t open that workbook. Remove its password if it has one, or save it again as .xlsx.',
    workbook_too_large: `That workbook expands past ${MAX_EXPANDED_SIZE_MB} MB or ${formatNumber(MAX_WORKBOOK_CELL_COUNT)} cells. Copy your log’s rows into a new workbook.`,
    reader_unavailable: 'Couldn’t load the workbook reader. Check your connection, reload the page and try again.',
    not_utf8: 'Plana can’t read that file’s text. Choose the Excel workbook (.xlsx) itself, or save it as “CSV UTF-8”.',
    too_large: `That file is larger than ${MAX_FILE_SIZE_MB} MB. ${SPLIT_INSTRUCTIONS}`,
    too_many_rows: `That file has more than ${formatNumber(MAX_ROW_COUNT)} rows. ${SPLIT_INSTRUCTIONS}`,
    invalid_quotes: `Row ${rowNumber} has a stray quotation mark ("). Remove it and choose the file again.`,
    no_rows: 'That file has no cases. Check that you saved the sheet that holds your log.',
  };
  return messages[code] ?? 'Couldn’t open that file. Check that it’s downloaded and not empty, then try again.';
}
