import {DIRECTORY} from '../../../testing/attendingFixtures';
import {describeAdmission, describeUnlink} from './changePreviews';

test.each([
  ['Sam Ito', null, 'No past case will move. New cases with this name will go to this attending.'],
  ['Okafer', 'lee', '19 cases will move to this attending.'],
  ['Pat Lee', null, '7 cases will move to this attending.'],
  ['Pat Lee', 'lee', '7 cases will move to this attending.'],
])('the admission of %s with the claim %s reads "%s"', (fullName, claimedMemberId, expected) => {
  expect(describeAdmission({fullName, claimedMemberId}, DIRECTORY)).toBe(expected);
});

test('unlinking a name that no case has affects only new cases', () => {
  expect(describeUnlink({caseCount: 0, requestCount: 0}, {name: 'Ada Okafor'})).toBe(
    'New cases with this name will no longer go to Ada Okafor.',
  );
});
