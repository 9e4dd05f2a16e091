import {MAX_LENGTHS} from '../cases/caseValidation';
import {validateFreeText} from '../text/deidentification';
import {foldText, searchItems} from '../text/text';

/** Returns the name, CPT number and abbreviations of `procedure`. A custom procedure has only a name. */
function listProcedureAliases(procedure) {
  return [procedure.name, procedure.cptCode, ...(procedure.abbreviations ?? [])].filter(Boolean);
}

/** Returns the `procedures` that match `query`, with exact matches of an alias first. */
export function searchProcedures(procedures, query) {
  const foldedQuery = foldText(query.trim());
  const isExactMatch = (procedure) => listProcedureAliases(procedure).map(foldText).includes(foldedQuery);
  const matches = searchItems(procedures, query, (procedure) => listProcedureAliases(procedure).join('\n'));
  return [...matches.filter(isExactMatch), ...matches.filter((procedure) => !isExactMatch(procedure))];
}

/** Returns the error message for a custom procedure's `name`, or undefined if it is valid. */
export function validateProcedureName(name, otherProcedures) {
  const foldedName = foldText(name.trim());
  if (!foldedName) {
    return 'Enter a name.';
  }
  if (otherProcedures.some((procedure) => foldText(procedure.name) === foldedName)) {
    return 'That procedure is already in your list.';
  }
  return validateFreeText(name, MAX_LENGTHS.procedureName);
}
