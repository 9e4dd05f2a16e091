// Text search over cases, with the vocabulary of the procedure picker.
import {getOrInsert, memoizeByArgument} from '../collections';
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

/** Returns a Map from each distinct text of `cases` to the indexes of the cases that have it. */
function indexByText(cases, listTexts) {
  const indexesByText = new Map();
  cases.forEach((record, index) => {
    for (const text of listTexts(record)) {
      getOrInsert(indexesByText, text, () => []).push(index);
    }
  });
  return indexesByText;
}

/** Returns what filterCases needs for the user's own log. It caches text, so each keystroke should reuse it. */
export function createSearchIndex(getProcedure, attendingsById) {
  const {getProcedureText, getStepText, getDiagnosisText, getEyeText} = createVocabularyIndex(getProcedure);
  const getFoldedText = memoizeByArgument((text) => foldText(text ?? ''));
  const textIndexes = new WeakMap();

  // The user's private details are searched too.
  const listTexts = (record) => [
    getProcedureText(record.procedureId),
    getDiagnosisText(record.diagnosis),
    getEyeText(record.eye),
    getFoldedText(record.attendingName),
    getFoldedText(attendingsById.get(record.attendingMemberId)?.name),
    getFoldedText(record.privateNote),
    ...record.stepKeys.map(getStepText),
    ...record.complicationKeys.map((key) => getFoldedText(COMPLICATION_LABELS[key])),
  ];

  /** Builds the index of `cases` once. A keystroke then reads only the distinct texts, and no case. */
  function getTextIndex(cases) {
    if (!textIndexes.has(cases)) {
      textIndexes.set(cases, {
        byText: indexByText(cases, listTexts),
        byPatientCode: indexByText(cases, (record) => [getFoldedText(record.patientCode)]),
      });
    }
    return textIndexes.get(cases);
  }

  return {getProcedure, getTextIndex};
}

/** Returns `matchesTerm(record, index)` for the records of `cases`. */
export function createTermMatcher(term, cases, searchIndex) {
  const {byText, byPatientCode} = searchIndex.getTextIndex(cases);
  const matchFlags = new Array(cases.length).fill(false);
  const markMatches = (indexes) => indexes.forEach((index) => (matchFlags[index] = true));
  byText.forEach((indexes, text) => containsTerm(text, term) && markMatches(indexes));
  byPatientCode.forEach((indexes, code) => code.includes(term) && markMatches(indexes));
  return (_record, index) => matchFlags[index];
}
