// What a column holds, judged by its cells as well as its header.
import {readTerms} from '../operations/readTerms';
import {SURGICAL_TERMS} from '../operations/vocabulary/surgicalTerms';
import {cleanCell, getChoiceName, isPlaceholder, splitTallyHeader} from './cells';
import {findActivityType} from './matching/activities';
import {matchRole} from './matching/roles';

const SAMPLE_ROW_COUNT = 50;
const SAMPLE_VALUE_COUNT = 10;
const MAX_TEXT_LENGTH = 200;
const TREATMENT_TERMS = ['injection', 'steroid_implant', 'laser', 'prp', 'retinopexy', 'focal', 'barrier', 'pdt'];
const MIN_NUMBERED_ROW_COUNT = 3;

// "IOL" can also be the eye's lens status.
export const isStepTerm = (term) => term in SURGICAL_TERMS && term !== 'iol';

function hasOnlyTerms(text, isAccepted) {
  const {terms, unknownTerms} = readTerms(text.slice(0, MAX_TEXT_LENGTH));
  return terms.length > 0 && unknownTerms.length === 0 && terms.every(isAccepted);
}

const isActivityName = (text) =>
  Boolean(findActivityType(text)?.isExact) || hasOnlyTerms(text, (term) => TREATMENT_TERMS.includes(term));

/** Returns the filled cells of the column `index` in the first rows. */
export function listSampleCells({rows}, index) {
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({cells}) => cleanCell(cells[index]))
    .filter(Boolean);
}

function isMostly(table, index, isAccepted) {
  const texts = [...new Set(listSampleCells(table, index))]
    .filter((text) => !isPlaceholder(text))
    .slice(0, SAMPLE_VALUE_COUNT);
  return texts.filter(isAccepted).length > texts.length / 2;
}

/** Returns whether `header` names a step, so that its cells say whether or how that step was done. */
export const isStepHeader = (header) => hasOnlyTerms(getChoiceName(header), isStepTerm);

export const isStepColumn = (table, index) => isMostly(table, index, (text) => hasOnlyTerms(text, isStepTerm));

export const isRoleColumn = (table, index) =>
  isMostly(table, index, (text) => matchRole(text).confidence === 'certain');

/** A column such as "Count" or "#" can also number the rows: 1, 2, 3. */
export function isRowNumberColumn(table, index) {
  const numbers = listSampleCells(table, index)
    .slice(0, MIN_NUMBERED_ROW_COUNT + 1)
    .map(Number);
  return numbers.length >= MIN_NUMBERED_ROW_COUNT && numbers.every((number, offset) => number === numbers[0] + offset);
}

/** Returns whether the column `index` has numbers above 1, and only beside activities in the column `procedureIndex`. */
export function isActivityCountColumn({rows}, index, procedureIndex) {
  const countedRows = rows.filter(({cells}) => Number(cells[index]) > 1).slice(0, SAMPLE_ROW_COUNT);
  return countedRows.length > 0 && countedRows.every(({cells}) => isActivityName(cleanCell(cells[procedureIndex])));
}

/** Returns those of `indexes` that count one activity or operation each, in a sheet that has a row for each day. */
export function listTallyIndexes(table, indexes) {
  const getName = (index) => splitTallyHeader(table.headers[index]).procedure;
  const operationIndexes = indexes.filter((index) => !isActivityName(getName(index)) && isStepHeader(getName(index)));
  // With no number above 1, these columns are check marks for the steps of one operation.
  const countsOperations = operationIndexes.some((index) =>
    listSampleCells(table, index).some((text) => Number(text) > 1),
  );
  return operationIndexes.length === 0 || countsOperations
    ? indexes.filter((index) => isActivityName(getName(index)) || operationIndexes.includes(index))
    : [];
}
