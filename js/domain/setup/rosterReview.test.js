import {parsePeople} from './pastedPeople';
import {reviewRoster} from './rosterReview';

const CONTEXT = {
  members: [
    {email: 'grace@example.org', status: 'active'},
    {email: 'luis@example.org', status: 'removed'},
  ],
  invitations: [{email: 'ruth@example.org'}],
  identifiedAttendings: [{id: 'luis', email: 'luis@example.org', variants: ['luis munoz']}],
  canInviteDirectors: false,
  defaultRole: 'attending',
  editsByEmail: {},
  refusalsByEmail: {},
};

const reviewLastRow = (text, context) => reviewRoster(parsePeople(text, '2027-01-14'), {...CONTEXT, ...context}).at(-1);

test.each([
  ['Sam Lee', 'No email address.'],
  ['Sam Lee\tsam@example', 'This email address isn’t valid.'],
  ['Sam Lee\tsam@example.org\tassistant@example.org', 'More than one email address.'],
  ['sam@example.org', 'Select the address to add their full name.'],
  ['Sam Lee\tsam@example.org\tDirector', 'Only a director can invite a director.'],
  ['sam@example.org\tFellow\t2028-07-01\t2026-06-30', 'Check the fellowship dates.'],
  [
    'Luis Munoz\tother@example.org',
    'luis@example.org has this name too. Select the name to say if it’s the same person.',
  ],
  [
    'Sam Lee\tsam@example.org\nLee, Sam\tlee@example.org',
    'sam@example.org has this name too. Add a middle name or initial.',
  ],
])('"%s" is invalid: %s', (text, message) => {
  expect(reviewLastRow(text)).toMatchObject({status: 'invalid', message});
});

test.each([
  ['grace@example.org', 'Already in your program'],
  ['Ruth@example.org', 'Already invited'],
  ['Sam Lee <sam@example.org>, sam@example.org', 'Listed twice'],
])('"%s" is skipped: %s', (text, message) => {
  expect(reviewLastRow(text)).toMatchObject({status: 'skipped', message});
});

test('a former attending at their own address is ready', () => {
  expect(reviewLastRow('Luis Muñoz <luis@example.org>').status).toBe('ready');
});

test('a namesake who is claimed as the same person is ready', () => {
  const editsByEmail = {'other@example.org': {claimedMemberId: 'luis'}};
  expect(reviewLastRow('Luis Muñoz <other@example.org>', {editsByEmail}).status).toBe('ready');
});

test('a person without a role stays unassigned', () => {
  expect(reviewLastRow('Sam Lee <sam@example.org>', {defaultRole: null}).status).toBe('unassigned');
});

test('the 101st invitation exceeds the limit', () => {
  const text = Array.from({length: 101}, (_, index) => `fellow${index}@example.org`).join('\n');
  expect(reviewLastRow(text, {defaultRole: 'fellow'}).message).toBe('You can send 100 invitations an hour.');
});
