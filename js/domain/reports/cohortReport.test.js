import {buildFellowLog} from '../../../testing/oversightFixtures';
import {buildCohortHtml, removeTags} from '../../../testing/reportFixtures';

test.each([
  ['2026-12-31', '(−1) 25'],
  [null, '(−3) 25'],
  ['2027-12-31', '(−3) 25'],
])('with a range that ends on %s, pace in the cohort report is %s', (to, expected) => {
  expect(removeTags(buildCohortHtml({range: {from: null, to}}))).toContain(`Vitrectomy AUPO, primary 100 ${expected}`);
});

test('the seventh fellow’s progress is in a second table', () => {
  const logs = Array.from('ABCDEFG', (name) => buildFellowLog(name));
  expect(removeTags(buildCohortHtml({logs}))).toContain('2 of 2 Requirement Minimum G Vitrectomy');
});

test('a cohort report states that it has no fellows', () => {
  expect(buildCohortHtml({logs: []})).toContain('No fellow was in training during this period.');
});

test('a progress table holds only as many long names as fit without breaking a word', () => {
  const logs = Array.from('ABCDE', (name) => buildFellowLog(`${name} Venkataraghavan`));
  expect(removeTags(buildCohortHtml({logs}))).toContain('2 of 2 Requirement Minimum E Venkataraghavan Vitrectomy');
});

test('the first page holds only the 22 fellows who fit below the title', () => {
  const logs = Array.from('ABCDEFGHIJKLMNOPQRSTUVW', (name) => buildFellowLog(name));
  expect(removeTags(buildCohortHtml({logs}))).toContain('continued Fellow Primary Assisting Total Primary share W ');
});
