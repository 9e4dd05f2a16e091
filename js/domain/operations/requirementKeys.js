import {STEPS} from './steps';

/** The `body` of a requirement that a director defined by its `procedureIds` and `stepKeys`. */
export const PROGRAM_BODY = 'Program';

/** Returns `procedure` with the program's own `requirements`, so that getRequirementKeys credits them too. */
export function attachProgramRequirements(procedure, requirements) {
  return {...procedure, programRequirements: requirements.filter(({body}) => body === PROGRAM_BODY)};
}

/** Returns the distinct keys of the requirements that a case counts toward. Every figure and filter uses it. */
export function getRequirementKeys({id, requirementKeys, programRequirements = []}, stepKeys) {
  const stepCredits = stepKeys.flatMap((key) => STEPS[key]?.requirementKey ?? []);
  const programCredits = programRequirements
    .filter((own) => own.procedureIds.includes(id) || own.stepKeys.some((key) => stepKeys.includes(key)))
    .map(({key}) => key);
  return [...new Set([...requirementKeys, ...stepCredits, ...programCredits])];
}
