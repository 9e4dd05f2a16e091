import {countBothRoles, countRequirementCases, sortByCaseCount, sumRoleCounts} from './logSummary';
import {countElapsedMonths, getMonthDelta, listMonthlyCounts} from './months';
import {countActivityType, getOverallPercent, getRequirementProgress, listBehindPace} from './requirements';
import {countDailyStreak, countWeeklyStreak} from './streaks';

/** Injections and lasers are logged both as cases of that category and as activities of that type. */
export function countCasesAndActivities(summary, type) {
  const caseCount = countBothRoles(sumRoleCounts(summary.procedureCounts.filter((row) => row.category === type)));
  const activityCount = countActivityType(summary, type);
  return {caseCount, activityCount, total: caseCount + activityCount};
}

/**
 * Computes every figure that a screen or report shows about one fellow.
 *
 * @param {import('./logSummary').LogSummary} summary
 * @param {{key, body, label, minimum, role}[]} requirements
 * @param {{start: string, end: string}} fellowship
 * @param {string} today
 */
export function computeFigures(summary, requirements, fellowship, today) {
  const {primary, assisting} = sumRoleCounts(summary.procedureCounts);
  const total = primary + assisting;
  const monthCount = countElapsedMonths(fellowship, today);
  const progressList = requirements.map((requirement) =>
    getRequirementProgress(requirement, summary, fellowship, today),
  );
  return {
    cases: {total, primary, assisting},
    primaryPpvCount: countRequirementCases(summary.procedureCounts, 'vitrectomy').primary,
    primarySbCount: countRequirementCases(summary.procedureCounts, 'scleral_buckle').primary,
    injections: countCasesAndActivities(summary, 'injection'),
    lasers: countCasesAndActivities(summary, 'laser'),
    monthDelta: getMonthDelta(summary.monthCounts, today),
    monthlyAverages: {total: total / monthCount, primary: primary / monthCount, assisting: assisting / monthCount},
    months: listMonthlyCounts(summary.monthCounts, fellowship, today),
    dailyStreak: countDailyStreak(summary.timelyDates, today),
    weeklyStreak: countWeeklyStreak(summary.surgeryDates, today),
    requirements: progressList,
    requirementPercent: getOverallPercent(progressList),
    behindPace: listBehindPace(progressList),
    procedures: sortByCaseCount(summary.procedureCounts),
    attendings: sortByCaseCount(summary.attendingCounts),
    activityCounts: summary.activityCounts,
  };
}
