import {FELLOWSHIP} from '../../../testing/fixtures';
import {buildFellowLog} from '../../../testing/oversightFixtures';
import {VITRECTOMY} from '../../../testing/progress';
import {ANSWER, buildReviewHtml, removeTags} from '../../../testing/reportFixtures';

test('the review lists each gap with the assisting, primary and expected counts', () => {
  expect(removeTags(buildReviewHtml())).toContain('Behind by Vitrectomy 0 25 28 3 Pace uses the primary count');
});

test('the review projects the completion of an unmet requirement', () => {
  expect(removeTags(buildReviewHtml())).toContain('25 / 100 Projected Oct 11, 2027');
});

test('the autonomy plots include the answers before the range', () => {
  const html = buildReviewHtml({range: {from: '2026-12-01', to: null}});
  expect(html).toContain('2 answers · Latest: Passive help');
});

test('the comments are those of the range', () => {
  const html = buildReviewHtml({range: {from: '2026-12-10', to: null}});
  expect(html.match(/Controlled peel|Watch first/g)).toEqual(['Controlled peel']);
});

test.each([
  [80, 1],
  [280, 3],
])('17 comments of %i characters take %i sections', (commentLength, sectionCount) => {
  const answers = Array(17).fill({...ANSWER, comment: 'a'.repeat(commentLength)});
  expect(buildReviewHtml({answers}).match(/Comments this period/g)).toHaveLength(sectionCount);
});

test('a comment whose author was deleted is kept', () => {
  const html = buildReviewHtml({answers: [{...ANSWER, attendingName: null}]});
  expect(removeTags(html)).toContain('Controlled peel. Former attending · Passive help');
});

test('a review without answers from the server has no feedback section', () => {
  expect(buildReviewHtml({answers: null})).not.toMatch(/Autonomy|Comments|feedback/);
});

test('the committee’s conclusion, the signature lines and the disclaimer share a page', () => {
  const lastUnbrokenBlock = buildReviewHtml().split('class="unbroken">').at(-1);
  expect(removeTags(lastUnbrokenBlock)).toMatch(
    /^ Committee’s conclusion .* Fellow’s signature .* not a medical device/,
  );
});

test('a requirement that is both met and behind pace is explained in both sections', () => {
  const log = buildFellowLog('Maya', {procedures: {PPV: [6, 100]}});
  const text = removeTags(buildReviewHtml({log, requirements: [{...VITRECTOMY, role: 'any'}]}));
  expect(text).toMatch(/Minor gaps: Vitrectomy, 22 behind as primary.* 106 \/ 100 Met, counting 100 assisting/);
});

test('the pace of a fellow who left early is as of the exit date', () => {
  const log = buildFellowLog('Maya', {fellow: {fellowship: {...FELLOWSHIP, lastDate: '2026-09-30'}}});
  expect(buildReviewHtml({log})).toContain('as of Sep 30, 2026.');
});

test('a fellow who has not started is not on pace', () => {
  expect(removeTags(buildReviewHtml({today: '2026-06-30'}))).toContain('Gaps The fellowship had not started');
});
