import {formatPrimaryShare} from '../progress/insights';
import {countBothRoles} from '../progress/logSummary';
import {formatNumber} from '../text/formatting';

/** A linked attending's `key` is a member's UUID. The key of an unlinked name, or of Unassigned, has no hyphen. */
const isLinkedAttending = ({key}) => key.includes('-');

/** Returns the headline figures of a computeInsights result as `[label, value]` pairs. */
export function listProgramTotals({cases, fellows, attendings}) {
  return [
    ['Cases', formatNumber(countBothRoles(cases))],
    ['Primary share', formatPrimaryShare(cases)],
    ['Fellows', formatNumber(fellows.length)],
    ['Linked attendings', formatNumber(attendings.filter(isLinkedAttending).length)],
  ];
}
