// Each `dates` parameter holds distinct calendar dates, latest first.
import {addDays, getNextDate, parseDate, toCalendarDate} from '../calendar/dates';

// Yesterday's case can still be logged today, so a streak that ended the day before yesterday can still be extended.
const DAILY_STREAK_GRACE_DAYS = 2;
const DAYS_PER_WEEK = 7;

const getWeekStart = (date) => toCalendarDate(parseDate(date).startOf('isoWeek'));

export function countDailyStreak(dates, today) {
  if (dates.length === 0 || dates[0] < addDays(today, -DAILY_STREAK_GRACE_DAYS)) {
    return 0;
  }
  let dayCount = 1;
  while (dayCount < dates.length && getNextDate(dates[dayCount]) === dates[dayCount - 1]) {
    dayCount += 1;
  }
  return dayCount;
}

/** Counts consecutive ISO weeks with a date, ending this week or last week. */
export function countWeeklyStreak(dates, today) {
  if (dates.length === 0 || dates[0] < addDays(getWeekStart(today), -DAYS_PER_WEEK)) {
    return 0;
  }
  let weekCount = 1;
  let weekStart = getWeekStart(dates[0]);
  for (const date of dates) {
    if (date < weekStart) {
      weekStart = addDays(weekStart, -DAYS_PER_WEEK);
      if (date < weekStart) {
        break;
      }
      weekCount += 1;
    }
  }
  return weekCount;
}
