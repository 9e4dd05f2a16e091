import {FELLOWSHIP} from '../../../testing/fixtures';
import {buildFellowLog} from '../../../testing/oversightFixtures';
import {ANSWER, buildCohortHtml, buildReviewHtml} from '../../../testing/reportFixtures';

const MARKUP = '<script>alert(1)</script>';

describe.each([
  ['the cohort report', buildCohortHtml],
  ['the review report', buildReviewHtml],
])('%s', (_name, buildHtml) => {
  test('escapes the text that users typed', () => {
    const log = buildFellowLog(MARKUP, {attendingCounts: [{key: 'typed', name: MARKUP, primary: 1, assisting: 0}]});
    const answers = [
      {...ANSWER, comment: MARKUP, procedure: {...ANSWER.procedure, name: MARKUP}, attendingName: MARKUP},
    ];
    expect(buildHtml({log, answers})).not.toContain('<script');
  });

  test.each([false, true])('has the starter notice unless requirementsConfirmed (%s)', (requirementsConfirmed) => {
    const log = buildFellowLog('Maya', {fellow: {fellowship: {...FELLOWSHIP, requirementsConfirmed}}});
    expect(buildHtml({log}).includes('Starter targets')).toBe(!requirementsConfirmed);
  });
});
