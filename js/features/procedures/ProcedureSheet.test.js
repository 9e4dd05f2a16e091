import {screen} from '@testing-library/react-native';
import {buildCase, buildRecord} from '../../../testing/fixtures';
import {chooseOption, fillField, pressButton, renderApp, runAndFlush} from '../../../testing/renderApp';

async function openPicker(records) {
  const app = await renderApp({path: 'log', records: {cases: [buildCase()], ...records}});
  await pressButton('All procedures');
  return app;
}

test('a starred procedure syncs as a favorite', async () => {
  const {syncStore} = await openPicker();
  await pressButton('Add Cryopexy to favorites');
  expect(syncStore.listRecords('favorites')).toMatchObject([{procedureId: 'Cryopexy', deletedAt: null}]);
});

test('removing a star deletes the favorites that two devices added', async () => {
  const {syncStore} = await openPicker({
    favorites: [buildRecord({procedureId: 'PDT'}), buildRecord({procedureId: 'PDT'})],
  });
  await fillField('Search procedures', 'pdt');
  await pressButton('Remove PDT from favorites');
  expect(syncStore.listRecords('favorites').filter((favorite) => !favorite.deletedAt)).toEqual([]);
});

test('a custom procedure that is created and used offline uploads with its case', async () => {
  const {services, server} = await openPicker();
  await runAndFlush(() => services.connectivity.setOnline(false));
  await fillField('Search procedures', 'Retinal graft');
  await pressButton('New custom procedure');
  await chooseOption('Other');
  await pressButton('Add procedure');
  await fillField('Diagnosis', 'Macular hole');
  await pressButton('Save');
  await runAndFlush(() => services.connectivity.setOnline(true));
  const [{body}] = server.listRequests('POST /sync/push');
  expect(body).toMatchObject({procedures: [{name: 'Retinal graft'}], cases: [{procedureId: body.procedures[0].id}]});
});

test('a custom procedure needs a category', async () => {
  await openPicker();
  await fillField('Search procedures', 'Retinal graft');
  await pressButton('New custom procedure');
  await pressButton('Add procedure');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose a category.');
});

describe('editing a custom procedure', () => {
  async function openEditor() {
    const procedure = buildRecord({
      name: 'Retinal graft',
      category: 'other',
      custom: true,
      group: 'other',
      requirementKeys: [],
    });
    const app = await openPicker({procedures: [procedure]});
    await fillField('Search procedures', 'graft');
    await pressButton('Edit Retinal graft');
    return app;
  }

  test('a removed procedure leaves the list', async () => {
    await openEditor();
    await pressButton('Remove from your list');
    await pressButton('Remove procedure');
    expect(screen.getByText('No matching procedure')).toBeOnTheScreen();
  });

  test('cancelling the removal keeps the typed name', async () => {
    await openEditor();
    await fillField('Name', 'Amniotic graft');
    await pressButton('Remove from your list');
    await pressButton('Cancel');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Amniotic graft');
  });
});
