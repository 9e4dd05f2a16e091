import {screen} from '@testing-library/react-native';
import {buildCase} from '../../../testing/fixtures';
import {fillField, pressButton, renderApp} from '../../../testing/renderApp';

const renderCase = () => renderApp({path: 'cases/case-1', records: {cases: [buildCase({id: 'case-1'})]}});

async function editDiagnosis(diagnosis) {
  await pressButton('Edit case');
  await fillField('Diagnosis', diagnosis);
}

async function renderRefusedCase() {
  const app = await renderCase();
  app.syncStore.validateRecord = () => ({status: 422, message: 'This location isn’t in your program.'});
  await editDiagnosis('Giant tear');
  await pressButton('Save');
  return app;
}

test('a saved edit appears on Case detail', async () => {
  await renderCase();
  await editDiagnosis('Giant tear');
  await pressButton('Save');
  expect(screen.getByRole('heading', {name: 'Case'})).toBeOnTheScreen();
  expect(screen.getByText('Giant tear')).toBeOnTheScreen();
});

test('closing an edited form asks before it discards the changes', async () => {
  await renderCase();
  await editDiagnosis('Giant tear');
  await pressButton('Close');
  await pressButton('Discard changes');
  expect(screen.getByText('Mac-off RRD')).toBeOnTheScreen();
});

test('a deletion syncs as a tombstone', async () => {
  const {syncStore} = await renderCase();
  await pressButton('Delete case');
  await pressButton('Delete');
  expect(syncStore.listRecords('cases')[0].deletedAt).toEqual(expect.any(String));
});

test('a refused case shows the reason', async () => {
  await renderRefusedCase();
  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t sync. This location isn’t in your program.');
});

test('Retry uploads a refused case again', async () => {
  const {syncStore} = await renderRefusedCase();
  syncStore.validateRecord = () => null;
  await pressButton('Retry');
  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

test('a link to an unknown case says that it was not found', async () => {
  await renderApp({path: 'cases/unknown'});
  expect(screen.getByText('Case not found')).toBeOnTheScreen();
});
