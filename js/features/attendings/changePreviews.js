// The sentences that tell staff what a change will move, before they confirm it.
import {sumBy} from '../../domain/collections';
import {normalizeName} from '../../domain/text/attendingNames';
import {formatCount, joinDetails} from '../../domain/text/formatting';
import {findNameOwner, findUnlinkedName} from './directoryNames';

/** "No past case", "12 cases", or "12 cases and 1 open request". */
function formatLinkedCounts({caseCount, requestCount}) {
  const cases = caseCount > 0 ? formatCount(caseCount, 'case') : 'No past case';
  return requestCount > 0 ? `${cases} and ${formatCount(requestCount, 'open request')}` : cases;
}

function describeMove(recordCounts, recipientName) {
  return recordCounts?.caseCount > 0
    ? `${formatLinkedCounts(recordCounts)} will move to ${recipientName}.`
    : `No past case will move. New cases with this name will go to ${recipientName}.`;
}

export const describeLink = (name, directory, recipientName) =>
  describeMove(findUnlinkedName(name, directory), recipientName);

export const describeUnlink = (variation, member) =>
  variation.caseCount > 0
    ? `${formatLinkedCounts(variation)} will no longer be linked to ${member.name}. Answers keep their author.`
    : `New cases with this name will no longer go to ${member.name}.`;

export const describeRemoval = (member) =>
  member.caseCount > 0
    ? `${formatLinkedCounts(member)} will be unlinked. Each keeps the name that the fellow typed.`
    : 'No case is linked to this attending.';

/** Counts the cases of `fullName`, of the claimed attending, and of an attending without an account who has that name. */
function countGrantedCases({fullName, claimedMemberId}, directory) {
  const owner = findNameOwner(fullName, directory);
  const members = directory.faculty.filter(
    (member) => member.id === claimedMemberId || (member === owner && member.status === 'no_account'),
  );
  const unlinkedCaseCount = findUnlinkedName(fullName, directory)?.caseCount ?? 0;
  return unlinkedCaseCount + sumBy(members, ({caseCount}) => caseCount);
}

export const describeAdmission = (admission, directory) =>
  describeMove({caseCount: countGrantedCases(admission, directory)}, 'this attending');

/** "Invited · Replaces Pat Lee · 7 cases". */
export function summarizeAdmission(admission, directory) {
  const findMember = (memberId) => directory.faculty.find(({id}) => id === memberId);
  const claimed = findMember(admission.claimedMemberId);
  const caseCount = countGrantedCases(admission, directory);
  const states = {joined: 'Joined', invited: 'Invited', renamed: `Was ${findMember(admission.memberId)?.name}`};
  return joinDetails(
    states[admission.kind],
    claimed && normalizeName(claimed.name) !== normalizeName(admission.fullName) && `Replaces ${claimed.name}`,
    caseCount > 0 && formatCount(caseCount, 'case'),
  );
}
