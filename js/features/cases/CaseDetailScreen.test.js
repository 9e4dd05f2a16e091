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

test('Undo restores a deleted case', async () => {
  const {syncStore} = await renderCase();
  for (const name of ['Delete case', 'Delete', 'Undo']) {
    await pressButton(name);
  }
  expect(syncStore.listRecords('cases')[0].deletedAt).toBeNull();
});

test('Counts toward includes the credit of a step', async () => {
  await renderCase({stepKeys: ['scleral_buckle']});
  expect(screen.getByRole('button', {name: 'Scleral buckle'})).toHaveTextContent(/1 \/ 20$/);
});

test('an assisted case says which requirements count only primary cases', async () => {
  await renderCase({role: 'assisting'});
  expect(screen.getByText('Only primary cases count toward vitrectomy.')).toBeOnTheScreen();
});

test('a complication is marked as private', async () => {
  await renderCase({complicationKeys: ['lens_touch']});
  expect(screen.getAllByText(/^(Only you can see this|Lens touch)$/)).toHaveLength(2);
});
