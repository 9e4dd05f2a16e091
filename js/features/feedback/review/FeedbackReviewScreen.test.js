import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../../dev/standIns/fakeServer';
import {DIRECTORY} from '../../../../testing/attendingFixtures';
import {buildListedRequest, buildPage} from '../../../../testing/feedbackFixtures';
import {buildAccount, TODAY} from '../../../../testing/fixtures';
import {chooseOption, pressButton, pressRole, renderApp} from '../../../../testing/renderApp';

const ANSWER = buildListedRequest('request-1', {
  status: 'answered',
  attendingName: 'Luis Muñoz',
  zwischLevel: 'passive_help',
  comment: 'Controlled peel.',
});
const SUMMARY = {
  levelCounts: [
    {zwischLevel: 'active_help', count: 1},
    {zwischLevel: 'passive_help', count: 3},
  ],
  ratedFellows: [
    {id: 'maya', name: 'Maya Raman', answerCount: 3},
    {id: 'hana', name: 'Hana Cho', answerCount: 1},
  ],
  unroutedCount: 0,
  responseCounts: [{attendingId: 'munoz', attendingName: 'Luis Muñoz', answeredCount: 4, pendingCount: 2}],
};

const RATINGS = {
  maya: [{group: 'macula', surgeryDate: '2027-01-13', zwischLevel: 'passive_help'}],
  hana: [{group: 'lens', surgeryDate: '2026-12-01', zwischLevel: 'active_help'}],
};

const renderReview = (routes) =>
  renderApp({
    path: 'feedback-review',
    account: buildAccount('director'),
    routes: {
      'GET /oversight/date': () => ({today: TODAY}),
      'GET /feedback/review': () => buildPage([ANSWER]),
      'GET /feedback/review/summary': () => SUMMARY,
      'GET /feedback/review/fellows': () => ({items: [{id: 'maya', name: 'Maya Raman'}]}),
      'GET /feedback/review/procedures': () => ({items: [{id: 'peel', name: 'PPV + ERM peel'}]}),
      'GET /feedback/review/ratings': ({query}) => ({items: RATINGS[query.fellowId]}),
      ...routes,
    },
  });

const expandBreakdown = () => pressButton('By level and attending');

test.each([
  ['the share of a level', '75% · 3 answers'],
  ['whose answers the levels count', '2 fellows · 4 answers'],
  ['an attending’s response rate', '66% · 4 of 6'],
])('the review shows %s', async (_description, expectedText) => {
  await renderReview();
  await expandBreakdown();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an answer is listed with its attending’s full name and its comment', async () => {
  await renderReview();
  expect(screen.getByText('PPV + ERM peel Primary · With Luis Muñoz')).toBeOnTheScreen();
  expect(screen.getByText('Controlled peel.')).toBeOnTheScreen();
});

test('the breakdown stays expanded when the filter changes', async () => {
  await renderReview();
  await expandBreakdown();
  await pressButton('Fellow filter: All');
  await chooseOption('Maya Raman');
  expect(await screen.findByText('Response rate by attending')).toBeOnTheScreen();
});

test('autonomy is plotted for one fellow at a time', async () => {
  await renderReview();
  await pressButton('Change fellow');
  await chooseOption('Hana Cho');
  expect(await screen.findByLabelText(/^Lens, 1 answer · Latest: Active help/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Macula/)).toBeNull();
});

test('a group’s plot filters the list by its fellow and group', async () => {
  const {server} = await renderReview();
  await screen.findByLabelText(/^Macula/);
  await pressButton(/^Macula/);
  expect(server.listRequests('GET /feedback/review').at(-1).query).toEqual({fellowId: 'maya', group: 'macula'});
});

test('a phone names every active filter', async () => {
  await renderReview();
  await pressButton('Fellow filter: All');
  await chooseOption('Maya Raman');
  await pressButton('Dates filter: All');
  await chooseOption('Last academic year');
  expect(screen.getByText('Maya Raman · Last academic year')).toBeOnTheScreen();
});

test('Clear removes the filter', async () => {
  await renderReview();
  await pressButton('Fellow filter: All');
  await chooseOption('Maya Raman');
  await pressButton('Clear');
  expect(screen.getByRole('button', {name: 'Fellow filter: All'})).toBeOnTheScreen();
});

test('Waiting includes the unrouted requests', async () => {
  await renderReview({'GET /feedback/review/summary': () => ({...SUMMARY, unroutedCount: 5})});
  expect(screen.getByText('7')).toBeOnTheScreen();
});

