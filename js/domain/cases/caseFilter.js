import {isInRange} from '../calendar/dateRanges';
import {memoizeByArgument} from '../collections';
import {createAttendingKeyGetter} from '../progress/logSummary';
import {foldText, splitSearchTerms} from '../text/text';

/** `attendingKey` is the `key` of a row of a LogSummary's `attendingCounts`. */
export const EMPTY_CASE_FILTER = {
  query: '',
  from: null,
  to: null,
  role: null,
  category: null,
  attendingKey: null,
  syncState: null,
};

export function isFilterActive({query, ...choices}) {
  return query.trim() !== '' || Object.values(choices).some((value) => value !== null);
}

// Records are immutable, so a keystroke reuses the text that an earlier one folded.
const searchTexts = new WeakMap();

function getSearchText(record, getFoldedText) {
  if (!searchTexts.has(record)) {
    const {diagnosis, attendingName, patientCode} = record;
    searchTexts.set(record, [diagnosis, attendingName, patientCode ?? ''].map(getFoldedText).join('\n'));
  }
  return searchTexts.get(record);
}

/** Each word of `filter.query` must occur in the procedure, diagnosis, attending or patient code. */
export function filterCases(cases, filter, getProcedure) {
  if (!isFilterActive(filter)) {
    return cases;
  }
  const {role, category, attendingKey, syncState} = filter;
  const terms = splitSearchTerms(filter.query);
  const getAttendingKey = createAttendingKeyGetter();
  const getFoldedText = memoizeByArgument(foldText);
  const containsTerm = (record, term) =>
    getSearchText(record, getFoldedText).includes(term) ||
    getFoldedText(getProcedure(record.procedureId).name).includes(term);

  return cases.filter(
    (record) =>
      isInRange(record.surgeryDate, filter) &&
      (role === null || record.role === role) &&
      (syncState === null || record.syncState === syncState) &&
      (category === null || getProcedure(record.procedureId).category === category) &&
      (attendingKey === null || getAttendingKey(record) === attendingKey) &&
      terms.every((term) => containsTerm(record, term)),
  );
}
