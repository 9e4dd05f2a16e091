import {screen} from '@testing-library/react-native';
import {buildCase} from '../../../testing/fixtures';
import {waitForNextSync} from '../../../testing/logbook';
import {chooseOption, renderApp} from '../../../testing/renderApp';

test('the label stays after the first choice, so that the pills do not move', async () => {
  await renderApp({path: 'log'});
  await chooseOption('Primary');
  expect(screen.getByText('Role')).toBeOnTheScreen();
});

test('a role that carries over after the form has mounted has no label', async () => {
  const {syncStore} = await renderApp({path: 'log'});
  syncStore.writeRecords({cases: [buildCase()]});
  await waitForNextSync();
  expect(screen.queryByText('Role')).toBeNull();
});
