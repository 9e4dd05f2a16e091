import {buildErrorResponse} from '../../dev/standIns/fakeServer';
import {flushPromises, startDevice, startSignedInDevice} from '../../testing/device';
import {buildCase, NOW} from '../../testing/fixtures';
import {REQUEST_TIMEOUT_MS} from '../api/httpClient';
import {saveRecords} from './recordActions';
import {selectCases, selectConflicts} from './recordSelectors';
import {selectSyncStatus} from './statusSelectors';

const PUSH = 'POST /sync/push';

async function saveCases(device, ...cases) {
  await device.dispatch(saveRecords({cases}));
  await flushPromises();
}

test('a response that is lost after the commit leaves one synced case', async () => {
  const {device, server, syncStore} = await startSignedInDevice();
  const restoreRoute = server.setRoute(PUSH, (request, commitPush) => {
    commitPush(request);
    throw new TypeError('Network failure');
  });
  await saveCases(device, buildCase());
  restoreRoute();
  await device.sync();
  expect(syncStore.listRecords('cases')).toHaveLength(1);
  expect(device.select(selectCases)).toMatchObject([{syncState: 'synced'}]);
  expect(device.select(selectConflicts)).toEqual([]);
});

test('an edit during the upload reaches the server', async () => {
  const {device, server, syncStore} = await startSignedInDevice();
  const restoreRoute = server.setRoute(PUSH, async (request, commitPush) => {
    restoreRoute();
    await device.dispatch(saveRecords({cases: [{id: 'case-1', diagnosis: 'Edited'}]}));
    return commitPush(request);
  });
  await saveCases(device, buildCase({id: 'case-1'}));
  expect(syncStore.listRecords('cases')).toMatchObject([{diagnosis: 'Edited'}]);
});

test('pending cases upload after a restart', async () => {
  const {device, syncStore} = await startSignedInDevice();
  device.services.connectivity.setOnline(false);
  await saveCases(device, buildCase(), buildCase());
  device.stop();
  device.services.connectivity.setOnline(true);
  await startDevice(device.services);
  expect(syncStore.listRecords('cases')).toHaveLength(2);
});

test('an edit replaces a version that was saved with a clock one year ahead', async () => {
  const {device, syncStore} = await startSignedInDevice();
  jest.setSystemTime(new Date('2028-01-14T12:00:00.000Z'));
  await saveCases(device, buildCase({id: 'case-1'}));
  jest.setSystemTime(NOW);
  await saveCases(device, {id: 'case-1', diagnosis: 'Edited'});
  expect(syncStore.listRecords('cases')).toMatchObject([{diagnosis: 'Edited', updatedAt: '2028-01-14T12:00:00.001Z'}]);
});

test('one invalid item does not stop the rest of its batch', async () => {
  const {device, syncStore} = await startSignedInDevice();
  syncStore.validateRecord = ({id}) => id === 'invalid' && {status: 422, message: 'Refused.', field: 'diagnosis'};
  await saveCases(device, buildCase({id: 'invalid'}), buildCase({id: 'valid'}));
  expect(device.select(selectCases)).toMatchObject([
    {id: 'valid', syncState: 'synced'},
    {id: 'invalid', syncState: 'error', syncError: {message: 'Refused.', field: 'diagnosis'}},
  ]);
});

test.each([
  [400, 'error'],
  [403, 'error'],
  [413, 'error'],
  [401, 'pending'],
  [408, 'pending'],
  [429, 'pending'],
  [500, 'pending'],
  [503, 'pending'],
])('a request-level %i leaves the case in the %s state', async (status, syncState) => {
  const {device, server} = await startSignedInDevice();
  server.setRoute(PUSH, () => buildErrorResponse(status));
  await saveCases(device, buildCase());
  expect(device.select(selectCases)).toMatchObject([{syncState}]);
});

