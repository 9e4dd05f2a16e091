// The results of the procedure picker.
import {removeDuplicates} from '../collections';
import {completeOperationText, listCompletions} from '../operations/completion';
import {listImpliedStepKeys} from '../operations/impliedSteps';
import {buildCandidate, parseOperation} from '../operations/parseOperation';
import {searchProcedures} from '../operations/procedures';
import {STEPS} from '../operations/steps';
import {foldText} from '../text/text';

// Of two readings of ambiguous shorthand, the less likely one is first if the fellow logs it this many times as often.
const PROMOTION_RATIO = 3;

// One array for all, so that a row that stays in the results does not render again.
const NO_STEPS = [];

export const buildPlainOperation = (procedure) => ({procedureId: procedure.id, stepKeys: NO_STEPS});

export const getOperationKey = ({procedureId, stepKeys}) => [procedureId, ...stepKeys].join();

/** Returns a Map from each procedure's id to its number of `cases`. */
export function countCasesByProcedure(cases) {
  const caseCounts = new Map();
  for (const {procedureId} of cases) {
    caseCounts.set(procedureId, (caseCounts.get(procedureId) ?? 0) + 1);
  }
  return caseCounts;
}

/** Sorts `operations` by their case counts, each divided by `ratio` for every operation that precedes it. */
function rankOperations(operations, caseCounts, ratio = 1) {
  return operations
    .map((operation, index) => ({
      operation,
      score: ((caseCounts.get(operation.procedureId) ?? 0) + 1) / ratio ** index,
    }))
    .sort((first, second) => second.score - first.score)
    .map(({operation}) => operation);
}

/** Returns a combined `operation` under each procedure of its category that includes one of its credited steps. */
function listRelatedOperations({procedureId, stepKeys}, procedures) {
  if (stepKeys.length === 0) {
    return [];
  }
  const procedure = procedures.find(({id}) => id === procedureId);
  const allStepKeys = [...listImpliedStepKeys(procedure), ...stepKeys];
  const isCreditedStep = (key) => allStepKeys.includes(key) && STEPS[key].requirementKey;
  return procedures
    .filter((other) => other.category === procedure.category && listImpliedStepKeys(other).some(isCreditedStep))
    .map((other) => buildCandidate(other, allStepKeys));
}

/**
 * Reads `query`, whose last term can be incomplete, both as shorthand and as part of a procedure's name.
 * Returns `{operations, eye, unknownTerms}`. Each operation is `{procedureId, stepKeys}`, best first.
 */
export function searchOperations(query, {procedures, diagnosis, caseCounts}) {
  const parseText = (text) => parseOperation({text, diagnosis}, procedures);
  const isIncomplete = completeOperationText(query) !== query;
  const readings = (isIncomplete ? listCompletions(query) : [query]).map(parseText);
  const [{candidates, isCertain, eye, unknownTerms}] = readings;
  const matches = searchProcedures(procedures, query);
  const exactMatches = matches.filter(({name}) => foldText(name) === foldText(query.trim())).map(buildPlainOperation);
  const nameMatches = rankOperations(matches.map(buildPlainOperation), caseCounts);

  function listOperations() {
    if (isIncomplete) {
      return [...exactMatches, ...nameMatches, ...readings.flatMap((reading) => reading.candidates.slice(0, 1))];
    }
    if (unknownTerms.length > 0) {
      return [...exactMatches, ...nameMatches, ...candidates];
    }
    if (isCertain) {
      return [...candidates, ...exactMatches, ...nameMatches];
    }
    return [...exactMatches, ...rankOperations(candidates, caseCounts, PROMOTION_RATIO), ...nameMatches];
  }

  const operations = listOperations();
  const relatedOperations = operations.length > 0 ? listRelatedOperations(operations[0], procedures) : [];
  return {
    operations: removeDuplicates([...operations, ...relatedOperations], getOperationKey),
    // A completion is uncertain, so it must not set the eye.
    eye: isIncomplete ? parseText(query).eye : eye,
    // A name that contains every word of `query` accounts for all of them.
    unknownTerms: matches.length > 0 ? [] : unknownTerms,
  };
}
