import {screen} from '@testing-library/react-native';
import {buildAccount, CATALOG, TODAY} from '../../../../testing/fixtures';
import {buildFellowLog, buildHistory, buildStaffRoutes} from '../../../../testing/oversightFixtures';
import {chooseOption, pressButton, renderApp} from '../../../../testing/renderApp';

const ACTIVITY_DATES = [
  {type: 'injection', dates: ['2027-01-12', '2027-01-05', '2027-01-12']},
  {type: 'laser', dates: ['2027-01-08']},
];

function renderSection(section, activities = ACTIVITY_DATES) {
  const activityCounts = activities.map(({type, dates}) => ({type, count: dates.length}));
  const log = buildFellowLog('Maya Raman', {activityCounts});
  const overview = {today: TODAY, requirements: CATALOG.requirements, log, history: {...buildHistory(log), activities}};
  return renderApp({
    path: `fellows/maya?section=${section}`,
    account: buildAccount('director'),
    routes: {...buildStaffRoutes([log]), 'GET /oversight/fellows/maya': () => overview},
  });
}

const listRowTitles = () => screen.getAllByText(/^\d+ (injection|laser)s?$/).map(({props}) => props.children);

test('Activities lists the count of each type on each day, latest first', async () => {
  await renderSection('activities');
  expect(listRowTitles()).toEqual(['2 injections', '1 laser', '1 injection']);
});

test('an activity count on Stats opens the activities of that type', async () => {
  await renderSection('stats');
  await pressButton('Lasers · 1, Activities: 1');
  expect(listRowTitles()).toEqual(['1 laser']);
});

test('a requirement that mostly counts activities opens the activities of its type', async () => {
  await renderSection('stats');
  await pressButton(/^3 \/ 50/);
  expect(listRowTitles()).toEqual(['2 injections', '1 injection']);
});

test('a type without activities says so', async () => {
  await renderSection('activities');
  await pressButton('Type filter: All');
  await chooseOption('Publications');
  expect(screen.getByText('No publications yet')).toBeOnTheScreen();
});

test('a fellow without activities has no filter', async () => {
  await renderSection('activities', []);
  expect(screen.getByText('No activities yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Type filter/)).toBeNull();
});
