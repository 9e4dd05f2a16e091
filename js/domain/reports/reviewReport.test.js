import {ANSWER, buildReviewHtml, removeTags} from '../../../testing/reportFixtures';

test('the review lists each gap with the primary count and the expected count', () => {
  expect(removeTags(buildReviewHtml())).toContain('Behind by Vitrectomy 25 28 3 Pace uses the primary count');
});

test('the review projects the completion of an unmet requirement', () => {
  expect(removeTags(buildReviewHtml())).toContain('25 / 100 Projected Aug 30, 2028, after fellowship ends');
});

test('the autonomy plots include the answers before the range', () => {
  const html = buildReviewHtml({range: {from: '2026-12-01', to: null}});
  expect(html).toContain('2 answers · Latest: Passive help');
});

test('the comments are those of the range', () => {
  const html = buildReviewHtml({range: {from: '2026-12-10', to: null}});
  expect(html.match(/Controlled peel|Watch first/g)).toEqual(['Controlled peel']);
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
