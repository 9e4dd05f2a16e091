import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../../dev/standIns/fakeServer';
import {leaveAndReturn} from '../../../../testing/appState';
import {buildListedRequest, buildPage} from '../../../../testing/feedbackFixtures';
import {buildAccount} from '../../../../testing/fixtures';
import {chooseOption, fillField, launchApp, pressButton, renderApp, runAndFlush} from '../../../../testing/renderApp';

const ANSWER_ROUTE = 'POST /feedback/requests/first/answer';
const REQUESTS = [buildListedRequest('first'), buildListedRequest('second', {fellowName: 'Hana Cho'})];

function renderInbox({path = 'inbox/first', routes} = {}) {
  const closedIds = new Set();
  const closingRoutes = REQUESTS.flatMap(({id}) =>
    ['answer', 'decline'].map((action) => [
      `POST /feedback/requests/${id}/${action}`,
      () => {
        closedIds.add(id);
      },
    ]),
  );
  const listInbox = () => buildPage(REQUESTS.filter(({id}) => !closedIds.has(id)));
  return renderApp({
    path,
    account: buildAccount('attending'),
    routes: {'GET /feedback/inbox': listInbox, ...Object.fromEntries(closingRoutes), ...routes},
  });
}

async function sendAnswer(comment = '') {
  await chooseOption('Passive help');
  await fillField('Comment', comment);
  await pressButton('Send');
}

test('a level and a starter make an answer', async () => {
  const {server} = await renderInbox({path: 'inbox'});
  await pressButton(/Maya Raman/);
  await chooseOption('Passive help');
  await pressButton('Ready for more');
  await pressButton('Send');
  expect(server.listRequests(ANSWER_ROUTE)).toMatchObject([
    {body: {zwischLevel: 'passive_help', comment: 'Ready for more.'}},
  ]);
});

test('Send is disabled until a level is chosen', async () => {
  await renderInbox();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('Send opens the next request with an empty form', async () => {
  await renderInbox();
  await sendAnswer('Controlled peel.');
  expect(screen.getByRole('heading', {name: 'Hana Cho'})).toBeOnTheScreen();
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
});

test('the last answer ends with “all caught up”', async () => {
  await renderInbox();
  await sendAnswer();
  await sendAnswer();
  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('“all caught up” stays during a background refetch', async () => {
  const {server} = await renderInbox();
  await sendAnswer();
  await sendAnswer();
  await screen.findByText('You’re all caught up');
  server.setRoute('GET /feedback/inbox', () => new Promise(() => {}));
  await leaveAndReturn(1000);
  expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
});

test('a failed Send keeps the level and the comment', async () => {
  await renderInbox({routes: {[ANSWER_ROUTE]: () => Promise.reject(new Error('Connection lost'))}});
  await sendAnswer('Controlled peel.');
  expect(screen.getByRole('alert')).toHaveTextContent('Not sent. Can’t reach the server. Check your connection.');
  expect(screen.getByRole('radio', {name: 'Passive help'})).toBeChecked();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Controlled peel.');
});

test('a comment with a date is not sent', async () => {
  const {server} = await renderInbox();
  await sendAnswer('Born 03/04/1960');
  expect(screen.getByRole('alert')).toHaveTextContent('De-identified data only. Remove “03/04/1960”.');
  expect(server.listRequests(ANSWER_ROUTE)).toEqual([]);
});

test('a request that was answered elsewhere offers the next one', async () => {
  await renderInbox({routes: {[ANSWER_ROUTE]: () => buildErrorResponse(409)}});
  await sendAnswer();
  await pressButton('Next');
  expect(screen.getByRole('heading', {name: 'Hana Cho'})).toBeOnTheScreen();
});

test('a typed comment survives a refresh that drops the request', async () => {
  const {server, services} = await renderInbox();
  await fillField('Comment', 'Controlled peel.');
  server.setRoute('GET /feedback/inbox', () => buildPage([]));
  await runAndFlush(() => services.connectivity.setOnline(false));
  await runAndFlush(() => services.connectivity.setOnline(true));
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Controlled peel.');
});

test('Back asks before it discards a comment', async () => {
  await renderInbox();
  await fillField('Comment', 'Controlled peel.');
  await pressButton('Back');
  expect(screen.getByText('Your comment hasn’t been sent.')).toBeOnTheScreen();
});

test('“Not my case” returns the request after a confirmation', async () => {
  const {server} = await renderInbox();
  await pressButton('Not my case');
  await pressButton('Return request');
  expect(server.listRequests('POST /feedback/requests/first/decline')).toHaveLength(1);
});

test('a link to a request in a later page loads that page', async () => {
  const listInbox = ({query}) =>
    query.cursor ? buildPage([REQUESTS[1]]) : {items: [REQUESTS[0]], nextCursor: 'page-2', totalCount: 2};
  await renderInbox({path: 'inbox/second', routes: {'GET /feedback/inbox': listInbox}});
  expect(await screen.findByRole('heading', {name: 'Hana Cho'})).toBeOnTheScreen();
});

test('a link to a request that left the inbox says that it is closed', async () => {
  await renderInbox({path: 'inbox/unknown'});
  expect(screen.getByText('This request is closed')).toBeOnTheScreen();
});

test('edited starters survive a restart', async () => {
  const {services} = await renderInbox();
  await pressButton('Edit starters');
  await fillField('One starter on each line', 'Nice peel');
  await pressButton('Save starters');
  screen.unmount();
  await launchApp(services, 'inbox/first');
  await pressButton('Nice peel');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Nice peel.');
});

test('a failed refresh does not report that no request is waiting', async () => {
  const {server} = await renderInbox();
  await sendAnswer();
  server.setRoute('GET /feedback/inbox', () => buildErrorResponse(503));
  await sendAnswer();
  expect(await screen.findByRole('heading', {name: 'Couldn’t load this'})).toBeOnTheScreen();
});
