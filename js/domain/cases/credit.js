// What an operation counts toward, in the words of the fellow's program.
import {getRequirementKeys} from '../operations/requirementKeys';

const ACTIVITY_ONLY_KEYS = ['diagnostic', 'didactic', 'conference', 'presentation', 'publication'];

/** Returns the `requirements` that a case can count toward. */
export const listCaseRequirements = (requirements) => requirements.filter(({key}) => !ACTIVITY_ONLY_KEYS.includes(key));

/** Returns the `requirements` that an operation earns credit for, if its role is accepted. */
export function listCreditedRequirements(requirements, procedure, stepKeys) {
  const keys = getRequirementKeys(procedure, stepKeys);
  return requirements.filter(({key}) => keys.includes(key));
}

/** "vitrectomy, scleral buckle, and RD repair". An abbreviation keeps its capitals. */
export function joinRequirementLabels(requirements) {
  const labels = requirements.map(({label}) => label.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase()));
  return [labels.slice(0, -1).join(', '), labels.at(-1)].filter(Boolean).join(labels.length > 2 ? ', and ' : ' and ');
}
