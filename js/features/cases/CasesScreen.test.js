import {screen, within} from '@testing-library/react-native';
import {buildRequest} from '../../../testing/feedbackFixtures';
import {buildAccount, buildCase} from '../../../testing/fixtures';
import {setUpWideLayout} from '../../../testing/layout';
import {chooseOption, fillField, pressButton, renderApp} from '../../../testing/renderApp';

const CASES = [
  buildCase({patientCode: 'Z-99'}),
  buildCase(),
  buildCase({surgeryDate: '2027-01-14', role: 'assisting'}),
];

const renderCases = (options) => renderApp({path: 'cases', records: {cases: CASES}, ...options});

test('cases are grouped by day, latest first', async () => {
  await renderCases();
  const headings = screen.getAllByRole('heading', {name: /·/}).map((heading) => heading.props.children);
  expect(headings).toEqual(['Today · 1 case', 'Tuesday, January 12 · 2 cases']);
});

test('a filter shows its result count', async () => {
  await renderCases();
  await pressButton('Role filter: All');
  await chooseOption('Primary');
  expect(screen.getByText('2 results')).toBeOnTheScreen();
});

test('a search without results shows the empty state', async () => {
  await renderCases();
  await fillField('Search cases', 'melanoma');
  expect(screen.getByText('No matching cases')).toBeOnTheScreen();
});

test('Clear restores the list after a search without results', async () => {
  await renderCases();
  await fillField('Search cases', 'melanoma');
  await pressButton('Clear');
  expect(screen.getAllByText('PPV for RD')).toHaveLength(3);
});

test('the Attending filter offers an attending of an earlier program', async () => {
  await renderCases({records: {cases: [...CASES, buildCase({programId: 'earlier', attendingName: 'Ruth Stein'})]}});
  await pressButton('Attending filter: All');
  await chooseOption('Ruth Stein');
  expect(screen.getByText('1 result')).toBeOnTheScreen();
});

test('a removed fellow reads the log and cannot add to it', async () => {
  await renderCases({
    account: buildAccount('fellow', {membership: {status: 'removed'}, permissions: ['sync_own_log']}),
  });
  expect(screen.getAllByText('PPV for RD')).toHaveLength(3);
  expect(screen.queryByRole('button', {name: 'Log case'})).toBeNull();
});

describe('in the wide layout', () => {
  setUpWideLayout();

  async function editCodedCase() {
    await pressButton('Z-99');
    await pressButton('Edit case');
    await fillField('Diagnosis', 'Giant tear');
    await pressButton('Save');
    await pressButton('Done');
  }

  test('a row with an open feedback request says Waiting', async () => {
    await renderCases({records: {cases: CASES, feedbackRequests: [buildRequest(CASES[0].id)]}});
    expect(within(screen.getByRole('button', {name: 'Z-99'})).getByText('Waiting')).toBeOnTheScreen();
  });

  test('a row of the table has every field and the sync state', async () => {
    await renderCases();
    const cellTexts = within(screen.getByRole('button', {name: 'Z-99'})).getAllByText(/./);
    expect(cellTexts.map((text) => text.props.children)).toEqual([
      'Jan 12, 2027',
      'Tuesday',
      'PPV for RD',
      'Mac-off RRD',
      'Primary',
      'Ada Okafor',
      'Location A',
      'Z-99',
      'Synced',
    ]);
  });

  test('the table shows an edit after it is saved', async () => {
    await renderCases();
    await editCodedCase();
    expect(screen.getByRole('button', {name: 'Z-99'})).toHaveTextContent(/Giant tear/);
  });

  test('Retry in the table uploads a refused case', async () => {
    const {syncStore} = await renderCases();
    syncStore.validateRecord = () => ({status: 422, message: 'Refused.'});
    await editCodedCase();
    syncStore.validateRecord = () => null;
    await pressButton('Retry');
    expect(syncStore.listRecords('cases').at(-1).diagnosis).toBe('Giant tear');
  });
});

test('route parameters set the filter', async () => {
  await renderCases({path: 'cases?requirementKey=vitrectomy&role=primary&month=2027-01'});
  expect(screen.getByText('2 results')).toBeOnTheScreen();
});

test('Clear removes a filter that route parameters set', async () => {
  await renderCases({path: 'cases?role=assisting'});
  await pressButton('Clear');
  expect(screen.getAllByText('PPV for RD')).toHaveLength(3);
});

test('an active filter is the first pill', async () => {
  await renderCases({path: 'cases?attendingKey=okafor'});
  expect(screen.getAllByRole('button', {name: / filter: /})[0]).toHaveAccessibleName('Attending filter: Ada Okafor');
});
