// server/plana/attendings/names.py implements the same normalization.
import {foldText} from './text';

const LEADING_TITLES = /^(?:(?:dr|doctor|prof|professor|mr|mrs|ms)[. ]+)+(?=[^. ])/i;
// "Do" is also a surname, so without periods it is a degree only after a comma.
const TRAILING_DEGREES =
  /(?:[, ]+(?:m\.?d|ph\.?d|d\.o|mph|mba|msc|mbbs|facs|fasrs|frcsc?|frcophth)\.?| ?, ?(?:do|ms)\.?)+$/i;
const PUNCTUATION = /[^\p{L}\p{N}]+/gu;

function removeTitles(name) {
  return name.trim().replace(/\s+/g, ' ').replace(LEADING_TITLES, '').replace(TRAILING_DEGREES, '');
}

export function normalizeName(name) {
  return removeTitles(foldText(name)).replace(PUNCTUATION, ' ').trim();
}

/** "Dr. Ada Okafor, MD" and "Okafor, Ada" → "Okafor". */
export function getSurname(name) {
  return removeTitles(name).split(',')[0].trim().split(' ').at(-1);
}

/** "Dr. Ada Okafor" → "Ada". */
export function getGivenName(name) {
  return removeTitles(name).split(' ')[0];
}

/** "Dr. Ada Okafor" → "AO". */
export function getInitials(name) {
  const [firstWord, ...otherWords] = removeTitles(name).split(' ');
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Returns the catalog attending that the typed `name` is linked to, or undefined. */
export function matchAttending(name, attendings) {
  const normalizedName = normalizeName(name);
  return attendings.find((attending) => attending.variations.includes(normalizedName));
}
