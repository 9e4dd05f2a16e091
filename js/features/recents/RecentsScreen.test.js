import {screen} from '@testing-library/react-native';
import {buildCase} from '../../../testing/fixtures';
import {fillField, pressButton, renderApp} from '../../../testing/renderApp';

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

test('repeating the same case again replaces the changes to the form', async () => {
  await renderApp({path: 'log?repeat=case-1', records: {cases: [buildCase({id: 'case-1'})]}});
  await fillField('Diagnosis', 'Giant tear');
  await pressButton('Recents');
  await pressButton('Repeat PPV for RD');
  expect(screen.getByLabelText('Diagnosis')).toHaveDisplayValue('Mac-off RRD');
});

test.each([
  ['Repeat', 'log?repeat=case-1', 'Save'],
  ['Bulk duplicate', 'cases/case-1/duplicate', 'Save 1 copy'],
])('%s copies the steps, and no patient code, eye or private detail', async (_name, path, buttonName) => {
  const details = {patientCode: 'A-1', eye: 'left', complicationKeys: ['lens_touch'], privateNote: 'Go slower'};
  const {syncStore} = await renderApp({
    path,
    records: {cases: [buildCase({id: 'case-1', stepKeys: ['sf6'], ...details})]},
  });
  await pressButton(buttonName);
  expect(syncStore.listRecords('cases')[1]).toMatchObject({
    stepKeys: ['sf6'],
    patientCode: null,
    eye: null,
    complicationKeys: [],
    privateNote: null,
  });
});
