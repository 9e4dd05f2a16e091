// A proxy that answers every request with an earlier response must not keep a sync running.
import {flushPromises, startSignedInDevice} from '../../testing/device';
import {buildCase} from '../../testing/fixtures';
import {deleteRecords, saveRecords} from './recordActions';
import {selectSyncStatus} from './statusSelectors';

const PUSH = 'POST /sync/push';
const PULL = 'GET /sync/pull';
// Ends a sync that has no bound, so that its test fails and does not hang.
const MAX_REPLAY_COUNT = 50;

let device;
let server;
let syncStore;
let replayCount;

beforeEach(async () => {
  ({device, server, syncStore} = await startSignedInDevice({records: {cases: [buildCase({id: 'case-1'})]}}));
  replayCount = 0;
});

afterEach(() => device.stop());

/** Answers `route` with `getResponse()`, and returns the function that ends the replay. */
function replayResponses(route, getResponse) {
  return server.setRoute(route, (request, sendRequest) =>
    replayCount++ < MAX_REPLAY_COUNT ? getResponse() : sendRequest(request),
  );
}

const pullFirstPage = () => syncStore.pullRecords({limit: 50});

describe('a page from before a restore', () => {
  let endReplay;

  beforeEach(async () => {
    const page = pullFirstPage();
    syncStore.restoreEmptyBackup();
    endReplay = replayResponses(PULL, () => page);
    await device.dispatch(saveRecords({cases: [{id: 'case-1', diagnosis: 'Edited'}]}));
    await flushPromises();
  });

  test('fails the sync', () => {
    expect(device.select(selectSyncStatus)).toBe('failed');
  });

  test('is requested again with backoff', async () => {
    // The delays are at most 2, 4 and 8 seconds, and the fourth ends after 22 seconds at the earliest.
    await jest.advanceTimersByTimeAsync(20_000);
    expect(replayCount).toBe(4);
  });

  test('does not replace an edit', async () => {
    endReplay();
    await device.sync();
    expect(syncStore.listRecords('cases')).toMatchObject([{diagnosis: 'Edited'}]);
    expect(device.select(selectSyncStatus)).toBe('synced');
  });
});

test('a push stops at the second change of the sync epoch', async () => {
  replayResponses(PUSH, () => ({results: [], syncEpoch: `database ${replayCount}:program`}));
  await device.dispatch(saveRecords({cases: [buildCase()]}));
  await flushPromises();
  expect(replayCount).toBe(2);
});

test('a page that has more records and does not advance the cursor fails the sync', async () => {
  const page = {...pullFirstPage(), hasMore: true};
  syncStore.writeRecords({cases: [buildCase()]});
  replayResponses(PULL, () => page);
  await device.sync();
  expect(device.select(selectSyncStatus)).toBe('failed');
});

test('a sync ends although each page queues a deletion again', async () => {
  const page = pullFirstPage();
  replayResponses(PULL, () => page);
  await device.dispatch(deleteRecords({cases: ['case-1']}));
  await flushPromises();
  expect(replayCount).toBe(11);
});
