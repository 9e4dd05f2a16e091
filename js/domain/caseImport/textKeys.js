import {splitSearchTerms} from '../text/text';

const MAX_QUOTED_LENGTH = 60;

/** Returns a key that ignores letter case, accents and spacing. */
export function getTextKey(text) {
  return splitSearchTerms(text).join(' ');
}

/** Returns the folded words of `text`, without punctuation. */
export function listWords(text) {
  return getTextKey(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

export const getPhrase = (text) => listWords(text).join(' ');

/** Quotes a cell for a message, and truncates a long one. */
export function quoteCell(text) {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH).trimEnd()}…` : text}”`;
}

/** "Row 4", "Rows 4–6" or "Rows 4, 9". */
export function formatRowNumbers(rowNumbers) {
  const [first, last] = [rowNumbers[0], rowNumbers.at(-1)];
  if (rowNumbers.length === 1) {
    return `Row ${first}`;
  }
  return `Rows ${last - first === rowNumbers.length - 1 ? `${first}–${last}` : rowNumbers.join(', ')}`;
}
