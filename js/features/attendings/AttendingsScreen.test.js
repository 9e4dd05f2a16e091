import {screen} from '@testing-library/react-native';
import {buildListedRequest, buildPage} from '../../../testing/feedbackFixtures';
import {buildAccount} from '../../../testing/fixtures';
import {chooseOption, fillField, pressButton, renderApp} from '../../../testing/renderApp';

const VARIATION = {id: 'variation-1', variant: 'ada okafor', name: 'Dr. Ada Okafor', caseCount: 40, requestCount: 2};
const DIRECTORY = {
  unlinkedNames: [
    {variant: 'okafer', name: 'Dr Okafer', caseCount: 12, requestCount: 1, suggestedMemberIds: ['okafor']},
  ],
  faculty: [
    {id: 'okafor', name: 'Ada Okafor', status: 'active', caseCount: 40, variations: [VARIATION]},
    {id: 'munoz', name: 'Luis Muñoz', status: 'active', caseCount: 0, variations: []},
    {id: 'lee', name: 'Pat Lee', status: 'no_account', caseCount: 7, variations: []},
  ],
  admissions: [{memberId: 'patricia', fullName: 'Patricia Lee', email: 'pat@example.org', claimedMemberId: 'lee'}],
};
const UNROUTED_REQUEST = buildListedRequest('request-1', {
  typedName: 'Dr Okafer',
  variant: 'okafer',
  reason: 'no_match',
});

/** Returns a function that lists the bodies that were sent to `writeRoute`. */
async function renderAttendings({role = 'director', writeRoute} = {}) {
  const {server} = await renderApp({
    path: 'attendings',
    account: buildAccount(role),
    routes: {
      'GET /attendings': () => DIRECTORY,
      'GET /feedback/unrouted': () => buildPage([UNROUTED_REQUEST]),
      ...(writeRoute && {[writeRoute]: () => undefined}),
    },
  });
  return () => server.listRequests(writeRoute).map(({body}) => body);
}

const openOkafor = () => pressButton(/40 cases/);

test('a link shows what will move to the suggested member before it is confirmed', async () => {
  await renderAttendings();
  await pressButton('Link Dr Okafer');
  expect(screen.getByText('12 cases and 1 open request will move to Ada Okafor.')).toBeOnTheScreen();
});

test('a name can be linked to a member who is not suggested', async () => {
  const listBodies = await renderAttendings({writeRoute: 'POST /attendings/munoz/variations'});
  await pressButton('Link Dr Okafer');
  await chooseOption('Luis Muñoz');
  await pressButton('Link name');
  expect(listBodies()).toEqual([{name: 'Dr Okafer'}]);
});

test('an unlink shows what will move before it is confirmed', async () => {
  const listBodies = await renderAttendings({writeRoute: 'DELETE /name-variations/variation-1'});
  await openOkafor();
  await pressButton('Unlink Dr. Ada Okafor');
  expect(screen.getByText(/^40 cases and 2 open requests will no longer be linked to Ada Okafor/)).toBeOnTheScreen();
  await pressButton('Unlink name');
  expect(listBodies()).toHaveLength(1);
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
  const listBodies = await renderAttendings({writeRoute: 'POST /feedback/requests/request-1/route'});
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
  expect(screen.getByText('7 past cases will move to this attending.')).toBeOnTheScreen();
});

test('the director can confirm an admission without its claim', async () => {
  const listBodies = await renderAttendings({writeRoute: 'POST /attendings/patricia/confirmation'});
  await pressButton('Review Patricia Lee');
  await chooseOption('No, a new attending');
  await pressButton('Confirm');
  expect(listBodies()).toEqual([{fullName: 'Patricia Lee', claimedMemberId: null}]);
});

test('a coordinator sees the names without the director’s actions', async () => {
  await renderAttendings({role: 'coordinator'});
  expect(screen.getByText('Dr Okafer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^(Link|Route|Review) /})).toBeNull();
});

test('a coordinator cannot change a member’s variations', async () => {
  await renderAttendings({role: 'coordinator'});
  await openOkafor();
  expect(screen.queryByRole('button', {name: /Unlink|Add a variation/})).toBeNull();
});
