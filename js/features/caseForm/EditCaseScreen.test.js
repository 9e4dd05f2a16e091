import {screen} from '@testing-library/react-native';
import {buildAccount, buildCase, FELLOWSHIP} from '../../../testing/fixtures';
import {waitForNextSync} from '../../../testing/logbook';
import {fillField, pressButton, pressRole, renderApp} from '../../../testing/renderApp';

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

test('the date of a case from an earlier program is limited to that fellowship', async () => {
  const earlierFellowships = [{...FELLOWSHIP, programId: 'harborview', lastDate: '2027-01-09'}];
  await renderApp({
    path: 'cases/case-1/edit',
    account: buildAccount('fellow', {fellowship: {...FELLOWSHIP, start: '2027-01-10'}, earlierFellowships}),
    records: {cases: [buildCase({id: 'case-1', programId: 'harborview', surgeryDate: '2027-01-05'})]},
  });
  await pressButton(/^Date:/);
  const shortcuts = screen.getAllByRole('radio', {name: /^(Today|Yesterday|\w{3} \d+)$/});
  expect(shortcuts.map(({props}) => props.accessibilityLabel)).toEqual(['Sat 9', 'Fri 8']);
});

test('Save after a change that was reverted uploads nothing', async () => {
  const cases = [buildCase({id: 'case-1', stepKeys: ['sf6', 'endolaser']})];
  const {server} = await renderApp({path: 'cases/case-1/edit', records: {cases}});
  await pressRole('checkbox', 'SF6');
  await pressRole('checkbox', 'SF6');
  await fillField('Diagnosis', 'Mac-off RRD ');
  await pressButton('Save');
  expect(server.listRequests('POST /sync/push')).toEqual([]);
});
