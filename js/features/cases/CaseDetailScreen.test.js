import {screen} from '@testing-library/react-native';
import {buildCase} from '../../../testing/fixtures';
import {fillField, pressButton, renderApp} from '../../../testing/renderApp';

const renderCase = (fields) =>
  renderApp({path: 'cases/case-1', records: {cases: [buildCase({id: 'case-1', ...fields})]}});

async function renderRefusedCase() {
  const app = await renderCase();
  app.syncStore.validateRecord = () => ({status: 422, message: 'This location isn’t in your program.'});
  await pressButton('Edit case');
  await fillField('Diagnosis', 'Giant tear');
  await pressButton('Save');
  return app;
}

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

test.each([
  ['lakeside', 1],
  ['earlier', 0],
])('a case of the program %s offers Bulk duplicate %i times', async (programId, expected) => {
  await renderCase({programId});
  expect(screen.queryAllByRole('button', {name: 'Bulk duplicate'})).toHaveLength(expected);
});
