import {parseDate} from '../calendar/dates';
import {formatDate} from '../text/formatting';
import {computeFigures} from './figures';
import {getLoggingStatus} from './stoppedLogging';

/**
 * Returns one entry per fellow: the profile with `figures`, `lastLoggedDate`, `idleDayCount` and `hasStoppedLogging`.
 *
 * @param {import('../../api/types').Schemas['Roster']} roster
 */
export function buildRosterEntries({logs, requirements, today}) {
  return logs.map(({fellow, summary}) => ({
    ...fellow,
    ...getLoggingStatus(summary.lastLoggedDate, fellow, today),
    lastLoggedDate: summary.lastLoggedDate,
    figures: computeFigures(summary, requirements, fellow.fellowship, today),
  }));
}

const compareBy = (getValue) => (first, second) => getValue(first) - getValue(second);

const COMPARATORS = {
  name: (first, second) => first.name.localeCompare(second.name),
  cases: compareBy(({figures}) => figures.cases.total),
  progress: compareBy(({figures}) => figures.requirementPercent),
  paceGap: compareBy(({figures}) => figures.behindPace[0]?.paceGap ?? 0),
  dailyStreak: compareBy(({figures}) => figures.dailyStreak),
  weeklyStreak: compareBy(({figures}) => figures.weeklyStreak),
  idleDayCount: compareBy(({idleDayCount}) => idleDayCount),
};

/** Ties keep their order, which the server makes alphabetical. */
export function sortRosterEntries(entries, {key, isDescending}) {
  const direction = isDescending ? -1 : 1;
  return [...entries].sort((first, second) => direction * COMPARATORS[key](first, second));
}

/** The fellow with the largest gap is first. */
export function listFellowsBehindPace(entries) {
  const behindPace = entries.filter(({figures}) => figures.behindPace.length > 0);
  return sortRosterEntries(behindPace, {key: 'paceGap', isDescending: true});
}

/** The fellow who stopped earliest is first. */
export function listStoppedFellows(entries) {
  const stopped = entries.filter((entry) => entry.hasStoppedLogging);
  return sortRosterEntries(stopped, {key: 'idleDayCount', isDescending: true});
}

/** "Year 2", "Starts Jul 1, 2027", "Class of 2026" or "Left Mar 3, 2026". */
export function describeStanding({isCurrent, fellowship: {start, end, lastDate}}, today) {
  if (!isCurrent) {
    return lastDate < end ? `Left ${formatDate(lastDate)}` : `Class of ${parseDate(end).year()}`;
  }
  return today < start ? `Starts ${formatDate(start)}` : `Year ${parseDate(today).diff(parseDate(start), 'years') + 1}`;
}
