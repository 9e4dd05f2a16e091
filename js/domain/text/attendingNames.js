// server/plana/attendings/names.py implements the same normalization.
import {groupItems} from '../collections';
import {foldText} from './text';

/** Replaces the name of an answer's author who deleted their account. */
export const DELETED_AUTHOR_NAME = 'Former attending';

const LEADING_TITLES = /^(?:(?:dr|doctor|prof|professor|mr|mrs|ms)[. ]+)+(?=[^. ])/i;
// "Do" is also a surname, so without periods it is a degree only after a comma.
const TRAILING_DEGREES =
  /(?:[, ]+(?:m\.?d|ph\.?d|d\.o|mph|mba|msc|mbbs|facs|fasrs|frcsc?|frcophth)\.?| ?, ?(?:do|ms)\.?)+$/i;
const GENERATIONAL_SUFFIX = /[, ]+(?:[JjSs]r\.?|II|III|IV)(?=,|$)/;
const PUNCTUATION = /[^\p{L}\p{N}]+/gu;

function removeTitles(name) {
  return name.trim().replace(/\s+/g, ' ').replace(LEADING_TITLES, '').replace(TRAILING_DEGREES, '');
}

export function normalizeName(name) {
  return removeTitles(foldText(name)).replace(PUNCTUATION, ' ').trim();
}

/** Returns the words of `name`, given name first: "Okafor, Ada" and "Dr. Ada Okafor Jr." → ["Ada", "Okafor"]. */
function listNameWords(name) {
  const [firstPart, givenNames = ''] = removeTitles(name).replace(GENERATIONAL_SUFFIX, '').split(',');
  return `${givenNames} ${firstPart}`.trim().split(/ +/);
}

export const getSurname = (name) => listNameWords(name).at(-1);

export const getGivenName = (name) => listNameWords(name)[0];

/** "Dr. Ada Okafor" → "AO". */
export function getInitials(name) {
  const [firstWord, ...otherWords] = listNameWords(name);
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
