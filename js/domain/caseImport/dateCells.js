import moment from 'moment';
import {addDays, toCalendarDate} from '../calendar/dates';

/**
 * The calendar date that a cell means in each day/month order, or null if it has none in that order.
 * `separator` is set if the cell is numeric and does not start with the year, the only form that depends on the order.
 * With `lacksYear`, the dates are in PLACEHOLDER_YEAR.
 *
 * @typedef {{text: string, monthFirst: ?string, dayFirst: ?string, separator?: string, lacksYear?: boolean}} DateCell
 */

const MAX_DATE_LENGTH = 80;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/;
const TIME_SUFFIX =
  /(?:t|,? (?:at )?)\d{1,2}(?::\d\d(?::\d\d(?:[.,]\d+)?)?(?: ?[ap]\.?m\.?)?| ?[ap]m)(?: ?(?:z|utc|[a-z]{1,3}t))?(?: ?[+-]\d\d?(?::?\d\d)?)?$/;
// "(CDT)", "[America/Chicago]", "America/Chicago", "Central Daylight Time", "CDT" or "GMT-5".
const ZONE_SUFFIX =
  /(?: ?[([][a-z][^()[\]]*[)\]]| [a-z]+\/[a-z_]+| [a-z]+(?: standard| daylight| summer)? time| (?:[ecmp][sd]?t|bst|utc|gmt)(?:[+-][\d:]+)?)$/;
// "Jul-26" is omitted, because a spreadsheet writes July 2026 that way.
const WITHOUT_YEAR =
  /^(?:\d{1,2}([-/])\d{1,2}|\d{1,2}(?:st|nd|rd|th)?[- ]?[a-z]+|[a-z]+\.? \d{1,2}(?:st|nd|rd|th)?|\d{1,2}\.\d{1,2}\.)$/;
// A leap year, so that February 29 is valid.
const PLACEHOLDER_YEAR = '2000';
const YEAR_FIRST = /^(\d{4})[-/. ]+(\d{1,2}|[a-z]+)[-/. ]+(\d{1,2})\.?$/;
const COMPACT = /^(20\d\d)(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d{1,2}) ?([-/. ]) ?(\d{1,2}) ?\2 ?(\d{4}|\d\d)$/;
const DAY_THEN_MONTH_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([a-z]+)[-/., ]*(\d{4}|\d\d)$/;
const MONTH_NAME_THEN_DAY = /^([a-z]+)[-/. ]*(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/;
// A spreadsheet writes an unformatted date as its count of days since SERIAL_EPOCH. This range is 2009 to 2064.
const SERIAL_NUMBER = /^([45]\d{4})(?:[.,]\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';
const MONTH_NAMES = moment.months().map((name) => name.toLowerCase());

function parseMonthIndex(month) {
  return /\d/.test(month)
    ? Number(month) - 1
    : MONTH_NAMES.findIndex((name) => month.length >= 3 && name.startsWith(month));
}

function buildDate(year, month, day) {
  const date = moment.utc([Number(year.padStart(4, '20')), parseMonthIndex(month), Number(day)]);
  return date.isValid() ? toCalendarDate(date) : null;
}

const UNAMBIGUOUS_FORMATS = [
  [YEAR_FIRST, buildDate],
  [COMPACT, buildDate],
  [DAY_THEN_MONTH_NAME, (day, month, year) => buildDate(year, month, day)],
  [MONTH_NAME_THEN_DAY, (month, day, year) => buildDate(year, month, day)],
  [SERIAL_NUMBER, (dayCount) => addDays(SERIAL_EPOCH, Number(dayCount))],
];

function parseUnambiguousDate(dateText) {
  for (const [pattern, convertGroups] of UNAMBIGUOUS_FORMATS) {
    const match = dateText.match(pattern);
    if (match) {
      return convertGroups(...match.slice(1));
    }
  }
  return null;
}

function parseFullDate(dateText) {
  const match = dateText.match(YEAR_LAST);
  if (match) {
    const [, first, separator, second, year] = match;
    return {monthFirst: buildDate(year, first, second), dayFirst: buildDate(year, second, first), separator};
  }
  const date = parseUnambiguousDate(dateText);
  return {monthFirst: date, dayFirst: date};
}

/**
 * Reads the date as it is written. A time or time zone never moves it to another day.
 *
 * @returns {DateCell}
 */
export function parseDateCell(text) {
  if (text.length > MAX_DATE_LENGTH) {
    return {text, monthFirst: null, dayFirst: null};
  }
  const dateText = text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PREFIX, '')
    .replace(ZONE_SUFFIX, '')
    .replace(TIME_SUFFIX, '');
  const match = dateText.match(WITHOUT_YEAR);
  return match
    ? {text, ...parseFullDate(`${dateText}${match[1] ?? ' '}${PLACEHOLDER_YEAR}`), lacksYear: true}
    : {text, ...parseFullDate(dateText)};
}

export const hasDate = ({monthFirst, dayFirst}) => monthFirst !== null || dayFirst !== null;

const isAmbiguous = ({monthFirst, dayFirst}) => monthFirst !== null && dayFirst !== null && monthFirst !== dayFirst;

/** Returns the date of `dateCell`, or null. `dateOrder` is 'monthFirst', 'dayFirst', or null if it is unknown. */
export function resolveDate(dateCell, dateOrder) {
  return isAmbiguous(dateCell) ? (dateCell[dateOrder] ?? null) : (dateCell.monthFirst ?? dateCell.dayFirst);
}

/**
 * Infers the day/month order from the cells that are valid in only one order.
 * `ambiguousCell` is the first cell that depends on the order, if any. `dateOrder` is null if the cells prove no
 * order, prove both, or prove one only for another separator than an ambiguous cell has.
 */
export function inferDateOrder(dateCells) {
  const ambiguousCells = dateCells.filter(isAmbiguous);
  const decisiveCells = dateCells.filter(({monthFirst, dayFirst}) => (monthFirst === null) !== (dayFirst === null));
  const orders = new Set(decisiveCells.map(({monthFirst}) => (monthFirst ? 'monthFirst' : 'dayFirst')));
  const separators = new Set(decisiveCells.map(({separator}) => separator));
  const isProven = orders.size === 1 && ambiguousCells.every(({separator}) => separators.has(separator));
  return {dateOrder: isProven ? Array.from(orders)[0] : null, ambiguousCell: ambiguousCells[0] ?? null};
}
