import {matchAttending, shortenNames} from './attendingNames';

/**
 * Returns text such as "Raman with Okafor" for each of `cases`. A person keeps their full name if another of the
 * program's `fellowNames` or catalog `attendings`, or another person in `cases`, has the same surname.
 */
export function describeSurgeons(cases, fellowNames, attendings) {
  const pairs = cases.map(({fellowName, attendingName}) => [
    fellowName,
    matchAttending(attendingName, attendings)?.name ?? attendingName,
  ]);
  const names = [...new Set([...pairs.flat(), ...fellowNames, ...attendings.map(({name}) => name)])];
  const shortNames = shortenNames(names);
  return pairs.map((pair) => pair.map((name) => shortNames[names.indexOf(name)]).join(' with '));
}
