// The messages for a row that cannot be imported. A row lists all its messages together, so each names its field.
import {containsIdentifier, DEIDENTIFICATION_MESSAGE, validateLength} from '../text/deidentification';
import {formatNumber} from '../text/formatting';
import {hasDate} from './dateCells';
import {quoteCell} from './textKeys';

const MAX_COUNT = 1000;
const WHOLE_NUMBER = /^x? ?(\d+)(?:[.,]0{1,2})?$/i;
const DRUG_CODE = /^[CJQ]\d{4}$/i;
const NOT_PERFORMED = /cancel|no.?show|postponed|resched|rejected|not performed|deleted|void/i;
// A control character, the replacement character, or UTF-8 that another program decoded as Windows-1252 ("MuÃ±oz").
const ENCODING_DAMAGE = /(?![\t\n\r])\p{Cc}|\ufffd|[ÂÃ][\u0080-\u00bf]|â€/u;
// A spreadsheet turns an unescaped "+PVD" into "#NAME?", and a long record number into "1.23457E+11".
const SPREADSHEET_DAMAGE = /^(?:#(?:NAME\?|REF!|VALUE!|ERROR!|DIV\/0!|N\/A)|\d[.,]\d+E\+\d+)$/;

/** Returns how many cases or activities a row stands for, or NaN if its count cell is not a whole number. */
export const parseCount = (cells, operation) =>
  cells.count ? Number(cells.count.match(WHOLE_NUMBER)?.[1]) : (operation?.count ?? 1);

/** Returns the message for a row that no choice can repair, or undefined. */
export function findRowError({cells, hasExtraCells}) {
  if (hasExtraCells) {
    return 'This row has more cells than the others. Put quotes around text that has a comma.';
  }
  if (NOT_PERFORMED.test(cells.status)) {
    return `This row is marked ${quoteCell(cells.status)}.`;
  }
  if (DRUG_CODE.test(cells.cpt)) {
    return `${quoteCell(cells.cpt)} bills a drug, not a procedure.`;
  }
  const count = parseCount(cells);
  return count >= 1 && count <= MAX_COUNT
    ? undefined
    : `Count ${quoteCell(cells.count)} isn’t a whole number from 1 to ${formatNumber(MAX_COUNT)}.`;
}

export function describeMissingDate({dateCell}) {
  if (hasDate(dateCell) && dateCell.lacksYear) {
    return `${quoteCell(dateCell.text)} isn’t a day of your fellowship so far.`;
  }
  return dateCell.text ? `${quoteCell(dateCell.text)} isn’t a date. Write it like 2026-07-14.` : 'Date is required.';
}

/** Returns the message for imported free `text`, or undefined if it is valid. */
export function validateImportedText(text, {label, maxLength}) {
  if (containsIdentifier(text)) {
    return `${label} looks like it has a date or record number. ${DEIDENTIFICATION_MESSAGE}`;
  }
  if (ENCODING_DAMAGE.test(text) || SPREADSHEET_DAMAGE.test(text)) {
    return `${label} ${quoteCell(text)} is garbled. Retype it.`;
  }
  const lengthError = validateLength(text, maxLength);
  return lengthError && `${label} is too long. ${lengthError}`;
}
