import {createFakeBiometrics} from '../dev/standIns/fakeBiometrics';
import {createFakeConnectivity} from '../dev/standIns/fakeConnectivity';
import {createFakeNotifier} from '../dev/standIns/fakeNotifier';
import {createFakeServer, FAKE_PASSWORD} from '../dev/standIns/fakeServer';
import {createMemoryStorage, createMemoryTokenStorage} from '../dev/standIns/memoryStorage';
import {createInstanceChannel} from '../js/platform/phone/instanceChannel';
import {createStorage} from '../js/platform/phone/storage';
import {createPushService} from '../js/platform/pushService';
import {startLifecycle} from '../js/session/lifecycle';
import {signIn} from '../js/session/sessionActions';
import {createStore} from '../js/store';
import {requestSync} from '../js/sync/syncEngine';
import {checkApiContract} from './apiContract';
import {buildAccount, CATALOG} from './fixtures';

/** Resolves after all promise work that does not wait for a timer. */
export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

export function createTestServices(server) {
  return {
    clientType: 'app',
    serverUrl: 'https://plana.test',
    fetch: server.fetch,
    storage: createStorage(createMemoryStorage()),
    tokenStorage: createMemoryTokenStorage(),
    instanceChannel: createInstanceChannel(),
    connectivity: createFakeConnectivity(),
    files: {shareFile: jest.fn(), sharePdf: jest.fn(), clearExports: jest.fn(), pickFile: jest.fn()},
    // Without a sensor, the offer of the lock interrupts no test.
    biometrics: createFakeBiometrics(null),
    haptics: {playEffect: jest.fn()},
    createPushService: (apiClient) => createPushService(createFakeNotifier(), apiClient),
  };
}

/** Returns a stand-in server with one user, who has `records`. */
export function createTestServer({account = buildAccount(), catalog = CATALOG, records = {}} = {}) {
  const server = createFakeServer(catalog);
  server.fetch = checkApiContract(server.fetch);
  const serverUser = server.addUser(account);
  serverUser.syncStore.writeRecords(records);
  return {server, serverUser, syncStore: serverUser.syncStore};
}

/** Starts the real store, session and sync engine on `services`, without any screen. */
export async function startDevice(services) {
  const store = createStore(services);
  const stop = store.dispatch(startLifecycle());
  await flushPromises();
  const device = {
    services,
    stop,
    dispatch: store.dispatch,
    select: (selector) => selector(store.getState()),
    async sync() {
      await store.dispatch(requestSync());
      await flushPromises();
    },
    async signIn(email = buildAccount().user.email) {
      await store.dispatch(signIn({email, password: FAKE_PASSWORD}));
      await device.sync();
    },
  };
  return device;
}

/** Returns a signed-in device and its stand-in server. */
export async function startSignedInDevice(options) {
  const backend = createTestServer(options);
  const device = await startDevice(createTestServices(backend.server));
  await device.signIn(backend.serverUser.account.user.email);
  return {...backend, device};
}
