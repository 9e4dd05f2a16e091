import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../dev/standIns/fakeServer';
import {buildPage} from '../../../testing/feedbackFixtures';
import {buildOperationView, buildAccount, buildCase} from '../../../testing/fixtures';
import {setUpWideLayout} from '../../../testing/layout';
import {pullToRefresh} from '../../../testing/pullToRefresh';
import {chooseOption, fillField, pressButton, renderApp} from '../../../testing/renderApp';

const CASE = buildCase({
  id: 'case-1',
  fellowName: 'Maya Raman',
  ...buildOperationView('PPV for RD'),
  fellowId: 'maya',
  note: null,
  zwischLevel: null,
  comment: null,
  locationName: 'Lakeside Main OR',
  requestId: null,
});
const FELLOWS = [
  {id: 'hana', name: 'Hana Cho', caseCount: 5, primaryCount: 2},
  {id: 'maya', name: 'Maya Raman', caseCount: 1, primaryCount: 1},
];

const renderCases = (getCase = () => CASE, account = buildAccount('attending')) =>
  renderApp({
    path: 'supervised',
    account,
    routes: {
      'GET /supervised-cases': () => buildPage([CASE]),
      'GET /supervised-cases/case-1': getCase,
      'GET /supervised-fellows': () => ({items: FELLOWS}),
      'POST /supervised-cases/case-1/answer': () => undefined,
      'POST /supervised-cases/case-1/decline': () => undefined,
    },
  });

test('a supervised case opens read-only', async () => {
  await renderCases();
  await pressButton(/PPV for RD/);
  expect(await screen.findByText('Lakeside Main OR')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Edit|Delete/})).toBeNull();
});

test('a case that was unlinked shows the reason and none of its fields', async () => {
  await renderCases(() => buildErrorResponse(404, {message: 'No longer linked to you.'}));
  await pressButton(/PPV for RD/);
  expect(await screen.findByText('No longer linked to you.')).toBeOnTheScreen();
  expect(screen.queryByText('Mac-off RRD')).toBeNull();
});

describe('a case without a request', () => {
  async function openCase(account) {
    const app = await renderCases(() => CASE, account);
    await pressButton(/PPV for RD/);
    await screen.findByText('Lakeside Main OR');
    return app;
  }

  async function sendFeedback() {
    await pressButton('Give feedback');
    await chooseOption('Passive help');
    await fillField('Comment', 'Steady hands.');
    await pressButton('Send');
  }

  test('takes a level and a comment', async () => {
    const {server} = await openCase();
    await sendFeedback();
    expect(server.listRequests('POST /supervised-cases/case-1/answer')).toMatchObject([
      {body: {zwischLevel: 'passive_help', comment: 'Steady hands.'}},
    ]);
  });

  test('is shown again after its feedback is sent', async () => {
    await openCase();
    await sendFeedback();
    expect(await screen.findByText('Lakeside Main OR')).toBeOnTheScreen();
  });

  test('can be returned as “Not my case”', async () => {
    const {server} = await openCase();
    await pressButton('Not my case');
    await pressButton('Return case');
    expect(server.listRequests('POST /supervised-cases/case-1/decline')).toHaveLength(1);
  });

  test('offers no feedback while the program’s switch is off', async () => {
    await openCase(buildAccount('attending', {program: {feedbackEnabled: false}}));
    expect(screen.queryByRole('button', {name: 'Give feedback'})).toBeNull();
  });
});

describe('with a fellow chosen', () => {
  let server;

  beforeEach(async () => {
    ({server} = await renderCases());
    await pressButton('Fellow filter: All');
    await chooseOption('Hana Cho');
  });

  test('the list is that fellow’s', () => {
    expect(server.listRequests('GET /supervised-cases').at(-1).query).toEqual({fellowId: 'hana'});
  });

  test('the totals are that fellow’s', () => {
    expect(screen.getByText('5 cases · 2 primary')).toBeOnTheScreen();
  });

  test('the other cases return after that fellow’s last case is unlinked', async () => {
    server.setRoute('GET /supervised-fellows', () => ({items: [FELLOWS[1]]}));
    server.setRoute('GET /supervised-cases', ({query}) => buildPage(query.fellowId ? [] : [CASE]));
    await pullToRefresh();
    expect(screen.getByText('PPV for RD')).toBeOnTheScreen();
  });
});

describe('in the wide layout', () => {
  setUpWideLayout();

  test('the table has a header for each column', async () => {
    await renderCases();
    expect(screen.getByLabelText('Supervised cases')).toHaveTextContent(
      ['Date', 'Procedure and diagnosis', 'Role', 'Fellow and location', 'Patient code', 'Feedback'].join(''),
    );
  });

  test('a row of the table opens its case', async () => {
    await renderCases();
    await pressButton(/PPV for RD/);
    expect(await screen.findByRole('button', {name: 'Give feedback'})).toBeOnTheScreen();
  });
});
