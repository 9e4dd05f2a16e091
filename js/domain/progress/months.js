// Figures by calendar month. A month is a 'YYYY-MM' string.
import {clampDate, parseDate} from '../calendar/dates';
import {countBothRoles} from './logSummary';

const getMonth = (date) => date.slice(0, 7);

export const formatMonth = (month, pattern) => parseDate(`${month}-01`).format(pattern);

function addMonths(month, monthCount) {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

function listMonths(firstMonth, lastMonth) {
  const months = [];
  for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

/** Sums the fraction of each calendar month from `firstDate` through `lastDate`. */
function countMonthFractions(firstDate, lastDate) {
  const [first, last] = [parseDate(firstDate), parseDate(lastDate)];
  const monthDifference = (last.year() - first.year()) * 12 + last.month() - first.month();
  return monthDifference + last.date() / last.daysInMonth() - (first.date() - 1) / first.daysInMonth();
}

/** Returns the divisor of a monthly average: the months of the fellowship so far, and at least 1. */
export function countElapsedMonths({start, end}, today) {
  return Math.max(countMonthFractions(start, clampDate(today, start, end)), 1);
}

function getMonthCounts(monthCounts, month) {
  return monthCounts.find((row) => row.month === month) ?? {month, primary: 0, assisting: 0};
}

/** Returns a row for every month of the fellowship so far, extended to any month that has a case. */
export function listMonthlyCounts(monthCounts, {start, end}, today) {
  const months = [
    getMonth(start),
    getMonth(clampDate(today, start, end)),
    ...monthCounts.map((row) => row.month),
  ].sort();
  return listMonths(months[0], months.at(-1)).map((month) => getMonthCounts(monthCounts, month));
}

export function getMonthDelta(monthCounts, today) {
  const thisMonth = getMonth(today);
  const lastMonth = addMonths(thisMonth, -1);
  const thisMonthCount = countBothRoles(getMonthCounts(monthCounts, thisMonth));
  const lastMonthCount = countBothRoles(getMonthCounts(monthCounts, lastMonth));
  return {thisMonth, lastMonth, thisMonthCount, lastMonthCount, difference: thisMonthCount - lastMonthCount};
}
