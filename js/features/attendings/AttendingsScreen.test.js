import {screen} from '@testing-library/react-native';
import {DIRECTORY} from '../../../testing/attendingFixtures';
import {buildListedRequest, buildPage} from '../../../testing/feedbackFixtures';
import {buildAccount, CATALOG, TODAY} from '../../../testing/fixtures';
import {chooseOption, fillField, openTab, pressButton, renderApp} from '../../../testing/renderApp';

const UNROUTED_REQUEST = buildListedRequest('request-1', {
  typedName: 'Dr Okafer',
  variant: 'okafer',
  reason: 'no_match',
});

/** `listBodies` of the result lists the bodies that were sent to `writeRoute`. */
async function renderAttendings({role = 'director', today = TODAY, writeRoute} = {}) {
  const {server} = await renderApp({
    path: 'attendings',
    account: buildAccount(role),
    routes: {
      'GET /oversight/date': () => ({today}),
      'GET /attendings': () => DIRECTORY,
      'GET /feedback/unrouted': () => buildPage([UNROUTED_REQUEST]),
      ...(writeRoute && {[writeRoute]: () => undefined}),
    },
  });
  return {server, listBodies: () => server.listRequests(writeRoute).map(({body}) => body)};
}

const openOkafor = () => pressButton(/40 cases/);

test('a link shows what will move to the suggested member before it is confirmed', async () => {
  await renderAttendings();
  await pressButton('Link Dr Okafer');
  expect(screen.getByText('12 cases and 1 open request will move to Ada Okafor.')).toBeOnTheScreen();
});

test('a name can be linked to a member who is not suggested', async () => {
  const {listBodies} = await renderAttendings({writeRoute: 'POST /attendings/munoz/variations'});
  await pressButton('Link Dr Okafer');
  await chooseOption('Luis Muñoz');
  await pressButton('Link name');
  expect(listBodies()).toEqual([{name: 'Dr Okafer'}]);
});

test('a name without a suggestion cannot be linked until a member is chosen', async () => {
  await renderAttendings();
  await pressButton('Link JL');
  expect(screen.getByRole('button', {name: 'Link name'})).toBeDisabled();
});

test('an unlink shows what will move before it is confirmed', async () => {
  await renderAttendings();
  await openOkafor();
  await pressButton('Unlink Dr. Ada Okafor');
  expect(screen.getByText(/^40 cases and 2 open requests will no longer be linked to Ada Okafor/)).toBeOnTheScreen();
});

test('a confirmed unlink deletes the variation', async () => {
  const {listBodies} = await renderAttendings({writeRoute: 'DELETE /name-variations/variation-1'});
  await openOkafor();
  await pressButton('Unlink Dr. Ada Okafor');
  await pressButton('Unlink name');
  expect(listBodies()).toHaveLength(1);
});

test('an attending without an account can be removed', async () => {
  await renderAttendings({writeRoute: 'DELETE /attendings/lee'});
  await pressButton(/7 cases/);
  await pressButton('Remove');
  await pressButton('Remove attending');
  expect(screen.getByText('Attending removed')).toBeOnTheScreen();
});

test('an added attending is at once an option of Feedback review', async () => {
  const {server} = await renderAttendings();
  server.setRoute('POST /attendings', ({body}) => {
    server.catalog = {...CATALOG, attendings: [{...CATALOG.attendings[0], id: 'ito', name: body.fullName}]};
  });
  await pressButton('Add an attending');
  await fillField('Full name', 'Sam Ito');
  await pressButton('Add attending');
  await openTab('More');
  await pressButton('Feedback review');
  await pressButton('Attending filter: All');
  expect(screen.getByRole('radio', {name: 'Sam Ito'})).toBeOnTheScreen();
});

test('closing a sheet asks before it discards a typed name', async () => {
  await renderAttendings();
  await pressButton('Add an attending');
  await fillField('Full name', 'Sam Ito');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Sam Ito');
});

test('a request’s date is relative to the program’s date, not the device’s', async () => {
  await renderAttendings({today: '2027-01-13'});
  expect(screen.getByText(/^PPV \+ ERM peel · Today/)).toBeOnTheScreen();
});

test('a typed variation previews the cases of its normalized name', async () => {
  await renderAttendings();
  await openOkafor();
  await pressButton('Add a variation');
  await fillField('Spelling', 'OKAFER, MD');
  expect(screen.getByText('12 cases and 1 open request will move to Ada Okafor.')).toBeOnTheScreen();
});

test('a new attending cannot take a linked name', async () => {
  await renderAttendings();
  await pressButton('Add an attending');
  await fillField('Full name', 'ada okafor');
  await pressButton('Add attending');
  expect(screen.getByRole('alert')).toHaveTextContent('This name is already linked to Ada Okafor.');
});

test('a request is routed to the chosen member', async () => {
  const {listBodies} = await renderAttendings({writeRoute: 'POST /feedback/requests/request-1/route'});
  await pressButton('Route Maya Raman');
  await chooseOption('Luis Muñoz');
  await pressButton('Send request');
  expect(listBodies()).toEqual([{memberId: 'munoz'}]);
});

test('an attending without an account is not offered as a recipient', async () => {
  await renderAttendings();
  await pressButton('Route Maya Raman');
  expect(screen.queryByRole('radio', {name: 'Pat Lee'})).toBeNull();
});

test('a confirmation previews the cases of its claim', async () => {
  await renderAttendings();
  await pressButton('Review Patricia Lee');
  expect(screen.getByText('7 cases will move to this attending.')).toBeOnTheScreen();
});

test('the director can confirm an admission without its claim', async () => {
  const {listBodies} = await renderAttendings({writeRoute: 'POST /attendings/patricia/confirmation'});
  await pressButton('Review Patricia Lee');
  await chooseOption('No, a new attending');
  await pressButton('Confirm');
  expect(listBodies()).toEqual([{fullName: 'Patricia Lee', claimedMemberId: null, email: 'pat@example.org'}]);
});

test('a coordinator sees the names without the director’s actions', async () => {
  await renderAttendings({role: 'coordinator'});
  expect(screen.getByText('Dr Okafer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^(Link|Route|Review|Confirm) /})).toBeNull();
});

test('a coordinator cannot change a member’s variations', async () => {
  await renderAttendings({role: 'coordinator'});
  await openOkafor();
  expect(screen.queryByRole('button', {name: /Unlink|Add a variation/})).toBeNull();
});

test('one press confirms the waiting faculty as they are listed', async () => {
  const {listBodies} = await renderAttendings({writeRoute: 'POST /faculty-confirmations'});
  await pressButton('Confirm 1 attending');
  expect(listBodies()).toEqual([{items: DIRECTORY.admissions}]);
});

test('a waiting row shows whose cases its confirmation grants', async () => {
  await renderAttendings();
  expect(screen.getByText(/Joined · Replaces Pat Lee · 7 cases/)).toBeOnTheScreen();
});

test.each([
  ['director', 'Name corrected'],
  ['coordinator', 'Sent to the director to confirm'],
])('a %s’s correction of a name reports "%s"', async (role, expected) => {
  const {server} = await renderAttendings({role});
  server.setRoute('PUT /attendings/okafor/name', () => ({fullName: 'Ada Okafor'}));
  await openOkafor();
  await pressButton('Correct name');
  await fillField('Full name', 'Ada N. Okafor');
  await pressButton('Save name');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
