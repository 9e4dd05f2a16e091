import {fireEvent, screen} from '@testing-library/react-native';
import {buildCase, buildRecord} from '../../../testing/fixtures';
import {chooseOption, fillField, pressButton, pressRole, renderApp, runAndFlush} from '../../../testing/renderApp';

async function openPicker(records) {
  const app = await renderApp({path: 'log', records: {cases: [buildCase()], ...records}});
  await pressButton('Search or type');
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

describe('shorthand', () => {
  async function typeShorthand(text = '25g PPV/SB/PPL/EL/SO OS') {
    const app = await openPicker();
    await fillField('Search procedures', text);
    return app;
  }

  const submitQuery = () => runAndFlush(() => fireEvent(screen.getByLabelText('Search procedures'), 'submitEditing'));

  test('the best match says what it counts toward', async () => {
    await typeShorthand();
    expect(screen.getByText('Counts toward vitrectomy and scleral buckle')).toBeOnTheScreen();
  });

  test('for an assisting case, the best match says that its credit needs the primary role', async () => {
    await openPicker({cases: [buildCase({role: 'assisting'})]});
    await fillField('Search procedures', 'PPV/SB');
    expect(screen.getByText('As primary, counts toward vitrectomy and scleral buckle')).toBeOnTheScreen();
  });

  test('the best match sets the procedure, steps and eye', async () => {
    const {syncStore} = await typeShorthand();
    await submitQuery();
    await chooseOption('Mac-off RRD');
    await pressButton('Save');
    expect(syncStore.listRecords('cases')[1]).toMatchObject({
      procedureId: 'PPV + SB',
      stepKeys: ['lensectomy', 'endolaser', 'silicone_oil'],
      eye: 'left',
    });
  });

  test('an unknown term stays on screen after the Search key', async () => {
    await typeShorthand('PPV/xyzzy/EL');
    await submitQuery();
    expect(screen.getByText('Not recognized, and left out: “xyzzy”')).toBeOnTheScreen();
  });
});

test('a custom procedure is saved with its group and several requirements', async () => {
  const {syncStore} = await openPicker();
  await fillField('Search procedures', 'Macular buckle');
  await pressButton('New custom procedure');
  await chooseOption('PPV');
  await pressRole('checkbox', 'Scleral buckle');
  await chooseOption('Macula');
  await pressButton('Add procedure');
  expect(syncStore.listRecords('procedures')).toMatchObject([
    {group: 'macula', requirementKeys: ['vitrectomy', 'scleral_buckle']},
  ]);
});

test('renaming a custom procedure keeps its requirements', async () => {
  const fields = {name: 'Graft', category: 'other', custom: true, group: 'macula', requirementKeys: ['vitrectomy']};
  const {syncStore} = await openPicker({procedures: [buildRecord(fields)]});
  await pressButton('Edit Graft');
  await fillField('Name', 'Retinal graft');
  await pressButton('Save procedure');
  expect(syncStore.listRecords('procedures')).toMatchObject([{name: 'Retinal graft', requirementKeys: ['vitrectomy']}]);
});