test('a response that arrives after the timeout is discarded', async () => {
  const {device, server} = await startSignedInDevice();
  server.setRoute(PUSH, async (request, commitPush) => {
    await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS + 100));
    return commitPush(request);
  });
  await saveCases(device, buildCase());
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 200);
  expect(device.select(selectCases)).toMatchObject([{syncState: 'pending'}]);
});

test('an offline device sends no request', async () => {
  const {device, server} = await startSignedInDevice();
  device.services.connectivity.setOnline(false);
  await saveCases(device, buildCase());
  expect(server.listRequests(PUSH)).toEqual([]);
});

test('the upload after a reconnection does not report the offline attempt as a failure', async () => {
  const {device} = await startSignedInDevice();
  device.services.connectivity.setOnline(false);
  await saveCases(device, buildCase());
  device.services.connectivity.setOnline(true);
  expect(device.select(selectSyncStatus)).toBe('syncing');
});

test('a failing sync is retried with growing delays', async () => {
  const {device, server} = await startSignedInDevice();
  server.setRoute(PUSH, () => buildErrorResponse(503));
  await saveCases(device, buildCase());
  // The delays are at most 2, 4 and 8 seconds, and the fourth ends after 22 seconds at the earliest.
  await jest.advanceTimersByTimeAsync(20_000);
  expect(server.listRequests(PUSH)).toHaveLength(4);
});

test('a pull follows microsecond cursors through every page', async () => {
  const {device, syncStore} = await startSignedInDevice();
  syncStore.pageSize = 2;
  syncStore.writeRecords({cases: Array.from({length: 5}, () => buildCase())});
  await device.sync();
  expect(device.select(selectCases)).toHaveLength(5);
});

test('a page that could not be stored is pulled again', async () => {
  const {device, syncStore} = await startSignedInDevice();
  syncStore.writeRecords({cases: [buildCase()]});
  jest.spyOn(device.services.storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await device.sync();
  await device.sync();
  expect(device.select(selectCases)).toHaveLength(1);
});

test('a server-owned change is adopted although updatedAt is equal', async () => {
  const {device, syncStore} = await startSignedInDevice({records: {cases: [buildCase({id: 'case-1'})]}});
  syncStore.writeRecords({cases: [{id: 'case-1', attendingMemberId: 'munoz'}]});
  await device.sync();
  expect(device.select(selectCases)).toMatchObject([{attendingMemberId: 'munoz'}]);
});

test('a later version from another device replaces an unsynced edit and reports it', async () => {
  const {device, syncStore} = await startSignedInDevice({records: {cases: [buildCase({id: 'case-1'})]}});
  syncStore.writeRecords({cases: [{id: 'case-1', diagnosis: 'Remote', updatedAt: '2027-02-01T00:00:00.000Z'}]});
  await saveCases(device, {id: 'case-1', diagnosis: 'Local'});
  expect(device.select(selectCases)).toMatchObject([{diagnosis: 'Remote', syncState: 'synced'}]);
  expect(device.select(selectConflicts)).toMatchObject([{lostValues: {diagnosis: 'Local'}}]);
});

test('a new sync epoch uploads the synced cases again', async () => {
  const {device, syncStore} = await startSignedInDevice({records: {cases: [buildCase({id: 'case-1'})]}});
  syncStore.restoreEmptyBackup();
  await device.sync();
  expect(syncStore.listRecords('cases')).toMatchObject([{id: 'case-1'}]);
});

test('an outdated synced case that is uploaded again is not reported as a replaced edit', async () => {
  const {device, syncStore} = await startSignedInDevice({records: {cases: [buildCase({id: 'case-1'})]}});
  syncStore.writeRecords({cases: [{id: 'case-1', diagnosis: 'Remote', updatedAt: '2027-02-01T00:00:00.000Z'}]});
  syncStore.epoch = 'initial:another program';
  await device.sync();
  expect(device.select(selectCases)).toMatchObject([{diagnosis: 'Remote'}]);
  expect(device.select(selectConflicts)).toEqual([]);
});
