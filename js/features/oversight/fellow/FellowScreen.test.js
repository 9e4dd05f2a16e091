import {fireEvent, screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../../dev/standIns/fakeServer';
import {leaveAndReturn} from '../../../../testing/appState';
import {buildAccount} from '../../../../testing/fixtures';
import {buildFellowLog, buildProgramCase, buildStaffRoutes} from '../../../../testing/oversightFixtures';
import {chooseOption, fillField, pressButton, renderApp, runAndFlush} from '../../../../testing/renderApp';

const SEARCH_ROUTE = 'POST /oversight/fellows/maya/cases/search';
const EXPORT_ROUTE = 'POST /oversight/fellows/maya/cases/export';
const REVIEW_ROUTE = 'GET /oversight/fellows/maya/review-report';

async function renderFellow(routes, log = buildFellowLog('Maya Raman')) {
  const account = buildAccount('director');
  const app = await renderApp({path: 'fellows/maya', account, routes: {...buildStaffRoutes([log]), ...routes}});
  await runAndFlush();
  return app;
}

test('a case is read-only', async () => {
  await renderFellow();
  await pressButton(/PPV for RD/);
  expect(screen.getByText('Location A')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Edit|Delete/})).toBeNull();
});

test('typing a word sends one search, in the body and not in the URL', async () => {
  const {server} = await renderFellow();
  await fillField('Search cases', 'K-');
  await fillField('Search cases', 'K-41');
  await screen.findByText('1 result');
  expect(server.listRequests(SEARCH_ROUTE).map(({query, body}) => [query, body.query])).toEqual([
    [{}, ''],
    [{}, 'k-41'],
  ]);
});

test('the end of the list loads the next page', async () => {
  const firstPage = {items: [buildProgramCase()], nextCursor: 'second', totalCount: 2};
  const secondPage = {items: [buildProgramCase({id: 'case-2', diagnosis: 'ERM'})], nextCursor: null, totalCount: 2};
  await renderFellow({[SEARCH_ROUTE]: ({body}) => (body.cursor === 'second' ? secondPage : firstPage)});
  await runAndFlush(() => fireEvent(screen.getByText(/Mac-off RRD$/), 'endReached'));
  expect(screen.getByText('Primary · Okafor · ERM')).toBeOnTheScreen();
});

test('Export CSV shares the fellow’s cases', async () => {
  const {services} = await renderFellow();
  await pressButton('Export CSV');
  const [{content}] = services.files.shareFile.mock.lastCall;
  expect(content.split('\r\n')[1]).toBe(
    '2027-01-14,PPV for RD,PPV,67108,Mac-off RRD,Primary,Location A,Ada Okafor,K-41,,',
  );
});

test('an export follows the filter', async () => {
  const {server} = await renderFellow();
  await pressButton('Role filter: All');
  await chooseOption('Primary');
  await pressButton('Export results as CSV');
  expect(server.listRequests(EXPORT_ROUTE)[0].body.role).toBe('primary');
});

test('one tap requests the review of the last six months', async () => {
  const {server} = await renderFellow();
  await pressButton('Review report');
  expect(server.listRequests(REVIEW_ROUTE)[0].query).toEqual({from: '2026-07-15'});
});

test('a file name keeps only the letters and digits of the fellow’s name', async () => {
  const {services} = await renderFellow({}, buildFellowLog('Maya ../Ramán/'));
  await pressButton('Review report');
  expect(services.files.sharePdf.mock.lastCall[0].baseName).toBe('plana-review-maya-raman-2027-01-14');
});

test('a PDF that cannot be created shows an error', async () => {
  const {services} = await renderFellow();
  services.files.sharePdf.mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Review report');
  expect(screen.getByText('Couldn’t create the file. Try again.')).toBeOnTheScreen();
});

test('a fellow of another program shows the server’s refusal', async () => {
  const message = 'This fellow isn’t in your program.';
  await renderFellow({'GET /oversight/fellows/maya': () => buildErrorResponse(404, {message})});
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a failed refresh shows one banner', async () => {
  const {services} = await renderFellow();
  await runAndFlush(() => services.connectivity.setOnline(false));
  await leaveAndReturn(1000);
  expect(screen.getAllByText('You’re offline. This may be out of date.')).toHaveLength(1);
});

test('a refused refresh hides the cases', async () => {
  const {server} = await renderFellow();
  server.setRoute('GET /oversight/fellows/maya', () => buildErrorResponse(403));
  await leaveAndReturn(1000);
  expect(screen.queryByText(/Mac-off RRD/)).toBeNull();
});

test('an empty log offers no search or export', async () => {
  const emptyPage = {items: [], nextCursor: null, totalCount: 0};
  await renderFellow({[SEARCH_ROUTE]: () => emptyPage}, buildFellowLog('Maya Raman', {procedures: {}}));
  expect(screen.getByText('No cases yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Search cases|Export CSV/)).toBeNull();
});
