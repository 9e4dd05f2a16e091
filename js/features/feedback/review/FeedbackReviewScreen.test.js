import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../../dev/standIns/fakeServer';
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
    {fellowId: 'maya', surgeryDate: '2026-12-01', zwischLevel: 'active_help', count: 1},
    {fellowId: 'maya', surgeryDate: '2027-01-01', zwischLevel: 'passive_help', count: 3},
  ],
  responseCounts: [{attendingId: 'munoz', attendingName: 'Luis Muñoz', answeredCount: 4, pendingCount: 2}],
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
      ...routes,
    },
  });

const expandBreakdown = () => pressButton('By level, fellow and attending');

test.each([
  ['the share of a level', '75% · 3 answers'],
  ['a fellow’s average level', 'Passive help · 4 answers'],
  ['an attending’s response rate', '66% · 4 of 6'],
])('the review shows %s', async (_description, expectedText) => {
  await renderReview();
  await expandBreakdown();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an answer is listed with its attending and its comment', async () => {
  await renderReview();
  expect(screen.getByText('PPV + ERM peel · Primary · Dr. Muñoz')).toBeOnTheScreen();
  expect(screen.getByText('Controlled peel.')).toBeOnTheScreen();
});

test('the breakdown stays expanded when the filter changes', async () => {
  await renderReview();
  await expandBreakdown();
  await pressButton('Fellow filter: All');
  await chooseOption('Maya Raman');
  expect(await screen.findByText('Response rate by attending')).toBeOnTheScreen();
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
    'GET /feedback/review/summary': () => ({levelCounts: [], responseCounts: []}),
  });
  expect(screen.getByRole('switch', {name: 'Feedback requests'})).toBeChecked();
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
