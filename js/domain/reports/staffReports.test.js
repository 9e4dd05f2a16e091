import {FELLOWSHIP, TODAY} from '../../../testing/fixtures';
import {buildFellowLog, PROGRESS_CONTEXT} from '../../../testing/oversightFixtures';
import {ALL_DATES} from '../dateRanges';
import {buildCohortReport} from './cohortReport';
import {formatPeriod, getSemiannualRange} from './reportPeriod';
import {buildReviewReport} from './reviewReport';

const MARKUP = '<script>alert(1)</script>';
const maya = buildFellowLog('Maya Raman', {procedures: {PPV: [25], 'Scleral buckle': [20]}});
const answer = {
  surgeryDate: '2026-12-10',
  procedureName: 'PPV',
  attendingName: 'Luis Muñoz',
  zwischLevel: 'passive_help',
  comment: 'Controlled peel.',
};
const earlierAnswer = {...answer, surgeryDate: '2026-07-10', zwischLevel: 'show_and_tell', comment: 'Watch first.'};

const removeTags = (html) => html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');

function buildCohortHtml({log = maya, logs = [log], range = ALL_DATES} = {}) {
  return buildCohortReport({...PROGRESS_CONTEXT, programName: 'Lakeside', logs}, range);
}

function buildReviewHtml({log = maya, answers = [answer, earlierAnswer], range = ALL_DATES} = {}) {
  return buildReviewReport({...PROGRESS_CONTEXT, log, answers}, range);
}

describe.each([
  ['the cohort report', buildCohortHtml],
  ['the review report', buildReviewHtml],
])('%s', (_name, buildHtml) => {
  test('escapes the text that users typed', () => {
    const log = buildFellowLog(MARKUP, {attendingCounts: [{key: 'typed', name: MARKUP, primary: 1, assisting: 0}]});
    const answers = [{...answer, comment: MARKUP, procedureName: MARKUP, attendingName: MARKUP}];
    expect(buildHtml({log, answers})).not.toContain('<script');
  });

  test.each([false, true])('has the starter notice unless requirementsConfirmed (%s)', (requirementsConfirmed) => {
    const log = buildFellowLog('Maya', {fellow: {fellowship: {...FELLOWSHIP, requirementsConfirmed}}});
    expect(buildHtml({log}).includes('Starter targets')).toBe(!requirementsConfirmed);
  });
});

test.each([
  ['2026-12-31', '(−1) 25'],
  [null, '(−3) 25'],
  ['2027-12-31', '(−3) 25'],
])('with a range that ends on %s, pace in the cohort report is %s', (to, expected) => {
  expect(removeTags(buildCohortHtml({range: {from: null, to}}))).toContain(`Vitrectomy AUPO, primary 100 ${expected}`);
});

test('the seventh fellow’s progress is in a second table', () => {
  const logs = Array.from('ABCDEFG', (name) => buildFellowLog(name));
  expect(removeTags(buildCohortHtml({logs}))).toContain('continued Requirement Minimum G Vitrectomy');
});

test('a cohort report without fellows says so', () => {
  expect(buildCohortHtml({logs: []})).toContain('No fellow was in training during this period.');
});

test('the review lists each gap with the primary count and the expected count', () => {
  expect(removeTags(buildReviewHtml())).toContain('Behind by Vitrectomy 25 28 3 Pace uses the primary count');
});

test('the review projects the completion of an unmet requirement', () => {
  expect(removeTags(buildReviewHtml())).toContain('25 / 100 Projected Aug 30, 2028, after fellowship ends');
});

test('the autonomy trend includes the months before the range', () => {
  const html = buildReviewHtml({range: {from: '2026-12-01', to: null}});
  expect(html).toContain('from 2 answers: Show and tell in July 2026, and Passive help in December 2026.');
});

test('the comments are those of the range', () => {
  const html = buildReviewHtml({range: {from: '2026-12-10', to: null}});
  expect(html.match(/Controlled peel|Watch first/g)).toEqual(['Controlled peel']);
});

test('a comment whose author was deleted is kept', () => {
  const html = buildReviewHtml({answers: [{...answer, attendingName: null}]});
  expect(removeTags(html)).toContain('Controlled peel. Former attending · Passive help');
});

test('a review without answers from the server has no feedback section', () => {
  expect(buildReviewHtml({answers: null})).not.toMatch(/Autonomy|Comments|feedback/);
});

test('an open end is printed as today’s date', () => {
  expect(formatPeriod({from: '2026-07-01', to: null}, TODAY)).toBe('Jul 1, 2026 – Jan 14, 2027');
});

test('the semiannual range of a graduate is the final six months of the fellowship', () => {
  expect(getSemiannualRange({lastDate: '2026-06-30'}, TODAY)).toEqual({from: '2026-01-01', to: '2026-06-30'});
});
