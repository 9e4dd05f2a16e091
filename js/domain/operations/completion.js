import {removeDuplicates} from '../collections';
import {listTokens, PHRASES} from './lexicon';
import {readTerms} from './readTerms';
import {FINDING_TERMS} from './vocabulary/findingTerms';
import {DEPENDENT_TERMS, SURGICAL_TERMS} from './vocabulary/surgicalTerms';

const MAX_COMPLETION_COUNT = 6;
const MAX_FRAGMENT_WORD_COUNT = 4;
const USUAL_SPELLING_COUNT = 3;

/** Usual spellings come first, and among them single words. A lower number is a higher priority. */
function getPriority({phrase, term, rank}) {
  const isClinical = term in SURGICAL_TERMS || term in FINDING_TERMS || term in DEPENDENT_TERMS;
  return isClinical ? 2 * Number(rank >= USUAL_SPELLING_COUNT) + Number(phrase.includes(' ')) : 4;
}

const CONNECTIVES = ['with', 'and'].map((phrase) => ({phrase, term: 'separator'}));
const RANKED_PHRASES = [...CONNECTIVES, ...PHRASES].sort((first, second) => getPriority(first) - getPriority(second));

/** Returns `text` with its half-typed last term completed in each way that differs in meaning, likeliest first. */
export function listCompletions(text) {
  const wordStarts = Array.from(text.matchAll(/[\p{L}\p{N}]+/gu), (match) => match.index);
  const completions = wordStarts.slice(-MAX_FRAGMENT_WORD_COUNT).flatMap((start) => {
    const fragment = text
      .slice(start)
      .toLowerCase()
      .replace(/[\s-]+/g, ' ');
    const matches = RANKED_PHRASES.filter(({phrase}) => phrase.startsWith(fragment));
    return matches.map(({phrase, term}) => ({term, text: text.slice(0, start) + phrase}));
  });
  return removeDuplicates(completions, ({term}) => term)
    .map((completion) => ({...completion, unknownCount: readTerms(completion.text).unknownTerms.length}))
    .sort((first, second) => first.unknownCount - second.unknownCount)
    .slice(0, MAX_COMPLETION_COUNT)
    .map((completion) => completion.text);
}

/** Returns the likeliest completion of `text` if its last word is not in the vocabulary, and otherwise `text`. */
export function completeOperationText(text) {
  const isHalfTyped = listTokens(text).pop()?.term === 'unknown';
  return (isHalfTyped && listCompletions(text)[0]) || text;
}
