// A calendar date is a 'YYYY-MM-DD' string. Such strings compare correctly with < and >.
import moment from 'moment';
import {memoizeByArgument} from '../collections';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the device's calendar date at `instant`. */
export function toCalendarDate(instant) {
  return moment(instant).format(CALENDAR_DATE_FORMAT);
}

/** Reads the device's clock. Rules take `today` as a parameter and do not call this. */
export function getToday() {
  return toCalendarDate(Date.now());
}

export function isCalendarDate(text) {
  return moment.utc(text, CALENDAR_DATE_FORMAT, true).isValid();
}

/** Parses `date` for arithmetic and formatting. UTC mode has no daylight saving, so every day has 24 hours. */
export function parseDate(date) {
  return moment.utc(Date.parse(date));
}

export function addDays(date, dayCount) {
  return toCalendarDate(parseDate(date).add(dayCount, 'days'));
}

/** It is cached, because every change to a log reads it for each surgery date. */
export const getNextDate = memoizeByArgument((date) => addDays(date, 1));

export function countDaysBetween(firstDate, lastDate) {
  return parseDate(lastDate).diff(parseDate(firstDate), 'days');
}

/** Either bound may be omitted. */
export function clampDate(date, minimumDate, maximumDate) {
  if (maximumDate && date > maximumDate) {
    return maximumDate;
  }
  return minimumDate && date < minimumDate ? minimumDate : date;
}
