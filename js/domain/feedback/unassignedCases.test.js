import {buildCase, CATALOG} from '../../../testing/fixtures';
import {indexById} from '../collections';
import {summarizeCases} from '../progress/logSummary';

test('a returned case counts as unassigned, not as a second row of its typed attending', () => {
  const cases = [buildCase(), buildCase({attendingMemberId: null, hasAttendingOverride: true})];
  const {attendingCounts} = summarizeCases(cases, () => CATALOG.procedures[0], indexById(CATALOG.attendings));
  expect(attendingCounts.map(({name}) => name)).toEqual(['Ada Okafor', 'Unassigned']);
});
