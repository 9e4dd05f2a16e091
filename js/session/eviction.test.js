import {flushPromises, startDevice, startSignedInDevice} from '../../testing/device';
import {buildAccount, buildCase} from '../../testing/fixtures';
import {saveRecords} from '../sync/recordActions';
import {selectCases} from '../sync/recordSelectors';
import {signOut} from './sessionActions';

const listKeys = async ({storage}, prefix) => (await storage.listEntries(prefix)).map(([key]) => key);
const listIds = (records) => records.map(({id}) => id).sort();

describe('after the browser evicts the storage of an offline tab', () => {
  let device;
  let syncStore;

  beforeEach(async () => {
    ({device, syncStore} = await startSignedInDevice({records: {cases: [buildCase({id: 'synced'})]}}));
    device.services.connectivity.setOnline(false);
    await device.dispatch(saveRecords({cases: [buildCase({id: 'pending', diagnosis: 'ERM'})]}));
    await flushPromises();
    await device.services.storage.removeMany(await listKeys(device.services, ''));
  });

  test('a pending case uploads', async () => {
    device.services.connectivity.setOnline(true);
    await flushPromises();
    expect(listIds(syncStore.listRecords('cases'))).toEqual(['pending', 'synced']);
  });

  test('a failed sync stores the log again for a reload', async () => {
    await device.sync();
    device.stop();
    expect(listIds((await startDevice(device.services)).select(selectCases))).toEqual(['pending', 'synced']);
  });

  test('an edit keeps the other fields of its case', async () => {
    await device.dispatch(saveRecords({cases: [{id: 'pending', role: 'assisting'}]}));
    expect(device.select(selectCases)).toContainEqual(expect.objectContaining({role: 'assisting', diagnosis: 'ERM'}));
  });

  test('sign-out keeps only the pending case', async () => {
    await device.dispatch(signOut());
    expect(await listKeys(device.services, 'users/')).toEqual(['users/maya/records/cases/pending']);
  });
});

test('a tab does not store the log again after another tab signed out', async () => {
  const {device} = await startSignedInDevice({records: {cases: [buildCase()]}});
  const otherTab = await startDevice(device.services);
  await otherTab.dispatch(signOut());
  await device.sync();
  expect(await listKeys(device.services, 'users/')).toEqual([]);
});

test('a sign-in downloads the log although its cursor was stored after an eviction', async () => {
  const {device} = await startSignedInDevice({records: {cases: [buildCase()]}});
  device.stop();
  await device.services.storage.removeMany(
    (await listKeys(device.services, '')).filter((key) => !key.endsWith('pullState')),
  );
  const reloadedTab = await startDevice(device.services);
  await reloadedTab.signIn();
  expect(reloadedTab.select(selectCases)).toHaveLength(1);
});

test.each([
  ['fellow', 1],
  ['director', 0],
])('opening the session of a %s requests persistent storage %i times', async (role, requestCount) => {
  const {device} = await startSignedInDevice({account: buildAccount(role)});
  const requestPersistence = jest.spyOn(device.services.storage, 'requestPersistence');
  await startDevice(device.services);
  expect(requestPersistence).toHaveBeenCalledTimes(requestCount);
});
