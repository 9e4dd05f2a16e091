// The periods that a document of one fellowship can cover.
import {ALL_DATES} from '../calendar/dateRanges';
import {addDays, clampDate, countDaysBetween, parseDate, toCalendarDate} from '../calendar/dates';

const LAST_MONTH_DAY_COUNT = 31;

const addYears = (date, yearCount) => toCalendarDate(parseDate(date).add(yearCount, 'years'));

/** True from the last month of `fellowship` onward. */
export const isEndingOrEnded = (fellowship, today) =>
  countDaysBetween(today, fellowship.lastDate) < LAST_MONTH_DAY_COUNT;

/** Returns a `{label, range}` for each training year that has begun, or none while the first is the only one. */
export function listTrainingYears({start, lastDate}, today) {
  const yearCount = parseDate(clampDate(today, start, lastDate)).diff(parseDate(start), 'years') + 1;
  return Array.from({length: yearCount > 1 ? yearCount : 0}, (_, index) => ({
    label: `Year ${index + 1}`,
    range: {from: addYears(start, index), to: addDays(addYears(start, index + 1), -1)},
  }));
}

export function listPeriodPresets(fellowship, today) {
  const recentRange = {from: addDays(addYears(today, -1), 1), to: null};
  const isRecentRangePartial = fellowship.start < recentRange.from && recentRange.from <= fellowship.lastDate;
  return [
    {label: 'Whole fellowship', range: ALL_DATES},
    ...listTrainingYears(fellowship, today),
    ...(isRecentRangePartial ? [{label: 'Last 12 months', range: recentRange}] : []),
  ];
}

/**
 * Returns the `{startDate, endDate}` that a document states: the part of `range` in which the fellow has trained.
 * It includes all of `records`, some of which can be outside a fellowship whose dates staff have moved.
 */
export function resolvePeriod(range, {start, lastDate}, today, {cases, activities}) {
  const recordDates = [cases[0]?.surgeryDate, cases.at(-1)?.surgeryDate, activities[0]?.date, activities.at(-1)?.date];
  const dates = [start, clampDate(today, start, lastDate), ...recordDates.filter(Boolean)].sort();
  const startDate = clampDate(dates[0], range.from);
  const endDate = clampDate(dates.at(-1), null, range.to);
  return startDate <= endDate
    ? {startDate, endDate}
    : {startDate: range.from ?? endDate, endDate: range.to ?? startDate};
}

/** "June 28, 2026". */
export const formatLongDate = (date) => parseDate(date).format('MMMM D, YYYY');

/** "July 1, 2024 to June 26, 2026". */
export const formatLongPeriod = ({startDate, endDate}) => `${formatLongDate(startDate)} to ${formatLongDate(endDate)}`;
