import {countDaysBetween, parseDate, toCalendarDate} from '../calendar/dates';

const numberFormat = new Intl.NumberFormat('en-US', {maximumFractionDigits: 1});
const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];

/** 1263 → "1,263"; 25.44 → "25.4". */
export function formatNumber(value) {
  return numberFormat.format(value);
}

/** (1, 'case') → "1 case"; (2, 'activity', 'activities') → "2 activities". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "Jan 14, 2027". */
export function formatDate(date) {
  return parseDate(date).format('MMM D, YYYY');
}

function formatNearDate(date, today, pattern) {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  const relativeName = RELATIVE_DAY_NAMES[countDaysBetween(date, today)];
  return relativeName ?? parseDate(date).format(isSameYear ? pattern : `${pattern}, YYYY`);
}

/** "Today", "Yesterday", "Jan 12" or "Dec 28, 2026". */
export function formatRelativeDate(date, today) {
  return formatNearDate(date, today, 'MMM D');
}

/** "Today", "Yesterday", "Tuesday, January 12" or "Monday, December 28, 2026". */
export function formatDayHeading(date, today) {
  return formatNearDate(date, today, 'dddd, MMMM D');
}

/** "Today, Jan 14", "Yesterday, Jan 13" or "Tue, Jan 12, 2027". */
export function formatDateWithDayName(date, today) {
  const relativeName = RELATIVE_DAY_NAMES[countDaysBetween(date, today)];
  return parseDate(date).format(relativeName ? `[${relativeName}], MMM D` : 'ddd, MMM D, YYYY');
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Formats the device's calendar date at `instant`, like formatDate. */
export function formatLocalDate(instant) {
  return formatDate(toCalendarDate(instant));
}
