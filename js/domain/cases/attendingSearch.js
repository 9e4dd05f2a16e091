import {matchAttending, normalizeName} from '../text/attendingNames';
import {searchItems} from '../text/text';
import {listNearMatches} from './nearMatches';

/** Part of several names is ambiguous, and has no default. */
function findDefaultName(typedName, matches) {
  if (matches.length > 1) {
    return matches.find((name) => normalizeName(name) === normalizeName(typedName));
  }
  return matches[0] ?? typedName;
}

/**
 * Searches the `names` that the attending picker offers. Returns the `matches` of `typedName`, the `nearMatches` among
 * the catalog `attendings` that it may be a misspelling of, and the `defaultName` that the Done key chooses, if any.
 */
export function searchAttendingNames(typedName, names, attendings) {
  if (typedName === '') {
    return {matches: names, nearMatches: []};
  }
  const linkedName = matchAttending(typedName, attendings)?.name;
  const partialMatches = searchItems(names, normalizeName(typedName), normalizeName);
  const matches = names.filter((name) => name === linkedName || partialMatches.includes(name));
  const nearNames = listNearMatches(typedName, attendings).map(({name}) => name);
  return {
    matches,
    nearMatches: [...new Set(nearNames)].filter((name) => !matches.includes(name)),
    defaultName: matches.includes(linkedName) ? linkedName : findDefaultName(typedName, matches),
  };
}
