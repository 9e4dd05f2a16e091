// A calendar date is a 'YYYY-MM-DD' string. Such strings compare correctly with < and >.
import moment from 'moment';
import {memoizeByArgument} from '../collections';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns the device's calendar date at `instant`. */
export function toCalendarDate(instant) {
  return moment(instant).format(CALENDAR_DATE_FORMAT);
}

/** Reads the device's clock. Rules take `today` as a parameter and do not call this. */
export function getToday() {
  return toCalendarDate(Date.now());
}

export function isCalendarDate(text) {
  // Date accepts other formats, and turns February 30 into a day of March.
  return /^\d{4}-/.test(text) && new Date(text).toJSON() === `${text}T00:00:00.000Z`;
}

/** Parses `date` for arithmetic and formatting. UTC mode has no daylight saving, so every day has 24 hours. */
export function parseDate(date) {
  return moment.utc(Date.parse(date));
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, CALENDAR_DATE_FORMAT.length);
}

/** It is cached, because every change to a log reads it for each surgery date. */
export const getNextDate = memoizeByArgument((date) => addDays(date, 1));

export function countDaysBetween(firstDate, lastDate) {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / MS_PER_DAY;
}

/** Either bound may be omitted. */
export function clampDate(date, minimumDate, maximumDate) {
  if (maximumDate && date > maximumDate) {
    return maximumDate;
  }
  return minimumDate && date < minimumDate ? minimumDate : date;
}
