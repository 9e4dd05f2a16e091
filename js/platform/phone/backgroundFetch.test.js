import {render, screen} from '@testing-library/react-native';
import {AppRegistry, AppState, Linking, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {setAppState} from '../../../testing/appState';
import {createTestServer, createTestServices, flushPromises} from '../../../testing/device';
import {buildCase} from '../../../testing/fixtures';
import {completeForm} from '../../../testing/logbook';
import {buildNotification, renderWithNotifications} from '../../../testing/notifications';
import {pressButton, runAndFlush} from '../../../testing/renderApp';
import {startPhoneApp} from './startPhoneApp';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const TASK_ID = 'react-native-background-fetch';
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

/** Loads the entry point as a launch in the background does, without mounting a component. */
function loadEntryPoint(services) {
  Object.values(BackgroundFetch).forEach((method) => method.mockClear());
  AppState.currentState = 'background';
  startPhoneApp(services);
}

async function mountApp(launchUrl) {
  const RootComponent = registerComponent.mock.lastCall[1]();
  AppState.currentState = 'active';
  Linking.getInitialURL.mockResolvedValue(null);
  render(<RootComponent launchUrl={launchUrl} />);
  await runAndFlush();
}

/** Sends a fetch event by the platform's own route. */
function sendFetchEvent({timeout = false} = {}) {
  if (Platform.OS === 'android') {
    return BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({taskId: TASK_ID, timeout});
  }
  const [, handleFetch, handleTimeout] = BackgroundFetch.configure.mock.lastCall;
  return timeout ? handleTimeout(TASK_ID) : handleFetch(TASK_ID);
}

const failRequest = () => Promise.reject(new TypeError('Network failure'));

/** Saves a second case while the server is unreachable, which leaves it pending. */
async function saveUnsyncedCase({server}) {
  const restoreRoute = server.setRoute('POST /sync/push', failRequest);
  await completeForm();
  await pressButton('Save');
  restoreRoute();
  server.requests.length = 0;
}

/** Returns a signed-in app that was terminated with one pending case, and then launched in the background. */
async function launchInBackground(options) {
  const app = await renderWithNotifications({path: 'log', records: {cases: [buildCase()]}, ...options});
  await saveUnsyncedCase(app);
  screen.unmount();
  loadEntryPoint(app.services);
  return app;
}

/** Starts a fetch whose upload gets no response. */
async function startStalledFetch({server}) {
  const restoreRoute = server.setRoute('POST /sync/push', () => new Promise(() => {}));
  sendFetchEvent();
  await flushPromises();
  restoreRoute();
}

describe('a headless start', () => {
  test('it uploads a pending case', async () => {
    const {syncStore} = await launchInBackground();
    await sendFetchEvent();
    expect(syncStore.listRecords('cases')).toHaveLength(2);
  });

  test('it reports completion only after the upload', async () => {
    await startStalledFetch(await launchInBackground());
    expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  });

  test('it reports completion when the server is unreachable', async () => {
    const {server} = await launchInBackground();
    server.setRoute('POST /sync/push', failRequest);
    await sendFetchEvent();
    expect(BackgroundFetch.finish.mock.calls).toEqual([[TASK_ID]]);
  });

  test('it refreshes an expired access token', async () => {
    const {server, syncStore} = await launchInBackground();
    server.expireTokens('access');
    await sendFetchEvent();
    expect(syncStore.listRecords('cases')).toHaveLength(2);
  });

  test('it sends no request while signed out', async () => {
    const {server} = createTestServer();
    loadEntryPoint(createTestServices(server));
    await sendFetchEvent();
    expect(server.requests).toEqual([]);
  });

  test('only iOS schedules the fetch before a component mounts', () => {
    loadEntryPoint(createTestServices(createTestServer().server));
    expect(BackgroundFetch.configure).toHaveBeenCalledTimes(Platform.select({ios: 1, android: 0}));
  });
});

test('a normal launch schedules the fetch once', async () => {
  loadEntryPoint(createTestServices(createTestServer().server));
  await mountApp();
  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
});

describe('notifications', () => {
  async function fetchNotification(permission) {
    const app = await launchInBackground({device: {permission}, stored: {enabledTypes: ['program_update']}});
    app.store.undelivered.push(buildNotification());
    await sendFetchEvent();
    return app;
  }

  test('an enabled notification is displayed', async () => {
    const {notifier} = await fetchNotification('granted');
    expect(notifier.displayedMessages.map(({title}) => title)).toEqual(['Requirements changed']);
  });

  test('without permission, the notification stays on the server', async () => {
    const {store} = await fetchNotification('denied');
    expect(store.undelivered).toHaveLength(1);
  });
});

test('a keychain that is unreadable on a locked phone keeps the session for the next fetch', async () => {
  const {services, syncStore} = await launchInBackground();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(services.tokenStorage, 'loadTokens').mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await sendFetchEvent();
  expect(syncStore.listRecords('cases')).toHaveLength(1);
  await sendFetchEvent();
  expect(syncStore.listRecords('cases')).toHaveLength(2);
});

describe('the time limit', () => {
  test('it reports completion at once', async () => {
    await startStalledFetch(await launchInBackground());
    sendFetchEvent({timeout: true});
    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  test('the next fetch uploads the interrupted case', async () => {
    const app = await launchInBackground();
    await startStalledFetch(app);
    await runAndFlush(() => sendFetchEvent({timeout: true}));
    await sendFetchEvent();
    expect(app.syncStore.listRecords('cases')).toHaveLength(2);
  });
});

describe('overlap with the app', () => {
  test('an app that opens during a stalled fetch uploads the case itself', async () => {
    const app = await launchInBackground();
    await startStalledFetch(app);
    await mountApp();
    expect(app.syncStore.listRecords('cases')).toHaveLength(2);
  });

  async function suspendWithPendingCase() {
    const app = await launchInBackground();
    await mountApp('plana://app/log');
    await saveUnsyncedCase(app);
    await setAppState('background');
    return app;
  }

  test('a suspended app shows the case that the fetch uploaded as synced', async () => {
    await suspendWithPendingCase();
    await runAndFlush(sendFetchEvent);
    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });

  test('a fetch and a return to the app upload the case once', async () => {
    const {server} = await suspendWithPendingCase();
    sendFetchEvent();
    await setAppState('active');
    expect(server.listRequests('POST /sync/push')).toHaveLength(1);
  });

  test('a fetch sends no request while the app is active', async () => {
    const {server} = await launchInBackground();
    await mountApp();
    server.requests.length = 0;
    await sendFetchEvent();
    expect(server.requests).toEqual([]);
  });
});
