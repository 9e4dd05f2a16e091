import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {buildAccount, FELLOWSHIP} from '../../../../testing/fixtures';
import {buildFellowLog, buildStaffRoutes} from '../../../../testing/oversightFixtures';
import {chooseOption, pressButton, renderApp} from '../../../../testing/renderApp';

const streakDates = ['2027-01-14', '2027-01-13', '2027-01-12', '2027-01-05'];
const logs = [
  buildFellowLog('Hana Cho', {procedures: {'PPV + SB': [8]}, surgeryDates: streakDates, timelyDates: streakDates}),
  buildFellowLog('Noor Haddad'),
];

const renderRoster = (rosterLogs = logs) =>
  renderApp({path: 'fellows', account: buildAccount('coordinator'), routes: buildStaffRoutes(rosterLogs)});

const listShownNames = () => screen.getAllByText(/^(Hana Cho|Noor Haddad)$/).map((text) => text.props.children);

test('a fellow is listed with progress, pace and both streaks', async () => {
  await renderRoster();
  expect(screen.getByRole('button', {name: /Hana Cho/})).toHaveTextContent(
    /8 cases.*24%.*20 behind.*Vitrectomy.*3-day streak.*2-week streak/,
  );
});

test.each([
  ['Not started', {start: '2027-07-01'}],
  ['On leave', {leaves: [{id: 'leave', start: '2027-01-14', end: '2027-03-01'}]}],
])('a fellow is labeled "%s"', async (expected, fields) => {
  await renderRoster([buildFellowLog('Hana Cho', {fellow: {fellowship: {...FELLOWSHIP, ...fields}}})]);
  expect(screen.getByRole('button', {name: /Hana Cho/})).toHaveTextContent(expected, {exact: false});
});

test('the roster sorts by the chosen figure', async () => {
  await renderRoster();
  await pressButton('Sort by: Name');
  await chooseOption('Requirements');
  expect(listShownNames()).toEqual(['Noor Haddad', 'Hana Cho']);
});

test('the Alumni filter replaces the current fellows', async () => {
  await renderRoster();
  await chooseOption('Alumni');
  expect(screen.getByText('No alumni yet')).toBeOnTheScreen();
});

test('a fellow opens at their case log', async () => {
  await renderRoster();
  await pressButton(/Hana Cho/);
  expect(screen.getByText('Primary · Okafor · Mac-off RRD')).toBeOnTheScreen();
});

describe('in a wide window', () => {
  const phoneWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({window: {...phoneWindow, width: 1280}}));
  afterEach(() => act(async () => Dimensions.set({window: phoneWindow})));

  test('pressing the header of the sorted column reverses the order', async () => {
    await renderRoster();
    await pressButton('Name, sorted ascending');
    expect(listShownNames()).toEqual(['Noor Haddad', 'Hana Cho']);
  });
});
