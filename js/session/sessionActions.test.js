import {buildErrorResponse} from '../../dev/standIns/fakeServer';
import {startDevice, startSignedInDevice} from '../../testing/device';
import {buildAccount, buildCase} from '../../testing/fixtures';
import {selectSessionStatus} from '../state/sessionSlice';
import {saveRecords} from '../sync/recordActions';
import {selectCases} from '../sync/recordSelectors';
import {signOut} from './sessionActions';

const REFRESH = 'POST /auth/refresh';

/** Returns an offline device with the cases 'synced' and 'pending'. */
async function startWithPendingCase() {
  const context = await startSignedInDevice({records: {cases: [buildCase({id: 'synced'})]}});
  context.device.services.connectivity.setOnline(false);
  await context.device.dispatch(saveRecords({cases: [buildCase({id: 'pending'})]}));
  await context.device.sync();
  return context;
}

async function reconnectDevice(device) {
  device.services.connectivity.setOnline(true);
  await device.sync();
}

function refuseSession(server, code) {
  server.expireTokens('access');
  return server.setRoute(REFRESH, () => buildErrorResponse(401, {code}));
}

const listIds = (records) => records.map((record) => record.id).sort();
const listUserKeys = async (device) => (await device.services.storage.listEntries('users/')).map(([key]) => key);

test('a signed-in app opens with its cases while offline', async () => {
  const {device} = await startWithPendingCase();
  device.stop();
  const restarted = await startDevice(device.services);
  expect(listIds(restarted.select(selectCases))).toEqual(['pending', 'synced']);
});

test('parallel 401 responses share one refresh', async () => {
  const {device, server} = await startSignedInDevice();
  server.expireTokens('access');
  const requestAccount = (_dispatch, _getState, {apiClient}) => apiClient.sendRequest('GET', '/me');
  await Promise.all([requestAccount, requestAccount, requestAccount].map((thunk) => device.dispatch(thunk)));
  expect(server.listRequests(REFRESH)).toHaveLength(1);
});

test('a 5xx during the refresh keeps the user signed in', async () => {
  const {device, server} = await startSignedInDevice();
  server.expireTokens('access');
  server.setRoute(REFRESH, () => buildErrorResponse(503));
  await device.sync();
  expect(device.select(selectSessionStatus)).toBe('signedIn');
});

test('an expired refresh token ends the session', async () => {
  const {device, server} = await startWithPendingCase();
  refuseSession(server, 'session_expired');
  await reconnectDevice(device);
  expect(device.select(selectSessionStatus)).toBe('signedOut');
});

test('after an expired refresh token, a pending case uploads at the next sign-in', async () => {
  const {device, server, syncStore} = await startWithPendingCase();
  refuseSession(server, 'session_expired');
  await reconnectDevice(device);
  await device.signIn();
  expect(listIds(syncStore.listRecords('cases'))).toEqual(['pending', 'synced']);
});

test('after an empty keychain, a pending case uploads at the next sign-in', async () => {
  const {device, syncStore} = await startWithPendingCase();
  device.stop();
  await device.services.tokenStorage.clearTokens();
  const restarted = await startDevice(device.services);
  await reconnectDevice(restarted);
  expect(restarted.select(selectSessionStatus)).toBe('signedOut');
  await restarted.signIn();
  expect(listIds(syncStore.listRecords('cases'))).toEqual(['pending', 'synced']);
});

test('sign-out keeps only the unsynced records', async () => {
  const {device} = await startWithPendingCase();
  await device.dispatch(signOut());
  expect(await listUserKeys(device)).toEqual(['users/maya/records/cases/pending']);
});

test('sign-out without a refresh cookie removes the log', async () => {
  const {device, server} = await startSignedInDevice({records: {cases: [buildCase()]}});
  server.setRoute('POST /auth/logout', () => buildErrorResponse(401, {code: 'missing_token'}));
  await device.dispatch(signOut());
  expect(await listUserKeys(device)).toEqual([]);
});

