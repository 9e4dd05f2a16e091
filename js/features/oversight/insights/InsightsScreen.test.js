import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {buildAccount} from '../../../../testing/fixtures';
import {buildFellowLog, buildStaffRoutes} from '../../../../testing/oversightFixtures';
import {chooseOption, launchApp, pressButton, renderApp, runAndFlush} from '../../../../testing/renderApp';

const INSIGHTS_ROUTE = 'GET /oversight/insights';
const mayaLog = buildFellowLog('Maya Raman', {
  procedures: {PPV: [3, 1]},
  attendingCounts: [{key: 'okafor', name: 'Ada Okafor', primary: 3, assisting: 1}],
});

async function renderInsights(routes) {
  const account = buildAccount('coordinator');
  const app = await renderApp({path: 'insights', account, routes: {...buildStaffRoutes([mayaLog]), ...routes}});
  await runAndFlush();
  return app;
}

test('the range starts as the academic year of the program’s date', async () => {
  const {server} = await renderInsights({'GET /oversight/date': () => ({today: '2027-07-01'})});
  expect(server.listRequests(INSIGHTS_ROUTE).map(({query}) => query)).toEqual([{from: '2027-07-01'}]);
});

test('a preset reloads the figures for its range', async () => {
  const {server} = await renderInsights();
  await pressButton(/^Period:/);
  await chooseOption('Last academic year');
  expect(server.listRequests(INSIGHTS_ROUTE).at(-1).query).toEqual({from: '2025-07-01', to: '2026-06-30'});
});

test('each bar has a text equivalent', async () => {
  await renderInsights();
  expect(screen.getByLabelText('Ada Okafor: 4 cases, 3 primary, 1 assisting')).toBeOnTheScreen();
});

test('a grid cell opens the cases of its fellow, attending and range', async () => {
  const {server} = await renderInsights();
  await chooseOption('Fellow × attending');
  await pressButton('Maya Raman with Ada Okafor: 4 cases');
  await screen.findByText('1 result');
  const [{body}] = server.listRequests('POST /oversight/fellows/maya/cases/search');
  expect(body).toMatchObject({attendingKey: 'okafor', from: '2026-07-01', to: null});
});

test('a period without cases offers all dates', async () => {
  await renderInsights({[INSIGHTS_ROUTE]: ({query}) => ({today: '2027-01-14', logs: query.from ? [] : [mayaLog]})});
  await pressButton('Show all dates');
  expect(screen.getByLabelText('Vitreous and diabetic · 100%: 3 of 4 as primary')).toBeOnTheScreen();
});

test('Reports opens from Insights on a phone', async () => {
  await renderInsights();
  await pressButton('Reports');
  expect(await screen.findByText('Cohort report')).toBeOnTheScreen();
});

describe('a chosen period', () => {
  const PERIOD_PILL = {name: 'Period: Jul 1, 2025 – Jun 30, 2026'};

  async function chooseLastYear() {
    const app = await renderInsights();
    await pressButton(/^Period:/);
    await chooseOption('Last academic year');
    return app;
  }

  test('is also that of Reports', async () => {
    await chooseLastYear();
    await pressButton('Reports');
    expect(screen.getByRole('button', PERIOD_PILL)).toBeOnTheScreen();
  });

  test('is kept after a restart', async () => {
    const {services} = await chooseLastYear();
    screen.unmount();
    await launchApp(services, 'insights');
    expect(await screen.findByRole('button', PERIOD_PILL)).toBeOnTheScreen();
  });
});

describe('when the window becomes wide', () => {
  const phoneWindow = Dimensions.get('window');
  afterEach(() => runAndFlush(() => Dimensions.set({window: phoneWindow})));

  test('the date sheet stays open', async () => {
    await renderInsights();
    await pressButton(/^Period:/);
    await runAndFlush(() => Dimensions.set({window: {...phoneWindow, width: 1280}}));
    expect(screen.getByRole('heading', {name: 'Dates'})).toBeOnTheScreen();
  });
});
