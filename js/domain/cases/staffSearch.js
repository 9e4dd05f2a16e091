// Staff search a fellow's log on the server, which has neither the vocabulary nor the rules of credit. The app
// applies both to the log's distinct values, and sends the values that match.
import {indexById} from '../collections';
import {attachProgramRequirements} from '../operations/requirementKeys';
import {STEP_KEYS} from '../operations/steps';
import {EYE_LABELS} from '../text/labels';
import {listOperationConditions} from './caseFilter';
import {containsTerm, createVocabularyIndex, listSearchTerms} from './caseSearch';

export const MAX_QUERY_LENGTH = 80;

/**
 * Returns `buildSearch(filter)`, which converts a case filter to the body of a search or export request.
 *
 * @param {import('../../api/types').Schemas['LogValues']} logValues
 */
export function createSearchBuilder(logValues, requirements) {
  const procedures = logValues.procedures.map((procedure) => attachProgramRequirements(procedure, requirements));
  const proceduresById = indexById(procedures);
  const index = createVocabularyIndex((procedureId) => proceduresById.get(procedureId));

  function buildSynonyms(term) {
    const listMatches = (values, getText) => values.filter((value) => containsTerm(getText(value), term));
    return {
      procedureIds: listMatches([...proceduresById.keys()], index.getProcedureText),
      stepKeys: listMatches(STEP_KEYS, index.getStepText),
      diagnoses: listMatches(logValues.diagnoses, index.getDiagnosisText),
      eyes: listMatches(Object.keys(EYE_LABELS), index.getEyeText),
    };
  }

  /** A case meets a condition by its procedure alone, or by one step whatever its procedure. */
  const buildOperationValues = (matchesOperation) => ({
    procedureIds: procedures.filter((procedure) => matchesOperation(procedure, [])).map(({id}) => id),
    stepKeys: STEP_KEYS.filter((key) => procedures.every((procedure) => matchesOperation(procedure, [key]))),
  });

  return function buildSearch(filter) {
    const {from, to, role, attendingKey, locationId} = filter;
    const terms = listSearchTerms(filter.query);
    const operations = listOperationConditions(filter).map(buildOperationValues);
    const synonyms = Object.fromEntries(terms.map((term) => [term, buildSynonyms(term)]));
    return {query: terms.join(' '), synonyms, operations, from, to, role, attendingKey, locationId};
  };
}
