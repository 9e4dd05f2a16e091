import {fireEvent, screen} from '@testing-library/react-native';
import {buildActivity} from '../../../testing/fixtures';
import {chooseOption, fillField, openTab, pressButton, renderApp, runAndFlush} from '../../../testing/renderApp';

const advanceTime = (milliseconds) => runAndFlush(() => jest.advanceTimersByTime(milliseconds));
const getTile = (name) => screen.getByRole('button', {name: `${name}. Log one`});

test('acceptance check 11: Undo within 5 seconds leaves the count unchanged', async () => {
  await renderApp({path: 'activity'});
  await pressButton(/Lasers. Log one/);
  expect(getTile('1 Lasers')).toBeOnTheScreen();
  await advanceTime(4800);
  await pressButton('Undo');
  expect(getTile('0 Lasers')).toBeOnTheScreen();
});

test('a tap plays a haptic impact', async () => {
  const {services} = await renderApp({path: 'activity'});
  await pressButton(/Lasers. Log one/);
  expect(services.haptics.playEffect.mock.calls).toEqual([['impact']]);
});

test('Undo disappears after 5 seconds', async () => {
  await renderApp({path: 'activity'});
  await pressButton(/Lasers. Log one/);
  await advanceTime(5000);
  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});

test('each of three rapid taps logs an entry', async () => {
  await renderApp({path: 'activity'});
  const tile = getTile('0 Injections');
  await runAndFlush(() => [tile, tile, tile].forEach((element) => fireEvent.press(element)));
  expect(getTile('3 Injections')).toBeOnTheScreen();
});

test('Add several logs a 40-injection clinic', async () => {
  const {syncStore} = await renderApp({path: 'activity'});
  await pressButton('Add several');
  await fillField('How many', '40');
  await pressButton('Add 40 injections');
  expect(syncStore.listRecords('activities')).toHaveLength(40);
});

test('a chosen date applies until the user leaves the screen', async () => {
  const {syncStore} = await renderApp({path: 'activity'});
  await pressButton('Date: Today');
  await chooseOption('Yesterday');
  await pressButton(/Lasers. Log one/);
  await openTab('Cases');
  await openTab('Activity');
  await pressButton(/Lasers. Log one/);
  expect(syncStore.listRecords('activities').map(({date}) => date)).toEqual(['2027-01-13', '2027-01-14']);
});

test('the history deletes part of a day', async () => {
  await renderApp({path: 'activity/history', records: {activities: Array.from({length: 5}, () => buildActivity())}});
  await pressButton(/^Delete from 5 injections/);
  await fillField('How many to delete', '2');
  await pressButton('Delete 2 injections');
  expect(screen.getByText('3 injections')).toBeOnTheScreen();
});
