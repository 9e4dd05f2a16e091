import {createCountedDateLister} from './logHistory';
import {countBothRoles, createRequirementCounter, sortByCaseCount, sumByGroup, sumRoleCounts} from './logSummary';
import {countElapsedMonths, getMonthDelta, listMonthlyCounts} from './months';
import {classifyGaps} from './pace';
import {findProjectedDate} from './projection';
import {countActivityType, getOverallPercent, getRequirementProgress} from './requirements';
import {countDailyStreak, countWeeklyStreak} from './streaks';
import {findLeave, getFigureDate, hasLeftEarly} from './trainingDays';

/** Injections and lasers are logged both as cases of that category and as activities of that type. */
export function countCasesAndActivities(summary, type) {
  const caseCount = countBothRoles(sumRoleCounts(summary.procedureCounts.filter((row) => row.category === type)));
  const activityCount = countActivityType(summary, type);
  return {caseCount, activityCount, total: caseCount + activityCount};
}

/** Adds `dates`, one for each counted record, and `projectedDate` to each of `progressList`. */
function addProjections(progressList, history, fellowship, date) {
  const listDates = createCountedDateLister(history, progressList);
  return progressList.map((progress) => {
    const dates = listDates(progress);
    return {
      ...progress,
      dates,
      projectedDate: findProjectedDate(progress.minimum - progress.count, dates, fellowship, date),
    };
  });
}

/**
 * Computes every figure that a screen or report shows about one fellow, as of the result's `date`.
 *
 * @param {import('./logSummary').LogSummary} summary
 * @param {import('../../api/types').Schemas['CatalogRequirement'][]} requirements
 * @param {import('../../api/types').Schemas['Fellowship']} fellowship
 * @param {string} today
 * @param {import('./logHistory').LogHistory} [history] Only curves and projections need it.
 */
export function computeFigures(summary, requirements, fellowship, today, history) {
  const date = getFigureDate(fellowship, today);
  const {primary, assisting} = sumRoleCounts(summary.procedureCounts);
  const total = primary + assisting;
  const monthCount = countElapsedMonths(fellowship, date);
  const countCases = createRequirementCounter(summary.procedureCounts, requirements);
  const countedList = requirements.map((requirement) => {
    const counts = {...countCases(requirement.key), activityCount: countActivityType(summary, requirement.key)};
    return getRequirementProgress(requirement, counts, fellowship, date);
  });
  const progressList = history ? addProjections(countedList, history, fellowship, date) : countedList;
  return {
    date,
    hasStarted: date >= fellowship.start,
    currentLeave: hasLeftEarly(fellowship) ? undefined : findLeave(fellowship, date),
    cases: {total, primary, assisting},
    primaryPpvCount: countCases('vitrectomy').primary,
    primarySbCount: countCases('scleral_buckle').primary,
    injections: countCasesAndActivities(summary, 'injection'),
    lasers: countCasesAndActivities(summary, 'laser'),
    monthDelta: getMonthDelta(summary.monthCounts, date),
    monthlyAverages: {total: total / monthCount, primary: primary / monthCount, assisting: assisting / monthCount},
    months: listMonthlyCounts(summary.monthCounts, fellowship, date),
    dailyStreak: countDailyStreak(summary.timelyDates, date),
    weeklyStreak: countWeeklyStreak(summary.surgeryDates, date),
    requirements: progressList,
    requirementPercent: getOverallPercent(progressList),
    ...classifyGaps(progressList),
    groups: sumByGroup(summary.procedureCounts),
    procedures: sortByCaseCount(summary.procedureCounts),
    attendings: sortByCaseCount(summary.attendingCounts),
    activityCounts: summary.activityCounts,
  };
}
