import {MAX_FILE_SIZE_MB, MAX_ROW_COUNT} from '../../domain/caseImport/table';
import {formatNumber} from '../../domain/text/formatting';

const SAVE_INSTRUCTIONS =
  'In Excel, choose File, Save As, then “CSV UTF-8”. In Google Sheets or Numbers, download or export it as CSV.';
const SPLIT_INSTRUCTIONS = 'Split it into smaller files and import each one.';

/** Returns the text for a failure to pick or read a file. */
export function describeFileError({code, rowNumber}) {
  const messages = {
    workbook: `That’s a workbook, and Plana needs a CSV file. ${SAVE_INSTRUCTIONS}`,
    not_utf8: `Plana can’t read that file’s text. ${SAVE_INSTRUCTIONS}`,
    too_large: `That file is larger than ${MAX_FILE_SIZE_MB} MB. ${SPLIT_INSTRUCTIONS}`,
    too_many_rows: `That file has more than ${formatNumber(MAX_ROW_COUNT)} rows. ${SPLIT_INSTRUCTIONS}`,
    invalid_quotes: `Row ${rowNumber} has a stray quotation mark ("). Remove it and choose the file again.`,
    no_rows: 'That file has no cases. Check that you saved the sheet that holds your log.',
  };
  return messages[code] ?? 'Couldn’t open that file. Check that it’s downloaded and not empty, then try again.';
}
