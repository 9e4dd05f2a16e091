// Detects patient identifiers in free text. server/plana/core/deidentification.py implements the same rule.
export const DEIDENTIFICATION_MESSAGE = 'De-identified data only.';

const DAY = '(?:0?[1-9]|[12][0-9]|3[01])';
const MONTH = '(?:0?[1-9]|1[0-2])';
const LONG_YEAR = '(?:18|19|20|21)[0-9]{2}';
const SHORT_YEAR = '[0-9]{2}';
const ORDINAL_DAY = `${DAY}(?:st|nd|rd|th)?`;
const MONTH_NAME =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?' +
  '|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
// A two-digit number that continues as an acuity, a decimal or a clock hour is not a year.
const NAMED_MONTH_YEAR = `(?:${LONG_YEAR}|['’]?${SHORT_YEAR}(?![/.:][0-9]))`;
// "OCT 20/40" and "OCT 10-12" are a scan followed by an acuity or by clock hours.
const OCT_SCAN = 'oct ?[0-9]+(?:/|[-.][0-9]{2}(?![0-9]))';

function buildNumericDatePattern(separator, year) {
  const orders = [
    [DAY, MONTH, year],
    [MONTH, DAY, year],
    [year, MONTH, DAY],
  ];
  return orders.map((order) => order.join(separator)).join('|');
}

const NUMERIC_DATES = [
  ...['(?:[-/.\\\\]|, ?)', ' '].map((separator) => buildNumericDatePattern(separator, LONG_YEAR)),
  ...['/', '-', '[.]'].map((separator) => buildNumericDatePattern(separator, SHORT_YEAR)),
];
const NUMERIC_PATTERNS = [
  '[(]?[0-9]{3}(?:[)][-. ]?|[-. ])[0-9]{2,3}[-. ][0-9]{4}',
  `(?:${NUMERIC_DATES.join('|')})(?! ?(?:%|o['’ ]?clock))`,
  `(?<![0-9][/.:])${ORDINAL_DAY}(?: of)?[-/. ]*${MONTH_NAME}[-/., ]*${NAMED_MONTH_YEAR}`,
];
const IDENTIFIER = new RegExp(
  `(?<![0-9])(?:${NUMERIC_PATTERNS.join('|')})(?![0-9])` +
    `|(?<![a-z])(?!${OCT_SCAN})${MONTH_NAME}[-/. ]*${ORDINAL_DAY}[-/., ]+${NAMED_MONTH_YEAR}(?![0-9])` +
    '|(?<![a-z])(?:mrn|dob|ssn)[-:#.= ]*[0-9][-0-9/.]*' +
    '|(?<![^ @])[^ @]+@[^ @]+[.][a-z]{2,}',
  'i',
);
const DIGIT_RUN = /\p{Nd}{6,}/u;

/** Returns the first part of `text` that can identify a patient, in normalized form, or undefined. */
function findIdentifier(text) {
  const normalized = text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([-/]) ?/g, '$1');
  return (IDENTIFIER.exec(normalized) ?? DIGIT_RUN.exec(normalized))?.[0];
}

export const containsIdentifier = (text) => findIdentifier(text) !== undefined;

/** Returns the error message for an identifier in `text`, or undefined if there is none. */
export function validateDeidentified(text) {
  const identifier = findIdentifier(text);
  return identifier && `${DEIDENTIFICATION_MESSAGE} Remove “${identifier}”.`;
}

export function validateLength(text, maxLength) {
  return text.trim().length > maxLength ? `Use at most ${maxLength} characters.` : undefined;
}

/** Returns the error message for a free-text field, or undefined if `text` is valid. */
export function validateFreeText(text, maxLength) {
  return validateDeidentified(text) ?? validateLength(text, maxLength);
}
