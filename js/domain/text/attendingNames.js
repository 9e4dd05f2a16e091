// server/plana/directory/names.py implements the same normalization.
import {groupItems} from '../collections';
import {foldText} from './text';

/** Replaces the name of an answer's author who deleted their account. */
export const DELETED_AUTHOR_NAME = 'Former attending';

// A staff number or a service after a name: "Ada Okafor [40217]".
const ANNOTATION = /(?!^)(?:\([^()]*\)|\[[^[\]]*\])/g;
const TITLES = /(^|, ?)(?:(?:dr|doctor|prof|professor|mr|mrs|ms|miss)[. ]+)+(?=[^. ])/gi;
// "Do" is also a surname, so without periods it is a degree only after a comma.
const DEGREES =
  /(?:[, ]+(?:m\.?d|ph\.?d|d\.o|mph|mba|msc|mbbs|facs|fasrs|frcsc?|frcophth)\.?| ?, ?(?:do|ms)\.?)+(?= ?,|$)/gi;
// Case-sensitive, because "Ii" is a surname.
const GENERATIONAL_SUFFIX = /[, ]+(?:[JjSs][Rr]|II|III|IV|ii|iii|iv)\.?(?= ?,|$)/g;
const PUNCTUATION = /[^\p{L}\p{N}]+/gu;

/** "Dr. Okafor Jr., Ada" → {words: ["Ada", "Okafor"], suffixes: [" Jr."]}. */
function parseName(name) {
  const singleSpaced = name.trim().replace(ANNOTATION, ' ').replace(/\s+/g, ' ').trim();
  const withoutTitles = singleSpaced.replace(DEGREES, '').replace(TITLES, '$1');
  const [surname, ...givenNames] = withoutTitles.replace(GENERATIONAL_SUFFIX, '').split(',');
  return {
    words: [...givenNames, surname].join(' ').trim().split(/ +/),
    suffixes: withoutTitles.match(GENERATIONAL_SUFFIX) ?? [],
  };
}

/** Returns the folded words of `name` in the order given names, surname, generational suffix. */
export function normalizeName(name) {
  return formatPlainName(foldText(name)).replace(PUNCTUATION, ' ').trim();
}

/** "Okafor, Dr. Ada [40217]" → "Ada Okafor". */
export function formatPlainName(name) {
  const {words, suffixes} = parseName(name);
  return words.join(' ') + suffixes.join('');
}

export const getSurname = (name) => parseName(name).words.at(-1);

export const getGivenName = (name) => parseName(name).words[0];

/** "Dr. Ada Okafor" → "AO". */
export function getInitials(name) {
  const [firstWord, ...otherWords] = parseName(name).words;
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Shortens each of `names` to its surname, unless another name has the same surname. */
export function shortenNames(names) {
  const getFoldedSurname = (name) => foldText(getSurname(name));
  const namesBySurname = groupItems(names, getFoldedSurname);
  return names.map((name) => (namesBySurname.get(getFoldedSurname(name)).length > 1 ? name : getSurname(name)));
}

/** Returns the catalog attending that the typed `name` is linked to, or undefined. */
export function matchAttending(name, attendings) {
  const normalizedName = normalizeName(name);
  return attendings.find((attending) => attending.variations.includes(normalizedName));
}
