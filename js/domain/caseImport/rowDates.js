// Gives each row its calendar date. An ambiguous date becomes a question.
import {isCalendarDate} from '../calendar/dates';
import {getDateBounds} from '../cases/caseValidation';
import {memoizeByArgument} from '../collections';
import {describeOperationCells} from './cells';
import {hasDate, inferDateOrder, resolveDate} from './dateCells';

const BLANK_OR_DITTO = /^(|["”〃^]|''|same|ditto)$/i;
const TOTAL_LABEL = /^(grand |sub)?totals?\b/i;
// A log that has the date once per day often has these once per day too.
const DAILY_COLUMNS = ['date', 'location', 'attending'];
// A row that lacks all of these continues the case above it.
const CASE_COLUMNS = ['role', 'diagnosis', 'eye', 'caseId', 'patientCode'];

/** Returns `rows`, where each operation without a date has the daily cells of the row above it. */
function repeatDailyCells(rows) {
  let rowAbove;
  return rows.map((row) => {
    const {cells} = row;
    const isUndated = BLANK_OR_DITTO.test(cells.date);
    // A tally sheet has one row per day, so its row without a date is a sum.
    const isTotal = cells.isTally || TOTAL_LABEL.test(cells.procedure);
    if (!isUndated || !rowAbove || !describeOperationCells(cells) || isTotal) {
      rowAbove = hasDate(row.dateCell) ? row : undefined;
      return row;
    }
    const isBlank = (column) => BLANK_OR_DITTO.test(cells[column]);
    const blankColumns = [...DAILY_COLUMNS.filter(isBlank), ...(CASE_COLUMNS.every(isBlank) ? CASE_COLUMNS : [])];
    const repeatedCells = Object.fromEntries(blankColumns.map((column) => [column, rowAbove.cells[column]]));
    rowAbove = {...row, cells: {...cells, ...repeatedCells}, dateCell: rowAbove.dateCell};
    return rowAbove;
  });
}

/** Returns the dates of the fellowship so far that have the month and day of `date`. */
function listPossibleDates(date, {fellowship, today}) {
  const {minimumDate, maximumDate} = getDateBounds(fellowship, today);
  const [firstYear, lastYear] = [minimumDate, maximumDate].map((bound) => Number(bound.slice(0, 4)));
  return Array.from({length: lastYear - firstYear + 1}, (_, offset) => `${firstYear + offset}${date.slice(4)}`).filter(
    (candidate) => isCalendarDate(candidate) && candidate >= minimumDate && candidate <= maximumDate,
  );
}

function findNearestDate(dates, targetDate) {
  const getDistance = (date) => Math.abs(Date.parse(date) - Date.parse(targetDate));
  return [...dates].sort((first, second) => getDistance(first) - getDistance(second))[0] ?? null;
}

/** The first date that fits two years is a question. Each later one takes the year nearest to the row above it. */
function resolveYears(rows, dateOrder, answers, context) {
  const getPossibleDates = memoizeByArgument((date) => listPossibleDates(date, context));
  let question;
  let dateAbove = context.today;
  const dates = rows.map(({rowNumbers, dateCell}) => {
    let date = resolveDate(dateCell, dateOrder);
    if (date && dateCell.lacksYear) {
      const possibleDates = getPossibleDates(date);
      if (possibleDates.length > 1 && !question) {
        const answer = possibleDates.includes(answers.firstDate) ? answers.firstDate : null;
        question = {key: 'firstDate', answer, text: dateCell.text, rowNumber: rowNumbers[0], possibleDates};
        dateAbove = answer ?? dateAbove;
      }
      date = findNearestDate(possibleDates, dateAbove);
    }
    dateAbove = date ?? dateAbove;
    return date;
  });
  return {dates, question};
}

/** Returns `{rows, questions}`, where each row has a `date` or null. */
export function assignDates(fileRows, answers, context) {
  const filledRows = repeatDailyCells(fileRows);
  const undatedRowCount = filledRows.filter((row, index) => row !== fileRows[index]).length;
  const repeatsDates = answers.repeatsDates ?? true;
  const rows = repeatsDates ? filledRows : fileRows;

  const {dateOrder: provenOrder, ambiguousCell} = inferDateOrder([...new Set(rows.map(({dateCell}) => dateCell))]);
  const dateOrder = provenOrder ?? answers.dateOrder ?? null;
  // Until the order is chosen, either one serves to find the other questions.
  const {dates, question: yearQuestion} = resolveYears(rows, dateOrder ?? 'monthFirst', answers, context);
  const questions = [
    ambiguousCell && !provenOrder && {key: 'dateOrder', answer: dateOrder, ambiguousCell},
    yearQuestion,
    undatedRowCount > 0 && {key: 'repeatsDates', answer: repeatsDates, rowCount: undatedRowCount},
  ];
  return {rows: rows.map((row, index) => ({...row, date: dates[index]})), questions: questions.filter(Boolean)};
}
