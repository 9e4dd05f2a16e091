// The first pass over a table. It finds the operations and the distinct values, so that each is resolved once.
import {memoizeByArgument} from '../collections';
import {createCellReader} from './cellReader';
import {isCptDescriptionHeader, isPlanaExport} from './columnMapping';
import {hasDate, parseDateCell} from './dateCells';
import {mapInChunks, scaleProgress, yieldBetweenPasses} from './iteration';
import {combineRows} from './rowCombination';
import {assignDates} from './rowDates';
import {createValueGrouper} from './valueGroups';

/**
 * A question about the whole file. `answer` is the user's, or else the proposed one, or null if there is neither.
 * Its other fields are what the screen needs to ask it.
 *
 * @typedef {{key: 'dateOrder' | 'firstDate' | 'repeatsDates' | 'combinesRows' | 'matchesSurnames', answer: any}} Question
 */

async function readRows(table, mapping, onProgress) {
  const readCells = createCellReader(table.headers, mapping);
  const getDateCell = memoizeByArgument(parseDateCell);
  const readRow = ({rowNumber, cells: rowCells, hasExtraCells}) =>
    readCells(rowCells).map((cells, index) => {
      // The tally of a month, such as "July 2026", is dated on its first day.
      const isMonthly = cells.isTally && !hasDate(getDateCell(cells.date));
      const dateCell = isMonthly ? {...getDateCell(`1 ${cells.date}`), text: cells.date} : getDateCell(cells.date);
      const isDateHeading =
        hasDate(dateCell) && rowCells.every((cell, column) => column === mapping.date || !cell.trim());
      return {key: `${rowNumber}.${index}`, rowNumbers: [rowNumber], cells, dateCell, hasExtraCells, isDateHeading};
    });
  return (await mapInChunks(table.rows, readRow, onProgress)).flat();
}

/**
 * Returns `{rows, groups, questions}`. Each row is one operation or activity. `answers` holds the user's answer by
 * question key, and `separateRowNumbers`.
 *
 * @param {import('./files/table').Table} table
 * @param {import('./columnMapping').ColumnMapping} mapping
 */
export async function analyzeTable(table, {mapping, answers}, context, onProgress) {
  const isExport = isPlanaExport(table.headers);
  const fileRows = await readRows(table, mapping, scaleProgress(onProgress, 0, 0.5));
  await yieldBetweenPasses(fileRows, onProgress, 0.5);
  const dated = assignDates(fileRows, answers, context);
  await yieldBetweenPasses(fileRows, onProgress, 0.5);
  const datedRows = dated.rows.filter(({isDateHeading}) => !isDateHeading);
  const combined = isExport ? {rows: datedRows, questions: []} : combineRows(datedRows, answers);

  await yieldBetweenPasses(fileRows, onProgress, 0.5);
  const {matchesSurnames = true} = answers;
  const grouper = createValueGrouper({
    ...context,
    isExport,
    matchesSurnames,
    hasDateColumn: mapping.date !== null,
    hasCptDescriptions: isCptDescriptionHeader(table.headers[mapping.procedure] ?? ''),
  });
  const rows = await mapInChunks(combined.rows, grouper.addRow, scaleProgress(onProgress, 0.5, 1));
  const groups = grouper.listGroups();
  const surnames = groups.filter(({isBySurname}) => isBySurname).map(({text}) => text);
  const surnameQuestions = surnames.length > 0 ? [{key: 'matchesSurnames', answer: matchesSurnames, surnames}] : [];
  return {rows, groups, questions: [...dated.questions, ...combined.questions, ...surnameQuestions]};
}

/** Returns how many questions and values of `analysis` the user must answer or check. */
export function countDecisions({groups, questions}) {
  return questions.length + groups.filter(({confidence}) => confidence !== 'certain').length;
}
