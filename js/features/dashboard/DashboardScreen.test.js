import {screen} from '@testing-library/react-native';
import {buildAccount, buildActivity, buildCase, FELLOWSHIP} from '../../../testing/fixtures';
import {chooseOption, pressButton, renderApp, runAndFlush} from '../../../testing/renderApp';

const OLD_CASE = buildCase({
  surgeryDate: '2026-12-01',
  patientCode: 'A-17',
  role: 'assisting',
  locationId: 'Location B',
});

test('repeating a case takes 2 taps, and copies everything except the date and the patient code', async () => {
  const {syncStore} = await renderApp({records: {cases: [OLD_CASE]}});
  await pressButton('Repeat PPV for RD');
  await pressButton('Save');
  expect(syncStore.listRecords('cases')[1]).toMatchObject({
    procedureId: 'PPV for RD',
    diagnosis: 'Mac-off RRD',
    role: 'assisting',
    locationId: 'Location B',
    attendingName: 'Ada Okafor',
    surgeryDate: '2027-01-14',
    patientCode: null,
  });
});

test('acceptance check 7: a case logged two days late counts for the weekly streak only', async () => {
  await renderApp({records: {cases: [OLD_CASE]}});
  await pressButton('Repeat PPV for RD');
  await pressButton(/^Date:/);
  await chooseOption('Tue 12');
  await pressButton('Save');
  await pressButton('Done');
  expect(screen.getByRole('button', {name: '0 days Daily streak'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: '1 week Weekly streak'})).toBeOnTheScreen();
});

test('a pending case counts in the figures', async () => {
  const {services} = await renderApp({records: {cases: [buildCase()]}});
  await runAndFlush(() => services.connectivity.setOnline(false));
  await pressButton('Repeat PPV for RD');
  await pressButton('Save');
  await pressButton('Done');
  expect(screen.getByRole('button', {name: '2 Primary PPV'})).toBeOnTheScreen();
});

test('the change since last month shows the counts of both months', async () => {
  await renderApp({records: {cases: [OLD_CASE]}});
  expect(screen.getByText('0 this month · −1 vs 1 in Dec')).toBeOnTheScreen();
});

test('equal months show no signed difference', async () => {
  await renderApp({records: {cases: [OLD_CASE, buildCase()]}});
  expect(screen.getByText('1 this month · same as Dec')).toBeOnTheScreen();
});

test('an empty log has the Log button', async () => {
  await renderApp();
  expect(screen.getByRole('button', {name: 'Log case'})).toBeOnTheScreen();
});

test('a tile opens Stats', async () => {
  await renderApp({records: {activities: [buildActivity()]}});
  await pressButton('1 Injections');
  expect(screen.getByRole('heading', {name: 'Stats'})).toBeOnTheScreen();
});

test('a case from an earlier program does not count toward the current fellowship', async () => {
  await renderApp({records: {cases: [buildCase(), buildCase({programId: 'earlier'})]}});
  expect(screen.getByRole('button', {name: '1 Primary PPV'})).toBeOnTheScreen();
});

test('a log with only an earlier program’s cases has no empty state', async () => {
  await renderApp({records: {cases: [buildCase({programId: 'earlier'})]}});
  expect(screen.getByText(/Your log (starts here|also has)/)).toHaveTextContent(/1 case from an earlier program/);
});

test.each([
  [
    'On leave through Mar 1, 2027. Pace and logging reminders are paused.',
    {leaves: [{id: 'leave', start: '2027-01-14', end: '2027-03-01'}]},
  ],
  ['Figures are as of Dec 31, 2026, the last day in the fellowship.', {lastDate: '2026-12-31'}],
])('the Dashboard says "%s"', async (expected, fields) => {
  await renderApp({account: buildAccount('fellow', {fellowship: {...FELLOWSHIP, ...fields}})});
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
