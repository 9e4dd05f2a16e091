/** A file that cannot be imported at all. The screen chooses its text by `code`. */
export class ImportFileError extends Error {
  /**
   * @param {'too_large' | 'too_many_rows' | 'no_rows' | 'not_utf8' | 'invalid_quotes' | 'unsupported_workbook' |
   *   'invalid_workbook' | 'workbook_too_large' | 'reader_unavailable'} code
   * @param {{rowNumber?: number, cause?: Error}} [details]
   */
  constructor(code, {rowNumber, cause} = {}) {
    super(`Cannot import the file: ${code}`, {cause});
    this.name = 'ImportFileError';
    this.code = code;
    this.rowNumber = rowNumber;
  }
}
