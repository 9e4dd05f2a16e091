import {MAX_LENGTHS} from '../cases/caseValidation';
import {containsIdentifier, DEIDENTIFICATION_MESSAGE} from '../text/deidentification';

export const MAX_COMMENT_LENGTH = MAX_LENGTHS.note;
const MAX_STARTER_LENGTH = 60;
const MAX_STARTER_COUNT = 10;

export const DEFAULT_STARTERS = [
  'Ready for more',
  'Good tissue handling',
  'Work on…',
  'Efficient and controlled',
  'Keep the eye centered',
  'Next time, try…',
];

const TRAILING_ELLIPSIS = /\s*(…|\.\.\.)$/;

const endSentence = (text) => (/[.!?,;:]$/.test(text) ? text : `${text}.`);

/** A starter that ends in an ellipsis leaves its sentence for the attending to finish. */
export const isOpenEnded = (starter) => TRAILING_ELLIPSIS.test(starter);

/** Returns `comment` with `starter` as its next sentence. The result can exceed MAX_COMMENT_LENGTH. */
export function appendStarter(comment, starter) {
  const sentence = isOpenEnded(starter) ? starter.replace(TRAILING_ELLIPSIS, ' ') : endSentence(starter);
  return comment.trim() ? `${endSentence(comment.trim())} ${sentence}` : sentence;
}

/** Returns the distinct, non-empty lines of `text`. */
export function parseStarters(text) {
  return [...new Set(text.split('\n').map((line) => line.trim()))].filter(Boolean);
}

/** Returns the error message for `text`, which has one starter on each line, or undefined if it is valid. */
export function validateStarters(text) {
  const starters = parseStarters(text);
  if (starters.length > MAX_STARTER_COUNT) {
    return `Keep at most ${MAX_STARTER_COUNT} starters.`;
  }
  if (starters.some((starter) => starter.length > MAX_STARTER_LENGTH)) {
    return `Use at most ${MAX_STARTER_LENGTH} characters on a line.`;
  }
  return starters.some(containsIdentifier) ? DEIDENTIFICATION_MESSAGE : undefined;
}
