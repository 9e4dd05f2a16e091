import fc from 'fast-check';
import {buildCase, CATALOG} from '../../../testing/fixtures';
import {indexById} from '../collections';
import {createCaseSummarizer, summarizeCases} from './logSummary';

const PROCEDURES_BY_ID = indexById(CATALOG.procedures);
const LOOKUPS = [(id) => PROCEDURES_BY_ID.get(id), indexById(CATALOG.attendings)];

/** Returns the summary of each of `logs`, from one summarizer. */
function summarizeInSequence(...logs) {
  const summarizeLog = createCaseSummarizer();
  return logs.map((cases) => summarizeLog(cases, ...LOOKUPS));
}

function ignoreRowOrder({procedureCounts, operations, monthCounts, attendingCounts, ...dates}) {
  return {
    ...dates,
    procedureCounts: new Set(procedureCounts.map((row) => ({...row, stepCounts: new Set(row.stepCounts)}))),
    operations: new Set(operations.map((row) => ({...row, dates: [...row.dates].sort()}))),
    monthCounts: new Set(monthCounts),
    attendingCounts: new Set(attendingCounts),
  };
}

test('an edited case moves to the counts of its new role', () => {
  const record = buildCase();
  const [, summary] = summarizeInSequence([record], [{...record, role: 'assisting'}]);
  expect(summary.monthCounts).toEqual([{month: '2027-01', primary: 0, assisting: 1}]);
});

test('the deletion of the only case leaves no row', () => {
  const [, summary] = summarizeInSequence([buildCase()], []);
  expect(summary).toEqual({
    procedureCounts: [],
    operations: [],
    monthCounts: [],
    attendingCounts: [],
    surgeryDates: [],
    timelyDates: [],
  });
});

test('an unlinked attending loses the spelling of a deleted case', () => {
  const cases = [buildCase({attendingName: 'DR. LEE'}), buildCase({attendingName: 'Lee'})];
  const [, summary] = summarizeInSequence(cases, [cases[1]]);
  expect(summary.attendingCounts).toEqual([{key: 'lee', name: 'Lee', primary: 1, assisting: 0}]);
});

test('each summary in a sequence of logs equals the summary of that log alone', () => {
  const dates = ['2026-12-31', '2027-01-01', '2027-01-12'];
  const caseArbitrary = fc.record({
    procedureId: fc.constantFrom(...CATALOG.procedures.slice(0, 3).map(({id}) => id)),
    stepKeys: fc.subarray(['endolaser', 'sf6']),
    role: fc.constantFrom('primary', 'assisting'),
    attendingName: fc.constantFrom('Lee', 'DR. LEE', 'Shah'),
    attendingMemberId: fc.constantFrom(null, 'okafor'),
    surgeryDate: fc.constantFrom(...dates),
    loggedLocalDate: fc.constantFrom(...dates),
  });
  const cases = fc.sample(caseArbitrary, {seed: 1, numRuns: 8}).map(buildCase);
  const property = fc.property(fc.array(fc.oneof(fc.subarray(cases), fc.shuffledSubarray(cases))), (logs) => {
    const expectedSummaries = logs.map((log) => summarizeCases(log, ...LOOKUPS));
    expect(summarizeInSequence(...logs).map(ignoreRowOrder)).toEqual(expectedSummaries.map(ignoreRowOrder));
  });
  fc.assert(property, {seed: 1});
});
