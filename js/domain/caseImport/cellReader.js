import {cleanCell, describeOperationCells, getChoiceName, isPlaceholder, splitTallyHeader, unescapeCell} from './cells';
import {isStepHeader} from './columnContents';
import {extractCount} from './countText';

const CHECK_MARK = /^(x|y|yes|1|true|checked|[✓✔☑])$/i;

const SAME_DIAGNOSIS = /^same\b/i;
const ROLE_SUFFIX = /(?:\(|, | - )(primary|assist\w*)\)?$/i;

const removePlaceholder = (text) => (isPlaceholder(text) ? '' : text);

const CELL_READERS = {
  procedure: (cell) => cleanCell(cell, ', '),
  cpt: (cell) => removePlaceholder(cleanCell(cell)),
  note: unescapeCell,
};

/** Returns a reader for the cells of a steps column. Under the header "Oil", "x" is "Oil" and "out" is "Oil out". */
function createStepReader(header) {
  const stepName = isStepHeader(header) ? getChoiceName(header) : '';
  return function readStep(cell) {
    const text = removePlaceholder(cleanCell(cell, ', '));
    return CHECK_MARK.test(text) ? getChoiceName(header) : text && `${stepName} ${text}`.trim();
  };
}

/** A post-op diagnosis is often "Same". */
function joinDiagnoses(texts) {
  const distinctTexts = new Set(texts.filter((text) => !isPlaceholder(text) && !SAME_DIAGNOSIS.test(text)));
  return texts.length === 1 ? texts[0] : [...distinctTexts].join('; ');
}

/** Takes a blank role from the end of the procedure, as in "SB (assist)". */
function extractRole(cells) {
  const match = !cells.role && cells.procedure.match(ROLE_SUFFIX);
  return match ? {...cells, role: match[1], procedure: cells.procedure.slice(0, match.index).trim()} : cells;
}

/** Splits a row whose procedure is a list of counts, such as "12 Avastin, 2 PRP". */
function splitCountedList(cells) {
  const parts = cells.category ? [] : cells.procedure.split(/[,;+]/).map((part) => extractCount(part.trim()));
  return parts.length > 1 && parts.every(({count}) => count)
    ? parts.map(({text, count}) => ({...cells, procedure: text, count: String(count)}))
    : [cells];
}

/**
 * Returns `readCells(rowCells)`, which gives the text of each column of `mapping`, as a list with one item for the row,
 * or one for each thing that it counts. No later step can read an unmapped cell.
 */
export function createCellReader(headers, {steps, tallies, otherDiagnoses, ...singleColumns}) {
  const blankCells = {...Object.fromEntries(Object.keys(singleColumns).map((column) => [column, ''])), steps: ''};
  const mappedColumns = Object.entries(singleColumns).filter(([, index]) => index !== null);
  const stepReaders = steps.map((index) => [index, createStepReader(headers[index])]);

  function listTallies(rowCells, {date, location, attending}) {
    return tallies.flatMap((index) => {
      const text = cleanCell(rowCells[index]);
      const tally = {...splitTallyHeader(headers[index]), count: CHECK_MARK.test(text) ? '1' : text, isTally: true};
      return isPlaceholder(text) ? [] : {...blankCells, date, location, attending, ...tally};
    });
  }

  return function readCells(rowCells) {
    const stepTexts = stepReaders.map(([index, readStep]) => readStep(rowCells[index]));
    const cells = {...blankCells, steps: stepTexts.filter(Boolean).join('; ')};
    for (const [column, index] of mappedColumns) {
      cells[column] = (CELL_READERS[column] ?? cleanCell)(rowCells[index]);
    }
    cells.attending = `${cells.attendingFirstName} ${cells.attending}`.trim();
    cells.diagnosis = joinDiagnoses([cells.diagnosis, ...otherDiagnoses.map((index) => cleanCell(rowCells[index]))]);
    const hasOnlyTallies = tallies.length > 0 && !describeOperationCells(cells);
    return [...(hasOnlyTallies ? [] : splitCountedList(extractRole(cells))), ...listTallies(rowCells, cells)];
  };
}
