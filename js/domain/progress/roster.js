import {parseDate} from '../calendar/dates';
import {formatDate, joinDetails} from '../text/formatting';
import {computeFigures} from './figures';
import {getLoggingStatus} from './stoppedLogging';
import {findLeave, hasLeftEarly} from './trainingDays';

/**
 * Returns one entry per fellow: the profile with `figures`, `lastSurgeryDate`, `idleDayCount` and `hasStoppedLogging`.
 *
 * @param {import('../../api/types').Schemas['Roster']} roster
 */
export function buildRosterEntries({logs, requirements, today}) {
  return logs.map(({fellow, summary}) => ({
    ...fellow,
    ...getLoggingStatus(summary.surgeryDates[0], fellow, today),
    lastSurgeryDate: summary.surgeryDates[0],
    figures: computeFigures(summary, requirements, fellow.fellowship, today),
  }));
}

const compareBy = (getValue) => (first, second) => getValue(first) - getValue(second);

const compareSurgicalGaps = compareBy(({figures}) => figures.surgicalGaps[0]?.paceGap ?? 0);
const compareMinorGaps = compareBy(({figures}) => figures.minorGaps[0]?.paceGap ?? 0);

const COMPARATORS = {
  name: (first, second) => first.name.localeCompare(second.name),
  cases: compareBy(({figures}) => figures.cases.total),
  progress: compareBy(({figures}) => figures.requirementPercent),
  paceGap: (first, second) => compareSurgicalGaps(first, second) || compareMinorGaps(first, second),
  dailyStreak: compareBy(({figures}) => figures.dailyStreak),
  weeklyStreak: compareBy(({figures}) => figures.weeklyStreak),
  idleDayCount: compareBy(({idleDayCount}) => idleDayCount),
};

/** Ties keep their order, which the server makes alphabetical. */
export function sortRosterEntries(entries, {key, isDescending}) {
  const direction = isDescending ? -1 : 1;
  return [...entries].sort((first, second) => direction * COMPARATORS[key](first, second));
}

/** Every fellow whom the pace formula flags is in exactly one of the two lists. The largest gap is first. */
export function classifyFellowsBehindPace(entries) {
  const sortedEntries = sortRosterEntries(entries, {key: 'paceGap', isDescending: true});
  return {
    withSurgicalGaps: sortedEntries.filter(({figures}) => figures.surgicalGaps.length > 0),
    withOnlyMinorGaps: sortedEntries.filter(
      ({figures}) => figures.surgicalGaps.length === 0 && figures.minorGaps.length > 0,
    ),
  };
}

/** The fellow who stopped earliest is first. */
export function listStoppedFellows(entries) {
  const stopped = entries.filter((entry) => entry.hasStoppedLogging);
  return sortRosterEntries(stopped, {key: 'idleDayCount', isDescending: true});
}

/** "Year 2", "Year 1 · On leave", "Starts Jul 1, 2027", "Class of 2026" or "Left Mar 3, 2026". */
export function describeStanding({isCurrent, fellowship}, today) {
  const {start, end, lastDate} = fellowship;
  if (!isCurrent) {
    return hasLeftEarly(fellowship) ? `Left ${formatDate(lastDate)}` : `Class of ${parseDate(end).year()}`;
  }
  if (today < start) {
    return `Starts ${formatDate(start)}`;
  }
  const yearNumber = parseDate(today).diff(parseDate(start), 'years') + 1;
  return joinDetails(`Year ${yearNumber}`, findLeave(fellowship, today) && 'On leave');
}
