import {screen} from '@testing-library/react-native';
import {buildCase} from '../../../testing/fixtures';
import {pressButton, renderApp} from '../../../testing/renderApp';

test('Recents lists the last 20 cases', async () => {
  await renderApp({path: 'recents', records: {cases: Array.from({length: 21}, () => buildCase())}});
  expect(screen.getAllByLabelText('Repeat PPV for RD')).toHaveLength(20);
});

test('Repeat fills the form from which Recents was opened', async () => {
  await renderApp({path: 'log', records: {cases: [buildCase()]}});
  await pressButton('Recents');
  await pressButton('Repeat PPV for RD');
  expect(screen.getByLabelText('Diagnosis')).toHaveDisplayValue('Mac-off RRD');
});
