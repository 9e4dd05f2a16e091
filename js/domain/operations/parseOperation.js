import {removeDuplicates} from '../collections';
import {listImpliedStepKeys} from './impliedSteps';
import {chooseOperations} from './procedureRules';
import {readTerms} from './readTerms';
import {getRequirementKeys} from './requirementKeys';
import {sortStepKeys} from './steps';
import {FINDING_TERMS} from './vocabulary/findingTerms';
import {isCatalogProcedure} from './vocabulary/procedureTerms';
import {splitWords} from './words';

// Longer than any operative note title. The rest is reported as unknown.
const MAX_TEXT_LENGTH = 600;

/** Returns a candidate, without the steps that `procedure` implies. */
export function buildCandidate(procedure, allStepKeys) {
  const impliedStepKeys = listImpliedStepKeys(procedure);
  const stepKeys = sortStepKeys(allStepKeys).filter((key) => !impliedStepKeys.includes(key));
  return {procedureId: procedure.id, stepKeys, requirementKeys: getRequirementKeys(procedure, stepKeys).sort()};
}

const includesCredit = (first, second) => second.requirementKeys.every((key) => first.requirementKeys.includes(key));
const hasSameCredit = (first, second) =>
  Boolean(first && second) && includesCredit(first, second) && includesCredit(second, first);

/** Two readings are consistent if they have one procedure, or if one only adds to the credit of the other. */
function isConsistent(first, second) {
  const [lesser, greater] = [first, second].sort(
    (one, other) => one.requirementKeys.length - other.requirementKeys.length,
  );
  const addsCredit =
    lesser.requirementKeys.length > 0 && includesCredit(greater, lesser) && !includesCredit(lesser, greater);
  return first.procedureId === second.procedureId || addsCredit;
}

/** Returns the findings that `diagnosis` asserts, those that it only suspects, and its eye. */
export function readDiagnosis(diagnosis) {
  const {terms, optionalTerms, eye} = readTerms(diagnosis.slice(0, MAX_TEXT_LENGTH));
  const listFindings = (allTerms) =>
    allTerms
      .map((term) => (term === 'silicone_oil' ? 'retained_oil' : term))
      .filter((term) => term in FINDING_TERMS || term === 'complex');
  // A disease of both eyes does not say which one was operated on.
  return {
    findings: listFindings(terms),
    possibleFindings: listFindings(optionalTerms),
    eye: eye === 'both' ? null : eye,
  };
}

function parseCatalogOperation({text, cptText, diagnosis}, procedures) {
  const [wording, codes] = [text, cptText].map((value) => readTerms(value.slice(0, MAX_TEXT_LENGTH)));
  const {findings, possibleFindings, eye: diagnosisEye} = readDiagnosis(diagnosis);
  function interpretTerms(terms, diagnosisTerms = findings) {
    const {operations, isCertain} = chooseOperations({
      ...wording,
      terms,
      diagnosisTerms,
      hasDiagnosis: diagnosis.trim() !== '',
    });
    const candidates = operations.flatMap(({name, stepKeys}) => {
      const procedure = procedures.find((other) => other.name === name && isCatalogProcedure(other));
      return procedure ? buildCandidate(procedure, stepKeys) : [];
    });
    return {candidates, isCertain};
  }

  const terms = [...wording.terms, ...codes.terms];
  const {candidates, isCertain} = interpretTerms(terms);
  const [withOptions] = interpretTerms(
    [...terms, ...wording.optionalTerms],
    [...findings, ...possibleFindings],
  ).candidates;
  const [byWording] = interpretTerms(wording.terms).candidates;
  const [byCodes] = interpretTerms(codes.terms).candidates;
  const hasConflict = Boolean(byWording && byCodes) && !isConsistent(byWording, byCodes);
  const isTruncated = Math.max(text.length, cptText.length) > MAX_TEXT_LENGTH;
  const unknownTerms = [...new Set([...wording.unknownTerms, ...codes.unknownTerms, ...(isTruncated ? ['…'] : [])])];
  const alternatives = [withOptions, ...(hasConflict ? [byWording, byCodes] : [])].filter(Boolean);
  return {
    candidates: removeDuplicates(
      [...candidates, ...alternatives],
      ({procedureId, stepKeys}) => `${procedureId} ${stepKeys}`,
    ),
    isCertain: isCertain && !hasConflict && unknownTerms.length === 0 && hasSameCredit(candidates[0], withOptions),
    eye: wording.eye ?? codes.eye ?? diagnosisEye,
    unknownTerms,
  };
}

/** Finds the custom procedure with the longest name that `text` starts with, and reads the rest of `text` as steps. */
function findCustomOperation(text, procedures) {
  const customProcedures = procedures.filter((procedure) => !isCatalogProcedure(procedure));
  const getKey = (value) => `${splitWords(value.slice(0, MAX_TEXT_LENGTH)).join(' ')} `;
  const textKey = getKey(text);
  const [match] = customProcedures
    .map((procedure) => ({procedure, key: getKey(procedure.name)}))
    .filter(({key}) => key !== ' ' && textKey.startsWith(key))
    .sort((first, second) => second.key.length - first.key.length);
  if (!match) {
    return undefined;
  }
  const {terms, unknownTerms} = readTerms(textKey.slice(match.key.length));
  const hasOnlySteps = sortStepKeys(terms).length === new Set(terms).size && unknownTerms.length === 0;
  return {candidate: buildCandidate(match.procedure, terms), unknownTerms, hasOnlySteps};
}

/**
 * Reads an operation from its wording, its CPT numbers and its diagnosis, any of which can be absent.
 *
 * Each of `candidates` is `{procedureId, stepKeys, requirementKeys}`, best first. `isCertain` means that every term was
 * understood, and that no other reading would count toward different requirements.
 */
export function parseOperation({text, cptText, diagnosis}, procedures) {
  const result = parseCatalogOperation(
    {text: text ?? '', cptText: cptText ?? '', diagnosis: diagnosis ?? ''},
    procedures,
  );
  const custom = findCustomOperation(text ?? '', procedures);
  if (!custom) {
    return result;
  }
  const [best] = result.candidates;
  // A custom procedure that is named in shorthand can lack credit that its wording earns.
  if (best && result.unknownTerms.length === 0 && !(custom.hasOnlySteps && includesCredit(custom.candidate, best))) {
    return {...result, candidates: [...result.candidates, custom.candidate], isCertain: false};
  }
  return {
    ...result,
    candidates: [custom.candidate, ...result.candidates],
    isCertain: custom.hasOnlySteps && (!cptText || hasSameCredit(custom.candidate, best)),
    unknownTerms: [...custom.unknownTerms, ...readTerms(cptText ?? '').unknownTerms],
  };
}
