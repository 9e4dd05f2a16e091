// Looks words up in the vocabulary tables.
import {distance as getEditDistance} from 'fastest-levenshtein';
import {CPT_CODE_TERMS, NEUTRAL_CPT_MODIFIERS} from './vocabulary/cptCodes';
import {FINDING_TERMS, ICD_CODE_FINDINGS} from './vocabulary/findingTerms';
import {DEPENDENT_TERMS, EYE_TERMS, NEUTRAL_WORDS, SCOPE_TERMS, SURGICAL_TERMS} from './vocabulary/surgicalTerms';
import {SEPARATOR, splitWords, TERMINATOR} from './words';

const SPELLINGS = {
  ...SURGICAL_TERMS,
  ...FINDING_TERMS,
  ...DEPENDENT_TERMS,
  ...EYE_TERMS,
  ...SCOPE_TERMS,
  neutral: `${NEUTRAL_WORDS}, ${NEUTRAL_CPT_MODIFIERS}`,
  separator: SEPARATOR,
  terminator: TERMINATOR,
};
// The size of a band, the degrees of a laser, or "x2".
const NEUTRAL_NUMBER = /^(x|x?\d{1,4})$/;
const MIN_LENGTH_FOR_ONE_TYPO = 6;
const MIN_LENGTH_FOR_TWO_TYPOS = 11;

export const listSpellings = (term) => SPELLINGS[term]?.split(/,\s+/) ?? [];

/** Every spelling in table order. `rank` is its index among the spellings of its `term`. */
export const PHRASES = Object.keys(SPELLINGS).flatMap((term) =>
  listSpellings(term).map((phrase, rank) => ({phrase, term, rank})),
);

const toSingular = (word) => (word.length > 4 ? word.replace(/s$/, '') : word);
const getPhraseKey = (words) => words.map(toSingular).join(' ');

const TERMS_BY_PHRASE = new Map(PHRASES.map(({phrase, term}) => [getPhraseKey(phrase.split(' ')), term]));
const KNOWN_WORDS = new Set([...TERMS_BY_PHRASE.keys()].flatMap((phrase) => phrase.split(' ')));
const MAX_PHRASE_LENGTH = Math.max(...PHRASES.map(({phrase}) => phrase.split(' ').length));

/** Two swapped letters are one typo, though they are two edits. */
function countTypos(word, knownWord) {
  const sortLetters = (text) => [...text].sort().join('');
  const distance = getEditDistance(word, knownWord);
  return distance === 2 && sortLetters(word) === sortLetters(knownWord) ? 1 : distance;
}

/** Returns the vocabulary word that `word` misspells, or else `word`. Abbreviations are too short to correct. */
function correctSpelling(word) {
  if (/\d/.test(word) || KNOWN_WORDS.has(toSingular(word))) {
    return word;
  }
  const maxDistance = word.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  const [nearest] = [...KNOWN_WORDS]
    .filter(
      (known) =>
        known.length >= MIN_LENGTH_FOR_ONE_TYPO &&
        known[0] === word[0] &&
        Math.abs(known.length - word.length) <= maxDistance,
    )
    .map((known) => ({known, distance: countTypos(word, known)}))
    .sort((first, second) => first.distance - second.distance);
  return nearest?.distance <= maxDistance ? nearest.known : word;
}

function listCodeTerms(word) {
  if (/^\d{5}$/.test(word)) {
    return CPT_CODE_TERMS[word] ?? ['unknown'];
  }
  if (NEUTRAL_NUMBER.test(word)) {
    return ['neutral'];
  }
  return ICD_CODE_FINDINGS.find(([pattern]) => pattern.test(word))?.[1] ?? ['unknown'];
}

function matchLongestPhrase(words, start) {
  for (let length = Math.min(MAX_PHRASE_LENGTH, words.length - start); length > 0; length -= 1) {
    const term = TERMS_BY_PHRASE.get(getPhraseKey(words.slice(start, start + length)));
    if (term) {
      return {terms: [term], length};
    }
  }
  return {terms: listCodeTerms(words[start]), length: 1};
}

/** Returns `{term, text}` for each phrase of `text`. The term of a word outside the vocabulary is 'unknown'. */
export function listTokens(text) {
  const words = splitWords(text);
  const correctedWords = words.map(correctSpelling);
  const tokens = [];
  for (let start = 0; start < words.length;) {
    const {terms, length} = matchLongestPhrase(correctedWords, start);
    const phrase = words.slice(start, start + length).join(' ');
    tokens.push(...terms.map((term) => ({term, text: phrase})));
    start += length;
  }
  return tokens;
}
