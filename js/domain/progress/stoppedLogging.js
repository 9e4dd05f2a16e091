import {clampDate, countDaysBetween} from '../calendar/dates';

export const STOPPED_LOGGING_DAY_COUNT = 14;

/**
 * Counts the days since `lastLoggedDate`, the latest `loggedLocalDate` of a non-imported case. If that is null, it
 * counts from the later of the fellow's joining and the fellowship start.
 */
export function getLoggingStatus(lastLoggedDate, {joinedDate, fellowship}, today) {
  const idleDayCount = countDaysBetween(lastLoggedDate ?? clampDate(joinedDate, fellowship.start), today);
  return {idleDayCount, hasStoppedLogging: idleDayCount >= STOPPED_LOGGING_DAY_COUNT};
}
