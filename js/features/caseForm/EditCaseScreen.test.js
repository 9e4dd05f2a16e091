import {screen} from '@testing-library/react-native';
import {buildCase} from '../../../testing/fixtures';
import {waitForNextSync} from '../../../testing/logbook';
import {fillField, pressButton, renderApp} from '../../../testing/renderApp';

async function editDiagnosis() {
  const app = await renderApp({path: 'cases/case-1', records: {cases: [buildCase({id: 'case-1'})]}});
  await pressButton('Edit case');
  await fillField('Diagnosis', 'Giant tear');
  return app;
}

test('a saved edit appears on Case detail', async () => {
  await editDiagnosis();
  await pressButton('Save');
  expect(screen.getByRole('heading', {name: 'Case'})).toBeOnTheScreen();
  expect(screen.getByText('Giant tear')).toBeOnTheScreen();
});

test('closing an edited form asks before it discards the changes', async () => {
  await editDiagnosis();
  await pressButton('Close');
  await pressButton('Discard changes');
  expect(screen.getByText('Mac-off RRD')).toBeOnTheScreen();
});

test('Save keeps a field that another device changed while the form was open', async () => {
  const {syncStore} = await editDiagnosis();
  syncStore.writeRecords({cases: [{id: 'case-1', role: 'assisting', updatedAt: '2027-01-13T00:00:00.000Z'}]});
  await waitForNextSync();
  await pressButton('Save');
  expect(syncStore.listRecords('cases')).toMatchObject([{diagnosis: 'Giant tear', role: 'assisting'}]);
});
