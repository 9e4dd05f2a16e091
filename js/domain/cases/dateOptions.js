// What the date picker of a case or an activity offers. A month is 'YYYY-MM'.
import {addDays, parseDate} from '../calendar/dates';
import {splitIntoChunks} from '../collections';
import {formatRelativeDate} from '../text/formatting';

const DAYS_PER_WEEK = 7;
const MAX_WEEKS_PER_MONTH = 6;

const parseMonthStart = (dateOrMonth) => parseDate(`${dateOrMonth.slice(0, 7)}-01`);

/** Returns `{value, label}` for `today` and the six days before it. */
export function listRecentDayOptions(today) {
  return Array.from({length: DAYS_PER_WEEK}, (_, dayOffset) => {
    const date = addDays(today, -dayOffset);
    return {value: date, label: dayOffset < 2 ? formatRelativeDate(date, today) : parseDate(date).format('ddd D')};
  });
}

/** Returns `{value, label, accessibilityLabel}` for each month from that of `lastDate` back to that of `firstDate`. */
export function listMonthOptions(firstDate, lastDate, today) {
  const monthCount = parseMonthStart(lastDate).diff(parseMonthStart(firstDate), 'months') + 1;
  return Array.from({length: monthCount}, (_, monthOffset) => {
    const monthStart = parseMonthStart(lastDate).subtract(monthOffset, 'months');
    return {
      value: monthStart.format('YYYY-MM'),
      label: monthStart.format(monthStart.isSame(parseDate(today), 'year') ? 'MMM' : 'MMM ’YY'),
      accessibilityLabel: monthStart.format('MMMM YYYY'),
    };
  });
}

/** Returns six weeks from Sunday to Saturday, with the dates of `month` and null for every other day. */
export function listCalendarWeeks(month) {
  const firstWeekday = parseMonthStart(month).day();
  const dates = Array.from({length: MAX_WEEKS_PER_MONTH * DAYS_PER_WEEK}, (_, index) => {
    const date = addDays(`${month}-01`, index - firstWeekday);
    return date.startsWith(month) ? date : null;
  });
  return splitIntoChunks(dates, DAYS_PER_WEEK);
}
