import {clampDate} from '../calendar/dates';
import {countTrainingDays} from './trainingDays';

export const STOPPED_LOGGING_DAY_COUNT = 14;

/**
 * Counts the training days since `lastSurgeryDate`. Without one, it counts from the later of the fellow's joining
 * and the fellowship start.
 */
export function getLoggingStatus(lastSurgeryDate, {joinedDate, fellowship}, today) {
  const lastActiveDate = lastSurgeryDate ?? clampDate(joinedDate, fellowship.start);
  const idleDayCount = countTrainingDays(fellowship, today) - countTrainingDays(fellowship, lastActiveDate);
  return {idleDayCount, hasStoppedLogging: idleDayCount >= STOPPED_LOGGING_DAY_COUNT};
}
