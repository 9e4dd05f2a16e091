// Text that staff paste from a spreadsheet, an email or a document.
import {formatNumber} from '../text/formatting';

const MAX_PASTE_LENGTH = 20_000;
const MAX_LINE_COUNT = 300;
const LINE_BREAK = /\r\n?|\n/;
const LIST_MARKER = /^ *(?:[-•*]|\d+[.)])\s/;

export const MAX_NAME_LENGTH = 80;

export function validatePasteLength(text) {
  if (text.length > MAX_PASTE_LENGTH) {
    return `Paste at most ${formatNumber(MAX_PASTE_LENGTH)} characters at a time.`;
  }
  return text.trim().split(LINE_BREAK).length > MAX_LINE_COUNT
    ? `Paste at most ${MAX_LINE_COUNT} lines at a time.`
    : undefined;
}

/** Returns the `{lineNumber, text}` of each line that is not blank, without its bullet or number. */
export function listPastedLines(pastedText) {
  if (validatePasteLength(pastedText)) {
    return [];
  }
  return pastedText
    .split(LINE_BREAK)
    .map((line, index) => ({lineNumber: index + 1, text: line.replace(LIST_MARKER, '')}))
    .filter(({text}) => text.trim());
}
