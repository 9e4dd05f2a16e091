// A range is `{from, to}`. Both ends are inclusive calendar dates, and either can be null for an open end.
import {formatDate} from '../text/formatting';
import {addDays, isCalendarDate, parseDate, toCalendarDate} from './dates';

export const ALL_DATES = {from: null, to: null};

export const EARLIEST_DATE = '1970-01-01';

/** An academic year starts on July 1. */
export function getAcademicYearStart(date) {
  const year = Number(date.slice(0, 4));
  return date >= `${year}-07-01` ? `${year}-07-01` : `${year - 1}-07-01`;
}

const getMonthStart = (date) => toCalendarDate(parseDate(date).startOf('month'));

/** A range that runs to today has an open end, so that it still includes today after midnight. */
export function listRangePresets(today) {
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  const lastYearEnd = addDays(getAcademicYearStart(today), -1);
  return [
    {label: 'This month', range: {from: getMonthStart(today), to: null}},
    {label: 'Last month', range: {from: getMonthStart(lastMonthEnd), to: lastMonthEnd}},
    {
      label: 'Last 6 months',
      range: {from: addDays(toCalendarDate(parseDate(today).subtract(6, 'months')), 1), to: null},
    },
    {label: 'This academic year', range: {from: getAcademicYearStart(today), to: null}},
    {label: 'Last academic year', range: {from: getAcademicYearStart(lastYearEnd), to: lastYearEnd}},
    {label: 'All dates', range: ALL_DATES},
  ];
}

export const isSameRange = (first, second) => first.from === second.from && first.to === second.to;

export const findPreset = (range, today) => listRangePresets(today).find((preset) => isSameRange(preset.range, range));

export const isInRange = (date, {from, to}) => (!from || date >= from) && (!to || date <= to);

/**
 * Returns `{from, to}` error messages, each undefined if that end is valid.
 * `unreadableEnds` marks an end that is null because its typed text is not a date.
 */
export function validateRange({from, to}, unreadableEnds = {}) {
  const validateEnd = (date, isUnreadable) =>
    isUnreadable || (date && (!isCalendarDate(date) || date < EARLIEST_DATE))
      ? 'Enter a full date that exists.'
      : undefined;
  const orderError = from && to && to < from ? 'The end date can’t be before the start date.' : undefined;
  return {from: validateEnd(from, unreadableEnds.from), to: validateEnd(to, unreadableEnds.to) ?? orderError};
}

/** "Jul 1, 2026 – Today", "Through Dec 31, 2026" or "All dates". */
export function formatRange({from, to}) {
  if (!from) {
    return to ? `Through ${formatDate(to)}` : 'All dates';
  }
  return `${formatDate(from)} – ${to ? formatDate(to) : 'Today'}`;
}

/** Like formatRange, but names a preset by its label. */
export function describeRange(range, today) {
  return findPreset(range, today)?.label ?? formatRange(range);
}
