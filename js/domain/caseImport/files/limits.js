export const BYTES_PER_MB = 1024 * 1024;
export const MAX_FILE_SIZE_MB = 10;
export const MAX_ROW_COUNT = 20_000;
/** The size of a workbook's XML after decompression. */
export const MAX_EXPANDED_SIZE_MB = 40;
export const MAX_WORKBOOK_CELL_COUNT = 2_000_000;
