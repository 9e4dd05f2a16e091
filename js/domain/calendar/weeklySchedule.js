// A weekday is a number from 0 (Sunday) to 6. A time of day is an 'HH:mm' string.
import moment from 'moment';

const TIME_FORMAT = 'HH:mm';
const WEEKDAY_SET_NAMES = {'0,1,2,3,4,5,6': 'Every day', '1,2,3,4,5': 'Weekdays', '0,6': 'Weekends'};

export const WEEKDAY_NAMES = moment.weekdays();
export const SHORT_WEEKDAY_NAMES = moment.weekdaysShort();

/** '18:00' → "6:00 PM". */
export function formatTimeOfDay(time) {
  return moment.utc(time, TIME_FORMAT).format('h:mm A');
}

/** Wraps around midnight. */
export function addMinutes(time, minuteCount) {
  return moment.utc(time, TIME_FORMAT).add(minuteCount, 'minutes').format(TIME_FORMAT);
}

/** "Weekdays at 6:00 PM", "Mon, Thu at 7:30 AM" or "Off". `weekdays` is in ascending order. */
export function formatWeeklySchedule(weekdays, time) {
  if (weekdays.length === 0) {
    return 'Off';
  }
  const days = WEEKDAY_SET_NAMES[weekdays.join()] ?? weekdays.map((day) => SHORT_WEEKDAY_NAMES[day]).join(', ');
  return `${days} at ${formatTimeOfDay(time)}`;
}
