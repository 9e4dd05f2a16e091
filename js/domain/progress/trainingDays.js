// A training day is a day of the fellowship outside leave. The fellowship's first day is training day 1.
import {addDays, clampDate, countDaysBetween} from '../calendar/dates';

/** Counts both ends. A `lastDate` before `firstDate` gives 0. */
export const countDays = (firstDate, lastDate) => Math.max(countDaysBetween(firstDate, lastDate) + 1, 0);

/**
 * Returns the parts of the leaves that are within the fellowship, whose dates can change after a leave is recorded.
 * A fellowship that release 1.1.0 cached has no `leaves`.
 */
export function listLeaves({start, end, leaves = []}) {
  return leaves
    .filter((leave) => leave.start <= end && leave.end >= start)
    .map((leave) => ({...leave, start: clampDate(leave.start, start), end: clampDate(leave.end, null, end)}));
}

export const findLeave = (fellowship, date) =>
  listLeaves(fellowship).find(({start, end}) => start <= date && date <= end);

/** Counts the days of leave from the start of `fellowship` through `lastDate`. */
export function countLeaveDays(fellowship, lastDate) {
  return listLeaves(fellowship).reduce(
    (sum, {start, end}) => sum + countDays(start, clampDate(lastDate, null, end)),
    0,
  );
}

/** Counts the training days from the start of `fellowship` through `lastDate`. */
export function countTrainingDays(fellowship, lastDate) {
  return countDays(fellowship.start, clampDate(lastDate, null, fellowship.end)) - countLeaveDays(fellowship, lastDate);
}

/** Returns the date of training day `dayNumber`, which can be after the fellowship ends. */
export function getTrainingDate(fellowship, dayNumber) {
  return listLeaves(fellowship).reduce(
    (date, {start, end}) => (start <= date ? addDays(date, countDays(start, end)) : date),
    addDays(fellowship.start, dayNumber - 1),
  );
}

/** Returns the count that an even pace toward `minimum` reaches on `date`, unrounded. */
export function getExpectedCount(minimum, fellowship, date) {
  return (minimum * countTrainingDays(fellowship, date)) / Math.max(countTrainingDays(fellowship, fellowship.end), 1);
}

export const hasLeftEarly = ({end, lastDate}) => lastDate < end;

/** The figures of a fellow who left early stay as of the exit date. */
export const getFigureDate = (fellowship, today) =>
  hasLeftEarly(fellowship) ? clampDate(today, null, fellowship.lastDate) : today;
