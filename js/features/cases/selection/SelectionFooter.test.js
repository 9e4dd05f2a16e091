import {fireEvent, screen} from '@testing-library/react-native';
import {buildCase} from '../../../../testing/fixtures';
import {waitForNextSync} from '../../../../testing/logbook';
import {chooseOption, fillField, pressButton, pressRole, renderApp, runAndFlush} from '../../../../testing/renderApp';

const CASES = [
  buildCase({id: 'case-1', diagnosis: 'Giant tear'}),
  buildCase({id: 'case-2', diagnosis: 'Dialysis', attendingName: 'Ruth Stein', surgeryDate: '2027-01-11'}),
  buildCase({id: 'case-3', diagnosis: 'Optic pit', surgeryDate: '2027-01-10'}),
];

const renderCases = (cases = CASES) => renderApp({path: 'cases', records: {cases}});
const listValues = (syncStore, field) =>
  CASES.map(({id}) => syncStore.listRecords('cases').find((record) => record.id === id)[field]);

async function selectTwoCases(cases) {
  const app = await renderCases(cases);
  await pressButton('Select');
  await pressRole('checkbox', /Giant tear/);
  await pressRole('checkbox', /Dialysis/);
  return app;
}

test.each([
  ['attending', 'Luis Muñoz', 'attendingName', ['Luis Muñoz', 'Luis Muñoz', 'Ada Okafor']],
  ['location', 'Location B', 'locationId', ['Location B', 'Location B', 'Location A']],
  ['role', 'Assisting', 'role', ['assisting', 'assisting', 'primary']],
  ['date', 'Yesterday', 'surgeryDate', ['2027-01-13', '2027-01-13', '2027-01-10']],
])('changing the %s takes three taps and one for each case', async (name, option, field, expected) => {
  const {syncStore} = await selectTwoCases();
  await pressButton(`Change ${name}`);
  await chooseOption(option);
  expect(listValues(syncStore, field)).toEqual(expected);
});

test('Undo gives each case its own earlier value', async () => {
  const {syncStore} = await selectTwoCases();
  await pressButton('Change attending');
  await chooseOption('Luis Muñoz');
  await pressButton('Undo');
  expect(listValues(syncStore, 'attendingName')).toEqual(['Ada Okafor', 'Ruth Stein', 'Ada Okafor']);
});

test('a deletion removes only the selected cases', async () => {
  const {syncStore} = await selectTwoCases();
  await pressButton('Delete selected');
  await pressButton('Delete 2 cases');
  expect(listValues(syncStore, 'deletedAt').map(Boolean)).toEqual([true, true, false]);
});

test('a case that another device deletes leaves the selection', async () => {
  const {syncStore} = await selectTwoCases();
  const now = new Date().toISOString();
  syncStore.writeRecords({cases: [{...CASES[0], deletedAt: now, updatedAt: now}]});
  await waitForNextSync();
  expect(screen.getByRole('heading', {name: '1 selected'})).toBeOnTheScreen();
});

test('a failed write keeps the selection', async () => {
  const {services} = await selectTwoCases();
  jest.spyOn(services.storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await pressButton('Change role');
  await chooseOption('Assisting');
  expect(screen.getByRole('heading', {name: '2 selected'})).toBeOnTheScreen();
});

test('a location that one case cannot have changes none', async () => {
  const {syncStore} = await selectTwoCases([CASES[0], {...CASES[1], programId: 'earlier'}, CASES[2]]);
  await pressButton('Change location');
  await chooseOption('Location B');
  expect(listValues(syncStore, 'locationId')).toEqual(['Location A', 'Location A', 'Location A']);
});

test('a long press starts a selection with that case', async () => {
  await renderCases();
  await runAndFlush(() => fireEvent(screen.getByRole('button', {name: /Dialysis/}), 'longPress'));
  expect(screen.getByRole('checkbox', {checked: true})).toHaveTextContent(/Dialysis/);
});

test('All selects only the results of the search', async () => {
  await renderCases();
  await pressButton('Select');
  await fillField('Search cases', 'okafor');
  await pressButton('Select all');
  expect(screen.getByRole('heading', {name: '2 selected'})).toBeOnTheScreen();
});

test('the tab bar returns when the selection ends', async () => {
  await selectTwoCases();
  const tabCounts = [screen.queryAllByRole('tab').length];
  await pressButton('Cancel selection');
  expect([...tabCounts, screen.queryAllByRole('tab').length]).toEqual([0, 5]);
});
