import fs from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import {analyzeTable} from '../../js/domain/caseImport/analysis';
import {mapColumns} from '../../js/domain/caseImport/columnMapping';
import {readSheets} from '../../js/domain/caseImport/files/readSheets';
import {buildTable} from '../../js/domain/caseImport/files/table';
import {parseWorkbook} from '../../js/domain/caseImport/files/workbook';
import {buildPreview} from '../../js/domain/caseImport/preview';
import {listRequirementChanges} from '../../js/domain/caseImport/requirementChanges';
import {CREDIT_LABELS} from '../../js/domain/operations/creditLabels';
import {CATALOG, FELLOWSHIP, TODAY} from '../fixtures';

// The same case as buildCase().
const DEFAULT_ROW = {
  Date: '2027-01-12',
  Procedure: 'PPV for RD',
  Diagnosis: 'Mac-off RRD',
  Role: 'Primary',
  Location: 'Location A',
  Attending: 'Ada Okafor',
  'Patient code': '',
};

export const IMPORT_CONTEXT = {
  ...CATALOG,
  fellowship: FELLOWSHIP,
  today: TODAY,
  cases: [],
  activities: [],
  getProcedure: (procedureId) => CATALOG.procedures.find(({id}) => id === procedureId),
};

export function readSample(fileName) {
  return fs.readFileSync(path.join(__dirname, fileName), 'utf8');
}

/** Returns CSV text with a valid row for each item of `rows`, which replaces cells by header. */
export function buildCsv(rows) {
  return Papa.unparse(rows.map((cells) => ({...DEFAULT_ROW, ...cells})));
}

/** Returns a result of `files.pickFile`. `content` is the text of a CSV file or the bytes of a workbook. */
export function buildPickedFile(content, fields) {
  return {
    name: typeof content === 'string' ? 'log.csv' : 'log.xlsx',
    byteCount: content.length,
    readText: jest.fn(async () => content),
    readWorkbook: () => parseWorkbook(content),
    removeCopy: jest.fn(),
    ...fields,
  };
}

/**
 * Runs every import rule on the file `content`. `columns` replace parts of the automatic mapping, and `choicesByField`
 * gives one option for all value groups of a field.
 */
export async function previewFile(
  content,
  {columns, answers = {}, choicesByField = {}, rowEdits = {}, dropsInvalidNotes, ...contextFields} = {},
) {
  const context = {...IMPORT_CONTEXT, ...contextFields};
  const [sheet] = await readSheets(buildPickedFile(content));
  const table = buildTable(sheet.rows);
  const analysis = await analyzeTable(table, {mapping: {...mapColumns(table), ...columns}, answers}, context);
  const chosenGroups = analysis.groups.filter(({field}) => field in choicesByField);
  const choices = Object.fromEntries(chosenGroups.map(({key, field}) => [key, choicesByField[field]]));
  const preview = await buildPreview(analysis, {choices, rowEdits, dropsInvalidNotes}, context);
  return {...preview, analysis, readyValues: preview.ready.map(({values}) => values)};
}

export const previewRows = (rows, options) => previewFile(buildCsv(rows), options);

export const listRowNumbers = (rows) => rows.flatMap(({source}) => source.rowNumbers);

/** Returns the primary count that `preview` adds to each standard requirement, without those that it leaves unchanged. */
export function countAddedCredit({ready}) {
  const changes = listRequirementChanges(
    Object.keys(CREDIT_LABELS).map((key) => ({key, role: 'primary'})),
    ready,
  );
  return Object.fromEntries(
    changes.filter(({addedCount}) => addedCount > 0).map(({key, addedCount}) => [key, addedCount]),
  );
}
