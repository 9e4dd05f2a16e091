// The sentences that tell staff what a change will move, before they confirm it.
import {formatCount} from '../../domain/text/formatting';
import {findNameOwner, findUnlinkedName} from './directoryNames';

/** "No past case", "12 cases", or "12 cases and 1 open request". */
function formatRecordCounts({caseCount, requestCount}) {
  const cases = caseCount > 0 ? formatCount(caseCount, 'case') : 'No past case';
  return requestCount > 0 ? `${cases} and ${formatCount(requestCount, 'open request')}` : cases;
}

function describeMove(recordCounts, recipientName) {
  return recordCounts?.caseCount > 0
    ? `${formatRecordCounts(recordCounts)} will move to ${recipientName}.`
    : `No past case will move. New cases with this name will go to ${recipientName}.`;
}

export const describeLink = (name, directory, recipientName) =>
  describeMove(findUnlinkedName(name, directory), recipientName);

export const describeUnlink = (variation, member) =>
  variation.caseCount > 0
    ? `${formatRecordCounts(variation)} will no longer be linked to ${member.name}. Answers keep their author.`
    : `New cases with this name will no longer go to ${member.name}.`;

export const describeRemoval = (member) =>
  member.caseCount > 0
    ? `${formatRecordCounts(member)} will be unlinked. Each keeps the name that the fellow typed.`
    : 'No case is linked to this attending.';

/** A confirmation moves the cases of `fullName`, and of each attending without an account whom it claims. */
export function describeAdmission({fullName, claimedMemberId}, directory) {
  const owner = findNameOwner(fullName, directory);
  const caseCount = directory.faculty
    .filter(({id, status}) => status === 'no_account' && [claimedMemberId, owner?.id].includes(id))
    .reduce((sum, member) => sum + member.caseCount, findUnlinkedName(fullName, directory)?.caseCount ?? 0);
  if (owner && owner.status !== 'no_account') {
    return `${formatRecordCounts({caseCount})} will move. Cases with this name stay with ${owner.name}, who already has it.`;
  }
  return describeMove({caseCount}, 'this attending');
}
