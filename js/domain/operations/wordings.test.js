import fs from 'node:fs';
import Papa from 'papaparse';
import {CATALOG} from '../../../testing/fixtures';
import {parseOperation} from './parseOperation';

const FILE_TEXT = fs.readFileSync(require.resolve('../../../vectors/operations_wordings.tsv'), 'utf8');
const WORDINGS = Papa.parse(FILE_TEXT, {delimiter: '\t', header: true, comments: '#', skipEmptyLines: true}).data;

const RESULTS = WORDINGS.map((wording) => {
  const {
    candidates: [best],
    isCertain,
  } = parseOperation(wording, CATALOG.procedures);
  const isCorrect = best?.procedureId === wording.procedure && best.requirementKeys.join() === wording.requirementKeys;
  return {...wording, isCertain, isCorrect};
});
const CATALOG_RESULTS = RESULTS.filter(({procedure}) => procedure);
const getFraction = (field) => CATALOG_RESULTS.filter((result) => result[field]).length / CATALOG_RESULTS.length;

test('no incorrect reading is certain', () => {
  expect(RESULTS.filter(({isCertain, isCorrect}) => isCertain && !isCorrect)).toEqual([]);
});

test('the first candidate is correct for 98% of the wordings', () => {
  expect(getFraction('isCorrect')).toBeGreaterThanOrEqual(0.98);
});

test('85% of the wordings are certain', () => {
  expect(getFraction('isCertain')).toBeGreaterThanOrEqual(0.85);
});
