import {advanceTime} from '../../testing/appState';
import {flushPromises, startSignedInDevice} from '../../testing/device';
import {buildAccount, buildCase, CATALOG} from '../../testing/fixtures';
import {renderWithNotifications} from '../../testing/notifications';
import {fillField, pressButton} from '../../testing/renderApp';
import {selectCatalog, selectProgram} from './accountSelectors';
import {saveRecords} from './recordActions';
import {selectCases} from './recordSelectors';
import {POLL_INTERVAL_MS} from './syncScheduler';

/** Returns the routes that `server` receives during `action`. */
async function recordRoutes(server, action) {
  const startIndex = server.requests.length;
  await action();
  return server.requests.slice(startIndex).map(({route}) => route);
}

const renderWithAllPolling = (options) =>
  renderWithNotifications({stored: {enabledTypes: ['program_update']}, ...options});

test('a saved case takes a push and a pull', async () => {
  const {server} = await renderWithAllPolling({path: 'cases/case-1', records: {cases: [buildCase({id: 'case-1'})]}});
  await pressButton('Edit case');
  await fillField('Diagnosis', 'Giant tear');
  expect(await recordRoutes(server, () => pressButton('Save'))).toEqual(['POST /sync/push', 'GET /sync/pull']);
});

test.each(['fellow', 'attending', 'coordinator', 'director'])(
  'an idle %s sends three requests in two minutes',
  async (role) => {
    const {server} = await renderWithAllPolling({account: buildAccount(role)});
    expect(await recordRoutes(server, () => advanceTime(120_000))).toEqual(Array(3).fill('GET /sync/status'));
  },
);

describe.each(['fellow', 'attending', 'coordinator', 'director'])('within one poll interval, a %s receives', (role) => {
  test('a changed account', async () => {
    const {device, serverUser} = await startSignedInDevice({account: buildAccount(role)});
    serverUser.account.program.feedbackEnabled = false;
    await advanceTime(POLL_INTERVAL_MS);
    expect(device.select(selectProgram).feedbackEnabled).toBe(false);
  });

  test('a changed catalog', async () => {
    const {device, server} = await startSignedInDevice({account: buildAccount(role)});
    server.catalog = {...CATALOG, locations: []};
    await advanceTime(POLL_INTERVAL_MS);
    expect(device.select(selectCatalog).locations).toEqual([]);
  });
});

test('an idle device pulls a case from another device', async () => {
  const {device, syncStore} = await startSignedInDevice();
  syncStore.writeRecords({cases: [buildCase()]});
  await advanceTime(POLL_INTERVAL_MS);
  expect(device.select(selectCases)).toHaveLength(1);
});

test('a save does not postpone the poll', async () => {
  const {device, server} = await startSignedInDevice();
  await advanceTime(POLL_INTERVAL_MS - 1000);
  await device.dispatch(saveRecords({cases: [buildCase()]}));
  await flushPromises();
  expect(await recordRoutes(server, () => advanceTime(1000))).toEqual(['GET /sync/status']);
});