test('a keychain that is locked keeps the user signed in', async () => {
  const {device} = await startSignedInDevice();
  device.stop();
  jest.spyOn(device.services.tokenStorage, 'loadTokens').mockRejectedValue(new Error('Interaction not allowed'));
  const restarted = await startDevice(device.services);
  expect(restarted.select(selectSessionStatus)).toBe('signedIn');
});

test('sign-out removes the tokens', async () => {
  const {device} = await startSignedInDevice();
  await device.dispatch(signOut());
  expect(await device.services.tokenStorage.loadTokens()).toBeNull();
});

test('sign-out removes the exported files', async () => {
  const {device} = await startSignedInDevice();
  await device.dispatch(signOut());
  expect(device.services.files.clearExports).toHaveBeenCalledTimes(1);
});

describe('another user signs in on a device with a pending case', () => {
  async function switchUser() {
    const context = await startWithPendingCase();
    const otherUser = context.server.addUser(buildAccount('fellow', {user: {id: 'hana', email: 'hana@example.org'}}));
    await context.device.dispatch(signOut());
    await reconnectDevice(context.device);
    await context.device.signIn('hana@example.org');
    return {...context, otherUser};
  }

  test('the case is neither shown to nor uploaded for that user', async () => {
    const {device, otherUser} = await switchUser();
    expect(device.select(selectCases)).toEqual([]);
    expect(otherUser.syncStore.listRecords('cases')).toEqual([]);
  });

  test('the case uploads when its owner returns', async () => {
    const {device, syncStore} = await switchUser();
    await device.dispatch(signOut());
    await device.signIn();
    expect(listIds(syncStore.listRecords('cases'))).toEqual(['pending', 'synced']);
  });
});

test('a refresh that returns the tokens of another user ends the session', async () => {
  const {device, server} = await startSignedInDevice();
  server.expireTokens('access');
  server.setRoute(REFRESH, (request, refreshTokens) => ({...refreshTokens(request), userId: 'hana'}));
  await device.sync();
  expect(device.select(selectSessionStatus)).toBe('signedOut');
});

test('a deleted account leaves no data on the device', async () => {
  const {device, server} = await startWithPendingCase();
  refuseSession(server, 'account_deleted');
  await reconnectDevice(device);
  expect(await listUserKeys(device)).toEqual([]);
});

describe('after the server has restored a backup', () => {
  async function restoreBackup(refusalCode = 'server_restored') {
    const context = await startWithPendingCase();
    context.syncStore.restoreEmptyBackup();
    refuseSession(context.server, refusalCode);
    await reconnectDevice(context.device);
    return context;
  }

  test.each(['server_restored', 'invalid_token'])(
    'a sign-out for %s keeps the synced cases for upload',
    async (code) => {
      const {device, syncStore} = await restoreBackup(code);
      await device.signIn();
      expect(listIds(syncStore.listRecords('cases'))).toEqual(['pending', 'synced']);
    },
  );

  test('an account that is registered again with the same address uploads the cases', async () => {
    const {device, serverUser, syncStore} = await restoreBackup();
    serverUser.account.user.id = 'new-id';
    await device.signIn();
    expect(listIds(syncStore.listRecords('cases'))).toEqual(['pending', 'synced']);
    expect((await listUserKeys(device)).filter((key) => key.startsWith('users/maya/'))).toEqual([]);
  });

  test('an account with another address does not get the cases', async () => {
    const {device, server} = await restoreBackup();
    server.addUser(buildAccount('fellow', {user: {id: 'hana', email: 'hana@example.org'}}));
    await device.signIn('hana@example.org');
    expect(device.select(selectCases)).toEqual([]);
  });

  test('the cases are not pushed until the fellow is admitted again', async () => {
    const {device, serverUser, syncStore} = await restoreBackup();
    serverUser.account.permissions = [];
    await device.signIn();
    expect(syncStore.listRecords('cases')).toEqual([]);
    expect(device.select(selectCases)).toMatchObject([{syncState: 'pending'}, {syncState: 'pending'}]);
  });
});

test('storage from a later release is not opened', async () => {
  const {device} = await startSignedInDevice();
  device.stop();
  await device.services.storage.setItem('schemaVersion', '99');
  const restarted = await startDevice(device.services);
  expect(restarted.select(selectSessionStatus)).toBe('failed');
});
