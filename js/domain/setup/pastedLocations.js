import {removeDuplicates} from '../collections';
import {listPastedLines, MAX_NAME_LENGTH, validatePasteLength} from './pastedText';

export const MAX_LOCATION_COUNT = 200;

const COLUMN_TITLE = /^(?:(?:location|site|hospital)s?(?: name)?|name):?$/i;

const splitCells = (text, separator) =>
  text
    .split(separator)
    .map((cell) => cell.trim().replace(/\s+/g, ' '))
    .filter(Boolean);

/** Returns the distinct `{lineNumber, name}` in the first column of `pastedText`, or in the cells of its only line. */
export function parseLocations(pastedText) {
  const lines = listPastedLines(pastedText);
  const locations = lines.flatMap(({lineNumber, text}) => {
    const names = lines.length === 1 ? splitCells(text, /[\t;]/) : splitCells(text, '\t').slice(0, 1);
    return names.map((name) => ({lineNumber, name}));
  });
  const hasTitle = lines.length > 1 && COLUMN_TITLE.test(locations[0].name);
  return removeDuplicates(locations.slice(hasTitle ? 1 : 0), ({name}) => name.toLowerCase());
}

export function validateLocations(pastedText) {
  const locations = parseLocations(pastedText);
  if (locations.length === 0) {
    return validatePasteLength(pastedText) ?? 'Enter at least one location.';
  }
  if (locations.length > MAX_LOCATION_COUNT) {
    return `A program can have up to ${MAX_LOCATION_COUNT} locations.`;
  }
  const overlong = locations.find(({name}) => name.length > MAX_NAME_LENGTH);
  return overlong && `Line ${overlong.lineNumber} is too long for one name. Use at most ${MAX_NAME_LENGTH} characters.`;
}
