// Faculty whom an unlinked attending name probably means. A near match is only ever a suggestion.
import {distance as getEditDistance} from 'fastest-levenshtein';
import {matchAttending, normalizeName} from '../text/attendingNames';

const MIN_PREFIX_LENGTH = 3;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 5;
const PREFIX_DISTANCE = 1;
const INITIALS_DISTANCE = 3;

/** Two edits cover swapped letters. They need the same first letter, or "Parker" would suggest "Walker". */
function getMaxEditCount(word, knownWord) {
  if (word.length >= MIN_LENGTH_FOR_TWO_EDITS && word[0] === knownWord[0]) {
    return 2;
  }
  return word.length >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : 0;
}

/** Returns the number of edits from `word` to `knownWord`, or Infinity if it is too large for a misspelling. */
function getSpellingDistance(word, knownWord) {
  const editCount = getEditDistance(word, knownWord);
  return editCount <= getMaxEditCount(word, knownWord) ? editCount : Infinity;
}

/** An initial or a short form, such as "Chris", also stands for `knownWord`. */
function getWordDistance(word, knownWord) {
  const isShortForm = (word.length === 1 || word.length >= MIN_PREFIX_LENGTH) && knownWord.startsWith(word);
  return Math.min(getSpellingDistance(word, knownWord), isShortForm ? PREFIX_DISTANCE : Infinity);
}

function getNameDistance(words, knownWords) {
  if (knownWords.length > 1 && words.join('') === knownWords.map((word) => word[0]).join('')) {
    return INITIALS_DISTANCE;
  }
  // Middle names are ignored, and the order of the other two words is free.
  const outerWords = [...new Set([words[0], words.at(-1)])];
  if (outerWords.every((word) => word.length <= 1)) {
    return Infinity;
  }
  const wordDistance = outerWords
    .map((word) => Math.min(...knownWords.map((knownWord) => getWordDistance(word, knownWord))))
    .reduce((sum, distance) => sum + distance);
  return Math.min(wordDistance, getSpellingDistance(words.join(''), knownWords.join('')));
}

/** Returns the active catalog `attendings` whose name resembles `name`, closest first. A linked `name` has none. */
export function listNearMatches(name, attendings) {
  if (matchAttending(name, attendings)) {
    return [];
  }
  const words = normalizeName(name).split(' ');
  return attendings
    .filter((attending) => attending.isActive)
    .map((attending) => ({attending, distance: getNameDistance(words, normalizeName(attending.name).split(' '))}))
    .filter(({distance}) => distance < Infinity)
    .sort((first, second) => first.distance - second.distance)
    .map(({attending}) => attending);
}
