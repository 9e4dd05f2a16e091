// Text search over cases, with the vocabulary of the procedure picker.
import {memoizeByArgument} from '../collections';
import {listDiagnosisSearchWords, listProcedureSearchWords, listStepSearchWords} from '../operations/searchWords';
import {COMPLICATION_LABELS} from '../text/labels';
import {foldText} from '../text/text';

const TERM_SEPARATOR = /[\s/+,;]+/;
const CONNECTIVES = ['with', 'and', '&'];
const MIN_INFIX_LENGTH = 4;
const EYE_TEXTS = {right: 'right eye od', left: 'left eye os', both: 'both eyes ou'};

/** "PPV/SB with oil" → ["ppv", "sb", "oil"]. A last "and" is kept, because it can be the start of a name. */
export function listSearchTerms(query) {
  const terms = foldText(query).split(TERM_SEPARATOR);
  return terms.filter((term, index) => term && (index === terms.length - 1 || !CONNECTIVES.includes(term)));
}

/**
 * A short `term` must start a word of the folded `text`, so that "EL" does not find "peel".
 * server/plana/oversight/case_search.py implements the same rule.
 */
export function containsTerm(text, term) {
  let index = text.indexOf(term);
  while (term.length < MIN_INFIX_LENGTH && index > 0 && /[a-z]/.test(text[index - 1])) {
    index = text.indexOf(term, index + 1);
  }
  return index >= 0;
}

/** Returns a function for each field with synonyms, which gives the folded text that finds a value of that field. */
export function createVocabularyIndex(getProcedure) {
  const memoizeText = (listWords) => memoizeByArgument((value) => listWords(value).join('\n'));
  return {
    getProcedureText: memoizeText((procedureId) => listProcedureSearchWords(getProcedure(procedureId))),
    getStepText: memoizeText(listStepSearchWords),
    getDiagnosisText: memoizeText(listDiagnosisSearchWords),
    getEyeText: (eye) => EYE_TEXTS[eye] ?? '',
  };
}

/** Returns what filterCases needs for the user's own log. It caches text, so each keystroke should reuse it. */
export function createSearchIndex(getProcedure, attendingsById) {
  const getFoldedText = memoizeByArgument((text) => foldText(text ?? ''));
  return {
    ...createVocabularyIndex(getProcedure),
    getProcedure,
    getFoldedText,
    getLinkedName: (memberId) => getFoldedText(attendingsById.get(memberId)?.name),
    getComplicationText: (key) => getFoldedText(COMPLICATION_LABELS[key]),
  };
}

/** Returns `matchesTerm(record)` for one of the user's own cases, whose private details are searched too. */
export function createTermMatcher(term, searchIndex) {
  const createMatcher = (getText) => memoizeByArgument((value) => containsTerm(getText(value), term));
  const matchesProcedure = createMatcher(searchIndex.getProcedureText);
  const matchesStep = createMatcher(searchIndex.getStepText);
  const matchesDiagnosis = createMatcher(searchIndex.getDiagnosisText);
  const matchesEye = createMatcher(searchIndex.getEyeText);
  const matchesText = createMatcher(searchIndex.getFoldedText);
  const matchesLinkedName = createMatcher(searchIndex.getLinkedName);
  const matchesComplication = createMatcher(searchIndex.getComplicationText);
  return (record) =>
    matchesProcedure(record.procedureId) ||
    record.stepKeys.some(matchesStep) ||
    matchesDiagnosis(record.diagnosis) ||
    matchesEye(record.eye) ||
    matchesText(record.attendingName) ||
    matchesLinkedName(record.attendingMemberId) ||
    searchIndex.getFoldedText(record.patientCode).includes(term) ||
    record.complicationKeys.some(matchesComplication) ||
    matchesText(record.privateNote);
}

/** Caches the text of every field of `cases`, which the first keystrokes would otherwise have to compute. */
export function fillSearchIndex(searchIndex, cases) {
  // No text contains this term, so the matcher reads all fields.
  cases.forEach(createTermMatcher('\0', searchIndex));
}
