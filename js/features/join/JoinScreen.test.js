import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../dev/standIns/fakeServer';
import {buildAccountChangeHandler, listRequestBodies} from '../../../testing/accountRoutes';
import {PROGRAM_REQUEST} from '../../../testing/adminFixtures';
import {advanceTime} from '../../../testing/appState';
import {buildAccount, buildCase} from '../../../testing/fixtures';
import {chooseOption, fillField, pressButton, renderApp, runAndFlush} from '../../../testing/renderApp';

const NEW_ACCOUNT = {...buildAccount(), membership: null, program: null, fellowship: null, permissions: []};
const PROGRAM = {id: 'lakeside', name: 'Lakeside Retina Fellowship'};

const buildNonMember = (status, permissions = []) => buildAccount('fellow', {membership: {status}, permissions});
const searchPrograms = ({query}) => ({items: PROGRAM.name.includes(query.search) ? [PROGRAM] : []});

async function submitCode(handler) {
  await renderApp({account: NEW_ACCOUNT, routes: {'POST /join': handler}});
  await fillField('Invitation code', 'ABCD2345');
  await pressButton('Join program');
}

async function requestToJoinAsAttending() {
  const routes = {'GET /programs': searchPrograms, 'POST /join': buildAccountChangeHandler(buildNonMember('pending'))};
  const {server} = await renderApp({account: NEW_ACCOUNT, routes});
  await pressButton('Find your program');
  await pressButton('Lakeside Retina Fellowship');
  await chooseOption('Attending');
  await pressButton('Send request');
  return server;
}

async function answerPendingRequest(account) {
  const {serverUser} = await renderApp({account: buildNonMember('pending'), path: 'join'});
  serverUser.account = account;
  await runAndFlush(() => jest.advanceTimersByTimeAsync(5000));
  await runAndFlush();
}

test('an invitation code opens the member’s tabs', async () => {
  await submitCode(buildAccountChangeHandler(buildAccount()));
  expect(await screen.findByRole('tab', {name: 'Dashboard'})).toBeOnTheScreen();
});

test('an expired code shows the reason', async () => {
  await submitCode(() => buildErrorResponse(422, {field: 'code', message: 'This code has expired.'}));
  expect(screen.getByRole('alert')).toHaveTextContent('This code has expired.');
});

test('a join request names the chosen program and role', async () => {
  const server = await requestToJoinAsAttending();
  expect(listRequestBodies(server, 'POST /join')).toEqual([{programId: 'lakeside', role: 'attending'}]);
});

test('a join request leads to the waiting screen', async () => {
  await requestToJoinAsAttending();
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
});

test('typing a word sends one search', async () => {
  const {server} = await renderApp({account: NEW_ACCOUNT, routes: {'GET /programs': searchPrograms}});
  await pressButton('Find your program');
  await fillField('Search programs', 'La');
  await fillField('Search programs', 'Lake');
  await advanceTime(1000);
  expect(server.listRequests('GET /programs').map(({query}) => query.search)).toEqual(['', 'Lake']);
});

test('a search is truncated to the 80 characters that the server accepts', async () => {
  const {server} = await renderApp({account: NEW_ACCOUNT, routes: {'GET /programs': searchPrograms}});
  await pressButton('Find your program');
  await fillField('Search programs', 'a'.repeat(81));
  await advanceTime(1000);
  expect(server.listRequests('GET /programs').at(-1).query.search).toHaveLength(80);
});

test('a search without matches shows the empty state', async () => {
  await renderApp({account: NEW_ACCOUNT, routes: {'GET /programs': searchPrograms}});
  await pressButton('Find your program');
  await fillField('Search programs', 'Summit');
  expect(await screen.findByText('No programs found')).toBeOnTheScreen();
});

test('approval opens the member’s tabs without a new sign-in', async () => {
  await answerPendingRequest(buildAccount());
  expect(await screen.findByRole('tab', {name: 'Dashboard'})).toBeOnTheScreen();
});

test('a declined request replaces the waiting screen', async () => {
  await answerPendingRequest(buildNonMember('declined'));
  expect(await screen.findByText('Your request wasn’t approved')).toBeOnTheScreen();
});

test('canceling a request offers the program search again', async () => {
  await renderApp({
    account: buildNonMember('pending'),
    routes: {'DELETE /join': buildAccountChangeHandler(NEW_ACCOUNT)},
  });
  await pressButton('Cancel request');
  await pressButton('Yes, cancel it');
  expect(screen.getByRole('button', {name: 'Find your program'})).toBeOnTheScreen();
});

test('a removed fellow can open their own log', async () => {
  await renderApp({account: buildNonMember('removed', ['sync_own_log']), records: {cases: [buildCase()]}});
  await pressButton(/Your case log/);
  expect(await screen.findByText(/Mac-off RRD/)).toBeOnTheScreen();
});

test('a removed member who was never a fellow is offered no log', async () => {
  await renderApp({account: buildNonMember('removed')});
  expect(screen.getByText('Your membership has ended')).toBeOnTheScreen();
  expect(screen.queryByText('Your case log')).toBeNull();
});

test('a search without results leads to a request for that program', async () => {
  const {server} = await renderApp({account: NEW_ACCOUNT, routes: {'GET /programs': searchPrograms}});
  await pressButton('Find your program');
  await fillField('Search programs', 'Summit');
  await runAndFlush(() => jest.advanceTimersByTimeAsync(1000));
  await runAndFlush();
  await pressButton('Ask for your program');
  await fillField('Director’s full name', 'Ruth Stein');
  await fillField('Director’s email', 'ruth@example.org');
  await pressButton('Send to the Plana team');
  expect(listRequestBodies(server, 'POST /program-requests')).toMatchObject([
    {name: 'Summit', directorEmail: 'ruth@example.org'},
  ]);
});

test('an open request for a program is shown', async () => {
  await renderApp({account: NEW_ACCOUNT, routes: {'GET /program-requests': () => ({items: [PROGRAM_REQUEST]})}});
  expect(screen.getByText(/^You asked for Summit\./)).toBeOnTheScreen();
});
