import {listNearMatches} from '../../cases/nearMatches';
import {getSurname, matchAttending, normalizeName} from '../../text/attendingNames';
import {buildCertainMatch, buildOpenMatch, buildSuggestedMatch, toTextOption} from './match';

const toUnlinkedOption = (text) => ({...toTextOption(text), description: 'As written, not linked to faculty'});

/**
 * A match with `isBySurname` is the only faculty member with that surname. It applies only with `matchesSurnames`,
 * which the user answers once for all names, because a linked attending can read the case.
 *
 * @returns {import('./match').Match}
 */
export function matchAttendingName(text, attendings, {matchesSurnames}) {
  if (!text) {
    return buildOpenMatch();
  }
  const linkedAttending = matchAttending(text, attendings);
  if (linkedAttending) {
    const isOwnNameLinked = matchAttending(linkedAttending.name, attendings) === linkedAttending;
    return buildCertainMatch(toTextOption(isOwnNameLinked ? linkedAttending.name : text));
  }
  const namesakes = attendings.filter(({name}) => normalizeName(getSurname(name)) === normalizeName(text));
  if (namesakes.length === 1) {
    const options = [toTextOption(namesakes[0].name), toUnlinkedOption(text)];
    return {...buildCertainMatch(...(matchesSurnames ? options : options.reverse())), isBySurname: true};
  }
  const nearOptions = listNearMatches(text, attendings).map(({name}) => toTextOption(name));
  if (nearOptions.length === 0) {
    return buildCertainMatch(toUnlinkedOption(text));
  }
  const candidates = [...nearOptions, toUnlinkedOption(text)];
  return namesakes.length > 1
    ? buildOpenMatch(candidates, 'Several attendings have this surname')
    : buildSuggestedMatch(candidates, 'Close to a faculty name');
}
