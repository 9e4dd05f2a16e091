// Figures from Zwisch levels. Levels are ordinal and depend on the operation, so they are never averaged.
import {groupItems, sumBy} from '../collections';
import {formatCount, joinDetails} from '../text/formatting';
import {ZWISCH_LEVEL_LABELS} from '../text/labels';

/** In ascending order of autonomy. */
export const ZWISCH_LEVELS = Object.keys(ZWISCH_LEVEL_LABELS);

/** @typedef {{group: string, surgeryDate: string, zwischLevel: string}} Rating */

export const buildRating = ({procedure, surgeryDate, zwischLevel}) => ({
  group: procedure.group,
  surgeryDate,
  zwischLevel,
});

/**
 * Returns each procedure group's ratings, oldest first. The group with the most ratings is first.
 *
 * @param {Rating[]} ratings One fellow's, latest first.
 * @returns {{group: string, ratings: Rating[]}[]}
 */
export function groupRatings(ratings) {
  return Array.from(
    groupItems(ratings, (rating) => rating.group),
    ([group, latestFirst]) => ({group, ratings: latestFirst.reverse()}),
  ).sort((first, second) => second.ratings.length - first.ratings.length);
}

/** `ratings` are oldest first. */
export const listRatingDetails = (ratings) => [
  formatCount(ratings.length, 'answer'),
  `Latest: ${ZWISCH_LEVEL_LABELS[ratings.at(-1).zwischLevel]}`,
];

/** "12 answers · Latest: Supervision only". */
export const describeRatings = (ratings) => joinDetails(...listRatingDetails(ratings));

/** Each of `answers` is one answer, or `count` answers that the server grouped. */
export const countAnswers = (answers) => sumBy(answers, ({count = 1}) => count);

/** Returns the number of `answers` at each level, in ascending order of autonomy. */
export function countByLevel(answers) {
  return ZWISCH_LEVELS.map((level) => ({
    level,
    count: countAnswers(answers.filter((answer) => answer.zwischLevel === level)),
  }));
}

/** Returns the answered share as a percentage, rounded down so that 100 means that nothing is waiting. */
export const getResponsePercent = ({answeredCount, pendingCount}) =>
  Math.floor((100 * answeredCount) / (answeredCount + pendingCount));
