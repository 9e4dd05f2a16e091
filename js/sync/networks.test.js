import {buildErrorResponse} from '../../dev/standIns/fakeServer';
import {flushPromises, startSignedInDevice} from '../../testing/device';
import {buildCase} from '../../testing/fixtures';
import {selectSessionStatus} from '../state/sessionSlice';
import {saveRecords} from './recordActions';
import {selectCases} from './recordSelectors';
import {selectPendingEntries} from './statusSelectors';
import {selectSyncProgress} from './syncSlice';

const PUSH = 'POST /sync/push';
const PULL = 'GET /sync/pull';

const buildCases = (caseCount) => Array.from({length: caseCount}, () => buildCase());

async function saveCases(device, caseCount) {
  await device.dispatch(saveRecords({cases: buildCases(caseCount)}));
  await flushPromises();
}

function limitBandwidth(server, kilobitsPerSecond) {
  const transferBody = (body) =>
    new Promise((resolve) => setTimeout(resolve, (JSON.stringify(body).length * 8) / kilobitsPerSecond, body));
  for (const route of [PUSH, PULL]) {
    server.setRoute(route, async (request, handleRequest) => {
      await transferBody(request.body);
      return transferBody(handleRequest(request));
    });
  }
}

describe('at 50 kbit/s', () => {
  test('500 cases upload within a minute', async () => {
    const {device, server} = await startSignedInDevice();
    limitBandwidth(server, 50);
    await saveCases(device, 500);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(device.select(selectPendingEntries)).toHaveLength(0);
  });

  test('500 cases download within a minute', async () => {
    const {device, server, syncStore} = await startSignedInDevice();
    limitBandwidth(server, 50);
    syncStore.writeRecords({cases: buildCases(500)});
    device.sync();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(device.select(selectCases)).toHaveLength(500);
  });

  test('500 cases upload after a fast network has enlarged the batches', async () => {
    const {device, server} = await startSignedInDevice();
    await saveCases(device, 50);
    limitBandwidth(server, 50);
    await saveCases(device, 500);
    await jest.advanceTimersByTimeAsync(120_000);
    expect(device.select(selectPendingEntries)).toHaveLength(0);
  });
});

test('at 5 kbit/s, 50 cases upload in smaller batches after a timeout', async () => {
  const {device, server} = await startSignedInDevice();
  limitBandwidth(server, 5);
  await saveCases(device, 50);
  await jest.advanceTimersByTimeAsync(150_000);
  expect(device.select(selectPendingEntries)).toHaveLength(0);
});

test('on a fast network, batches grow to the limit of the server', async () => {
  const {device, server} = await startSignedInDevice();
  await saveCases(device, 551);
  expect(server.listRequests(PUSH).map(({body}) => body.cases.length)).toEqual([50, 500, 1]);
});

test('feedback requests upload oldest first', async () => {
  const {device, server} = await startSignedInDevice();
  const feedbackRequests = [
    {id: 'first', caseId: 'case-1', status: 'withdrawn', createdAt: '2027-01-12T00:00:00.000Z'},
    {id: 'second', caseId: 'case-1', status: 'pending', createdAt: '2027-01-13T00:00:00.000Z'},
  ];
  await device.dispatch(saveRecords({feedbackRequests}));
  await flushPromises();
  expect(server.listRequests(PUSH)[0].body.feedbackRequests).toMatchObject([{id: 'first'}, {id: 'second'}]);
});

describe.each([
  ['an HTML 403', '<h1>Blocked</h1>', 403],
  ['an HTML 401', '<h1>Sign in to the guest network</h1>', 401],
  ['a JSON 401', '{"error": "unauthorized"}', 401],
  ['an HTML 200', '<h1>Welcome</h1>', 200],
  ['a JSON 200', '{"captive": true}', 200],
  ['an empty 200', null, 200],
])('%s from a proxy', (_description, body, status) => {
  const buildProxyResponse = () => new Response(body, {status});

  test('leaves a pushed case pending', async () => {
    const {device, server} = await startSignedInDevice();
    server.setRoute(PUSH, buildProxyResponse);
    await saveCases(device, 1);
    expect(device.select(selectCases)).toMatchObject([{syncState: 'pending'}]);
  });

  test('to a token refresh keeps the user signed in', async () => {
    const {device, server} = await startSignedInDevice();
    server.expireTokens('access');
    server.setRoute('POST /auth/refresh', buildProxyResponse);
    await device.sync();
    expect(device.select(selectSessionStatus)).toBe('signedIn');
  });

  test('is reported as an unreachable server', async () => {
    const {device, server} = await startSignedInDevice();
    server.setRoute('GET /sync/status', buildProxyResponse);
    await device.sync();
    expect(device.select(selectSyncProgress).failureMessage).toBe('Can’t reach the server. Check your connection.');
  });
});

describe.each([
  [503, 'seconds', () => '120'],
  [429, 'seconds', () => '120'],
  [503, 'a date', () => new Date(Date.now() + 120_000).toUTCString()],
])('after a %i with a Retry-After of two minutes as %s', (status, _format, getRetryAfter) => {
  async function failFirstPush() {
    const context = await startSignedInDevice();
    const restoreRoute = context.server.setRoute(PUSH, () => {
      restoreRoute();
      const response = buildErrorResponse(status);
      response.headers.set('Retry-After', getRetryAfter());
      return response;
    });
    await saveCases(context.device, 1);
    return context;
  }

  test('neither the backoff nor another save pushes earlier', async () => {
    const {device, server} = await failFirstPush();
    await saveCases(device, 1);
    await jest.advanceTimersByTimeAsync(119_000);
    expect(server.listRequests(PUSH)).toHaveLength(1);
  });

  test('the case uploads afterwards', async () => {
    const {syncStore} = await failFirstPush();
    await jest.advanceTimersByTimeAsync(151_000);
    expect(syncStore.listRecords('cases')).toHaveLength(1);
  });

  test('a sync that the user requests pushes at once', async () => {
    const {device, syncStore} = await failFirstPush();
    await device.sync();
    expect(syncStore.listRecords('cases')).toHaveLength(1);
  });
});
