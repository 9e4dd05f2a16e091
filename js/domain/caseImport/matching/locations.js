import {getPhrase, listWords} from '../textKeys';
import {buildCertainMatch, buildSuggestedMatch} from './match';

// Each program starts with this location.
const FALLBACK_NAME = 'Other location';
const EXPANSIONS = new Map([
  ['asc', ['surgery', 'center']],
  ['vamc', ['va', 'medical', 'center']],
  ['veterans', ['va']],
  ['centre', ['center']],
  ['ctr', ['center']],
]);
const MIN_PREFIX_LENGTH = 3;

export function toLocationOption({id, name, archived}) {
  return {value: id, label: name, description: archived ? 'Archived' : undefined};
}

/** Returns the fraction of `words` that abbreviate the location's `name`, or a word of it. */
function getSimilarity(words, name) {
  const nameWords = listWords(name);
  const initials = nameWords.map((word) => word[0]).join('');
  const isInName = (word) =>
    word === initials ||
    nameWords.some((other) => (word.length < MIN_PREFIX_LENGTH ? other === word : other.startsWith(word)));
  const expandedWords = words.flatMap((word) => (isInName(word) ? word : (EXPANSIONS.get(word) ?? word)));
  return expandedWords.filter(isInName).length / expandedWords.length;
}

/** @returns {import('./match').Match} */
export function matchLocation(text, locations) {
  const words = listWords(text);
  const matches = [
    locations.filter(({name}) => name === text),
    locations.filter(({name}) => words.length > 0 && getPhrase(name) === words.join(' ')),
    locations.filter(({name}) => words.length > 0 && words.every((word) => listWords(name).includes(word))),
  ].find((list) => list.length > 0);
  if (matches?.length === 1) {
    return buildCertainMatch(toLocationOption(matches[0]));
  }
  const similarLocations = locations
    .map((location) => ({location, similarity: getSimilarity(words, location.name)}))
    .filter(({similarity}) => similarity > 0)
    .sort((first, second) => second.similarity - first.similarity)
    .map(({location}) => location);
  const fallbacks = locations.filter(({name}) => name === FALLBACK_NAME);
  return buildSuggestedMatch([...new Set([...similarLocations, ...fallbacks])].map(toLocationOption));
}
