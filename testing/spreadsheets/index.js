import fs from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import {analyzeTable} from '../../js/domain/caseImport/analysis';
import {mapColumns} from '../../js/domain/caseImport/columns';
import {buildPreview} from '../../js/domain/caseImport/preview';
import {parseTable} from '../../js/domain/caseImport/table';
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
  getProcedure: (procedureId) => ({name: procedureId}),
};

export function readSample(fileName) {
  return fs.readFileSync(path.join(__dirname, fileName), 'utf8');
}

/** Returns CSV text with a valid row for each item of `rows`, which replaces cells by header. */
export function buildCsv(rows) {
  return Papa.unparse(rows.map((cells) => ({...DEFAULT_ROW, ...cells})));
}

/** Returns a result of `files.pickFile`. */
export function buildPickedFile(text, fields) {
  return {
    name: 'log.csv',
    byteCount: text.length,
    readText: jest.fn(async () => text),
    removeCopy: jest.fn(),
    ...fields,
  };
}

/** Runs every import rule on `text`. `choicesByField` gives one option for all value groups of a field. */
export async function previewCsv(text, {choicesByField = {}, ...contextFields} = {}) {
  const context = {...IMPORT_CONTEXT, ...contextFields};
  const table = parseTable(text);
  const analysis = await analyzeTable(table, mapColumns(table.headers), context);
  const chosenGroups = analysis.groups.filter(({field}) => field in choicesByField);
  const choices = Object.fromEntries(chosenGroups.map(({key, field}) => [key, choicesByField[field]]));
  const preview = await buildPreview(analysis, {dateOrder: analysis.dateOrder, choices}, context);
  return {...preview, analysis, readyValues: preview.ready.map(({values}) => values)};
}
