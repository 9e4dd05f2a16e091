import {buildErrorResponse} from '../../dev/standIns/fakeServer';
import {flushPromises, startSignedInDevice} from '../../testing/device';
import {buildAccount} from '../../testing/fixtures';
import {selectAccount} from '../sync/accountSelectors';
import {queryCache} from './queryCache';

const REQUEST = {path: '/feedback/review'};
const ROUTE = 'GET /feedback/review';

describe.each(['readResource', 'readPages'])('the loaded data of %s', (endpointName) => {
  const endpoint = queryCache.endpoints[endpointName];
  let device;
  let server;
  let serverUser;
  let query;

  beforeEach(async () => {
    ({device, server, serverUser} = await startSignedInDevice({account: buildAccount('director')}));
    server.setRoute(ROUTE, () => ({items: [], nextCursor: null}));
    query = device.dispatch(endpoint.initiate(REQUEST));
    await query;
  });

  const hasData = () => device.select(endpoint.select(REQUEST)).data !== undefined;

  async function failRefetch(status) {
    const restoreRoute = server.setRoute(ROUTE, () => buildErrorResponse(status));
    await query.refetch();
    await flushPromises();
    restoreRoute();
  }

  test.each([403, 404])('is dropped after a %i', async (status) => {
    await failRefetch(status);
    expect(hasData()).toBe(false);
  });

  test('stays after a 503', async () => {
    await failRefetch(503);
    expect(hasData()).toBe(true);
  });

  test('does not return when an outage follows a 403', async () => {
    await failRefetch(403);
    await failRefetch(503);
    expect(hasData()).toBe(false);
  });

  test('loads again when access returns', async () => {
    await failRefetch(403);
    await query.refetch();
    expect(hasData()).toBe(true);
  });

  test('is dropped when a mutation reveals the lost access', async () => {
    [ROUTE, 'PUT /feedback/switch'].forEach((route) => server.setRoute(route, () => buildErrorResponse(403)));
    const mutation = {method: 'PUT', path: '/feedback/switch', body: {feedbackEnabled: false}};
    await device.dispatch(queryCache.endpoints.writeResource.initiate(mutation));
    await flushPromises();
    expect(hasData()).toBe(false);
  });

  test('is dropped when a sync reveals the lost access', async () => {
    server.setRoute(ROUTE, () => buildErrorResponse(403));
    serverUser.account.permissions = [];
    await device.sync();
    expect(hasData()).toBe(false);
  });

  test('refreshes the account when its refetch gets a 403', async () => {
    serverUser.account.permissions = [];
    await failRefetch(403);
    expect(device.select(selectAccount).permissions).toEqual([]);
  });
});
