import {fireEvent, screen} from '@testing-library/react-native';
import {buildAccount, buildActivity, buildCase, CATALOG, FELLOWSHIP} from '../../../testing/fixtures';
import {chooseOption, openTab, pressButton, renderApp} from '../../../testing/renderApp';

const records = {
  cases: [
    buildCase({procedureId: 'PPV + SB', diagnosis: 'Counted'}),
    buildCase({procedureId: 'PPV + SB', diagnosis: 'Assisted', role: 'assisting'}),
    buildCase({procedureId: 'PPV', diagnosis: 'Unrelated'}),
  ],
};

test('a requirement opens only the records that count toward it', async () => {
  await renderApp({path: 'stats', records});
  await pressButton(/^Scleral buckle/);
  expect(screen.getByText(/ · Okafor · /)).toHaveTextContent('Primary · Okafor · Counted');
});

test.each([
  ['vitrectomy', 'Log a case'],
  ['injection', 'Log an activity'],
])('the requirement %s without records offers "%s"', async (requirementKey, name) => {
  await renderApp({path: `stats/${requirementKey}`});
  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

test.each([
  [false, 1],
  [true, 0],
])('with requirementsConfirmed %s, the starter notice appears %i times', async (requirementsConfirmed, expected) => {
  await renderApp({
    path: 'stats',
    records,
    account: buildAccount('fellow', {fellowship: {...FELLOWSHIP, requirementsConfirmed}}),
  });
  expect(screen.queryAllByText('Starter targets, not yet confirmed by your program')).toHaveLength(expected);
});

describe('with one ASRS requirement that accepts any role', () => {
  const catalog = {...CATALOG, requirements: [{...CATALOG.requirements[0], body: 'ASRS', role: 'any'}]};

  test('the requirement shows without a choice of ASRS', async () => {
    await renderApp({path: 'stats', records, catalog});
    expect(screen.getByText('3 / 100')).toBeOnTheScreen();
  });

  test('the requirement names the primary count that its pace uses', async () => {
    await renderApp({path: 'stats/vitrectomy', records, catalog});
    expect(screen.getByText(/Includes 1 assisting; pace counts only the 2 as primary$/)).toBeOnTheScreen();
  });
});

test('a pill chooses the requirement of the curve', async () => {
  await renderApp({path: 'stats', records});
  await chooseOption('Scleral buckle');
  expect(
    screen.getByLabelText('Cumulative count: 1 of 20. Even pace: 5.4. Projected Sep 2031, after the end'),
  ).toBeOnTheScreen();
});

test('the curve of a fellowship with leave has only finite coordinates', async () => {
  const fellowship = {...FELLOWSHIP, leaves: [{id: 'leave', start: '2026-07-01', end: '2026-10-31'}]};
  await renderApp({path: 'stats', records, account: buildAccount('fellow', {fellowship})});
  const chart = screen.getByLabelText(/^Cumulative count/);
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 320}}});
  expect(
    chart
      .findAll((node) => node.props.d)
      .map((node) => node.props.d)
      .join(''),
  ).toMatch(/^[MLVZ\d. ]+$/);
});

test('a requirement names the assisting cases by which it differs from the Dashboard', async () => {
  const cases = [buildCase({procedureId: 'Tap and inject', role: 'assisting'})];
  await renderApp({records: {cases, activities: [buildActivity()]}});
  await pressButton('2 Injections');
  expect(screen.getByRole('button', {name: 'Primary injections: 1 of 50'})).toBeOnTheScreen();
  expect(screen.getByText('1 assisting not counted')).toBeOnTheScreen();
});

test('Stats includes a case that was saved while it was hidden', async () => {
  await renderApp({path: 'stats', records: {cases: [buildCase()]}});
  await openTab('Dashboard');
  await pressButton('Repeat PPV for RD');
  await pressButton('Save');
  await pressButton('Done');
  await openTab('Stats');
  expect(screen.getByRole('button', {name: 'Primary vitrectomy: 2 of 100'})).toBeOnTheScreen();
});

describe('each count opens exactly its records', () => {
  const cases = [
    buildCase({stepKeys: ['scleral_buckle'], complicationKeys: ['lens_touch']}),
    buildCase({procedureId: 'Scleral buckle', surgeryDate: '2026-12-31'}),
    buildCase({role: 'assisting'}),
    buildCase({procedureId: 'Tap and inject', attendingName: 'Dr. Lee'}),
    buildCase({programId: 'earlier'}),
  ];

  test.each([
    ['All cases: 4', '4 results'],
    ['Primary PPV: 1', '1 result'],
    ['Primary SB: 2', '2 results'],
    ['Cases in Jan: 3', '3 results'],
    ['December 2026: 1 primary, 0 assisting', '1 result'],
    ['Detachment: 1 of 2 as primary', '2 results'],
    ['Ada Okafor, Primary: 2', '2 results'],
    ['Injections · 1, Cases: 1', '1 result'],
    ['Complications in Detachment: 1 of 2. Lens touch', '1 result'],
  ])('"%s" opens %s', async (name, expected) => {
    await renderApp({path: 'stats', records: {cases}});
    await pressButton(name);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('an activity count opens only that type', async () => {
    await renderApp({path: 'stats', records: {activities: [buildActivity(), buildActivity({type: 'laser'})]}});
    await pressButton('Lasers · 1, Activities: 1');
    expect(screen.getByText(/^1 (laser|injection)$/)).toHaveTextContent('1 laser');
  });
});
