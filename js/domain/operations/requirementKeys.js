import {STEPS} from './steps';

/** Returns the distinct keys of the requirements that a case counts toward. Every figure and filter uses it. */
export function getRequirementKeys(procedure, stepKeys) {
  const stepCredits = stepKeys.flatMap((key) => STEPS[key]?.requirementKey ?? []);
  return [...new Set([...procedure.requirementKeys, ...stepCredits])];
}
