// Figures from Zwisch levels. A level's score is 1 (Show and tell) to 4 (Supervision only).
import {groupItems} from '../collections';
import {ZWISCH_LEVEL_LABELS} from '../text/labels';

/** In ascending order of autonomy. */
export const ZWISCH_LEVELS = Object.keys(ZWISCH_LEVEL_LABELS);

/**
 * One answer, or `count` answers that the server grouped.
 *
 * @typedef {{surgeryDate: string, zwischLevel: string, count?: number}} AnswerGroup
 */

export const getLevelScore = (level) => ZWISCH_LEVELS.indexOf(level) + 1;

export const getNearestLevel = (score) => ZWISCH_LEVELS[Math.round(score) - 1];

export const countAnswers = (answers) => answers.reduce((sum, {count = 1}) => sum + count, 0);

/** Returns the number of `answers` and their mean score. `answers` must not be empty. */
export function summarizeAnswers(answers) {
  const answerCount = countAnswers(answers);
  const totalScore = answers.reduce((sum, {zwischLevel, count = 1}) => sum + count * getLevelScore(zwischLevel), 0);
  return {answerCount, meanScore: totalScore / answerCount};
}

/**
 * Returns one point for each month of surgery that has an answer, oldest first. `month` is 'YYYY-MM'.
 *
 * @param {AnswerGroup[]} answers
 * @returns {{month: string, answerCount: number, meanScore: number}[]}
 */
export function computeAutonomyTrend(answers) {
  const answersByMonth = groupItems(answers, (answer) => answer.surgeryDate.slice(0, 7));
  return [...answersByMonth.keys()].sort().map((month) => ({month, ...summarizeAnswers(answersByMonth.get(month))}));
}

/** Returns the number of `answers` at each level, in ascending order of autonomy. */
export function countByLevel(answers) {
  return ZWISCH_LEVELS.map((level) => ({
    level,
    count: countAnswers(answers.filter((answer) => answer.zwischLevel === level)),
  }));
}

/** Returns the answered share as a percentage, rounded down so that 100 means that nothing is waiting. */
export const computeResponsePercent = ({answeredCount, pendingCount}) =>
  Math.floor((100 * answeredCount) / (answeredCount + pendingCount));
