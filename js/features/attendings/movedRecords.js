import {normalizeName} from '../../domain/attendingNames';
import {formatCount} from '../../domain/formatting';

/** "12 cases", or "12 cases and 1 open request". */
export function formatMovedRecords({caseCount, requestCount}) {
  const cases = formatCount(caseCount, 'case');
  return requestCount > 0 ? `${cases} and ${formatCount(requestCount, 'open request')}` : cases;
}

function findUnlinkedName(name, directory) {
  const variant = normalizeName(name);
  return directory.unlinkedNames.find((unlinkedName) => unlinkedName.variant === variant);
}

/** Describes what a link of the typed `name` would move to `recipientName`. */
export function describeLink(name, directory, recipientName) {
  const unlinkedName = findUnlinkedName(name, directory);
  return unlinkedName
    ? `${formatMovedRecords(unlinkedName)} will move to ${recipientName}.`
    : `No past case will move. New cases with this name will go to ${recipientName}.`;
}

/** Returns the faculty member who has `name` as a variation, or undefined. */
export function findNameOwner(name, directory) {
  const variant = normalizeName(name);
  return directory.faculty.find((member) => member.variations.some((variation) => variation.variant === variant));
}

/** Counts the cases that a confirmation moves: those of `fullName`, and of each attending that it claims. */
export function countAdmittedCases({fullName, claimedMemberId}, directory) {
  const claimedIds = [claimedMemberId, findNameOwner(fullName, directory)?.id];
  return directory.faculty
    .filter(({id, status}) => status === 'no_account' && claimedIds.includes(id))
    .reduce((sum, {caseCount}) => sum + caseCount, findUnlinkedName(fullName, directory)?.caseCount ?? 0);
}
