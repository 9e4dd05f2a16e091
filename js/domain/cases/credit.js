// What an operation counts toward, in the words of the fellow's program.
import {getRequirementKeys} from '../operations/requirementKeys';
import {isActivityOnly} from '../progress/pace';

/** Returns the `requirements` that a case can count toward. */
export const listCaseRequirements = (requirements) =>
  requirements.filter((requirement) => !isActivityOnly(requirement));

/** Returns the `requirements` that an operation earns credit for, if its role is accepted. */
export function listCreditedRequirements(requirements, procedure, stepKeys) {
  const keys = getRequirementKeys(procedure, stepKeys);
  return requirements.filter(({key}) => keys.includes(key));
}

/** Returns `label` for the middle of a sentence. An abbreviation keeps its capitals. */
export const lowercaseLabel = (label) => label.replace(/^[A-Z](?=[a-z])/, (initial) => initial.toLowerCase());

/** "vitrectomy, scleral buckle, and RD repair". */
export function joinRequirementLabels(requirements) {
  const labels = requirements.map(({label}) => lowercaseLabel(label));
  return [labels.slice(0, -1).join(', '), labels.at(-1)].filter(Boolean).join(labels.length > 2 ? ', and ' : ' and ');
}

/** "Counts toward vitrectomy and RD repair". If the chosen `role` would lose any of that credit, it names the role. */
export function describeCredit(requirements, procedure, stepKeys, role) {
  const credited = listCreditedRequirements(requirements, procedure, stepKeys);
  const losesCredit = role === 'assisting' && credited.some((requirement) => requirement.role === 'primary');
  return `${losesCredit ? 'As primary, counts' : 'Counts'} toward ${joinRequirementLabels(credited) || 'your total only'}`;
}