test('an unrouted request tells the director that it needs routing', async () => {
  const request = buildListedRequest('request-2', {status: 'unrouted', attendingName: null});
  await renderReview({'GET /feedback/review': () => buildPage([request])});
  expect(screen.getByText('Needs routing')).toBeOnTheScreen();
});

test('a waiting request can be moved to another attending', async () => {
  const request = buildListedRequest('request-2', {
    status: 'pending',
    attendingId: 'munoz',
    attendingName: 'Luis Muñoz',
  });
  const {server} = await renderReview({
    'GET /feedback/review': () => buildPage([request]),
    'GET /attendings': () => DIRECTORY,
    'POST /feedback/requests/request-2/route': () => undefined,
  });
  await pressButton(/Waiting in the app/);
  await screen.findByRole('radio', {name: 'Ada Okafor'});
  await chooseOption('Ada Okafor');
  await pressButton('Send request');
  expect(server.listRequests('POST /feedback/requests/request-2/route')).toMatchObject([{body: {memberId: 'okafor'}}]);
});

test('Export CSV shares the requests that match the filter', async () => {
  const {services} = await renderReview({
    'GET /feedback/review/export': ({query}) => ({items: query.group === 'macula' ? [ANSWER] : []}),
  });
  await pressButton('Group filter: All');
  await chooseOption('Macula');
  await screen.findByRole('button', {name: 'Export CSV'});
  await pressButton('Export CSV');
  expect(services.files.shareFile).toHaveBeenCalledWith({
    fileName: 'plana-feedback-2027-01-14.csv',
    mimeType: 'text/csv',
    content: expect.stringContaining('Passive help,Controlled peel.'),
  });
});

test('a rare level is not rounded to 0%', async () => {
  const levelCounts = [SUMMARY.levelCounts[0], {...SUMMARY.levelCounts[1], count: 299}];
  await renderReview({'GET /feedback/review/summary': () => ({...SUMMARY, levelCounts})});
  await expandBreakdown();
  expect(screen.getByText('<1% · 1 answer')).toBeOnTheScreen();
});

test('a date preset follows the program’s date, not the device’s', async () => {
  const {server} = await renderReview({'GET /oversight/date': () => ({today: '2027-02-01'})});
  await pressButton('Dates filter: All');
  await chooseOption('This month');
  expect(server.listRequests('GET /feedback/review').at(-1).query).toEqual({from: '2027-02-01'});
});

test.each([
  ['Fellow', 'Maya Raman', {fellowId: 'maya'}],
  ['Attending', 'Luis Muñoz', {attendingId: 'munoz'}],
  ['Procedure', 'PPV + ERM peel', {procedureId: 'peel'}],
  ['Group', 'Lens', {group: 'lens'}],
  ['Dates', 'Last month', {from: '2026-12-01', to: '2026-12-31'}],
])('the %s filter applies to the figures and to the list', async (label, option, expectedQuery) => {
  const {server} = await renderReview();
  await pressButton(`${label} filter: All`);
  await chooseOption(option);
  expect(server.listRequests('GET /feedback/review/summary').at(-1).query).toEqual(expectedQuery);
  expect(server.listRequests('GET /feedback/review').at(-1).query).toEqual(expectedQuery);
});

test('a program without feedback still has the switch', async () => {
  await renderReview({
    'GET /feedback/review': () => buildPage([]),
    'GET /feedback/review/summary': () => ({levelCounts: [], ratedFellows: [], responseCounts: [], unroutedCount: 0}),
  });
  expect(screen.getByRole('switch', {name: 'Feedback requests'})).toBeChecked();
});

test('a switch shows its new value while it saves', async () => {
  await renderReview({'PUT /feedback/switch': () => new Promise(() => {})});
  await pressRole('switch', 'Feedback requests');
  expect(screen.getByRole('switch', {name: 'Feedback requests'})).not.toBeChecked();
});

test('a switch that fails to save stays on and shows the error', async () => {
  await renderReview({'PUT /feedback/switch': () => buildErrorResponse(503, {message: 'Plana is unavailable.'})});
  await pressRole('switch', 'Feedback requests');
  expect(screen.getByText('Plana is unavailable.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: 'Feedback requests'})).toBeChecked();
});

test('a saved switch is off even if the following sync fails', async () => {
  const {server} = await renderReview({'PUT /feedback/switch': () => undefined});
  server.setRoute('GET /me', () => buildErrorResponse(503));
  await pressRole('switch', 'Feedback requests');
  expect(screen.getByRole('switch', {name: 'Feedback requests'})).not.toBeChecked();
});
