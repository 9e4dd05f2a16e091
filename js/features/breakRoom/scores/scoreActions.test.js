import {buildErrorResponse} from '../../../../dev/standIns/fakeServer';
import {createScoreRoutes} from '../../../../testing/breakRoom';
import {flushPromises, startDevice, startSignedInDevice} from '../../../../testing/device';
import {signOut} from '../../../session/sessionActions';
import {saveConsent, saveScore, syncScores} from './scoreActions';
import {selectBestScore, selectConsent} from './scoreSelectors';

async function startOfflineDevice(serverScores) {
  const {server, device} = await startSignedInDevice();
  const {routes, ownScores} = createScoreRoutes(serverScores);
  Object.entries(routes).forEach(([route, handler]) => server.setRoute(route, handler));
  await device.dispatch(syncScores());
  device.services.connectivity.setOnline(false);
  return {server, device, ownScores};
}

async function reconnectDevice(device) {
  await flushPromises();
  device.services.connectivity.setOnline(true);
  await flushPromises();
}

test('a score made offline uploads on reconnection', async () => {
  const {device, ownScores} = await startOfflineDevice();
  await device.dispatch(saveScore('laser_tear', 500));
  await reconnectDevice(device);
  expect(ownScores.items).toEqual([{game: 'laser_tear', score: 500}]);
});

test('a pending score uploads after a restart', async () => {
  const {device, ownScores} = await startOfflineDevice();
  await device.dispatch(saveScore('laser_tear', 500));
  device.stop();
  await reconnectDevice(await startDevice(device.services));
  expect(ownScores.items).toEqual([{game: 'laser_tear', score: 500}]);
});

test('a pending score uploads at the next sign-in', async () => {
  const {device, ownScores} = await startOfflineDevice();
  await device.dispatch(saveScore('laser_tear', 500));
  await device.dispatch(signOut());
  await reconnectDevice(device);
  await device.signIn();
  expect(ownScores.items).toEqual([{game: 'laser_tear', score: 500}]);
});

test('a lower score does not replace the local best', async () => {
  const {device} = await startOfflineDevice();
  await device.dispatch(saveScore('laser_tear', 500));
  await device.dispatch(saveScore('laser_tear', 200));
  expect(device.select((state) => selectBestScore(state, 'laser_tear'))).toBe(500);
});

test('an uploaded score is not sent again', async () => {
  const {server, device} = await startOfflineDevice();
  await device.dispatch(saveScore('laser_tear', 500));
  await reconnectDevice(device);
  await device.sync();
  expect(server.listRequests('POST /scores')).toHaveLength(1);
});

test('a failed upload is retried at the next sync', async () => {
  const {server, device, ownScores} = await startOfflineDevice();
  const restoreRoute = server.setRoute('POST /scores', () => buildErrorResponse(503));
  await device.dispatch(saveScore('laser_tear', 500));
  await reconnectDevice(device);
  restoreRoute();
  await device.sync();
  expect(ownScores.items).toEqual([{game: 'laser_tear', score: 500}]);
});

test('a refused score does not block the score of another game', async () => {
  const {server, device, ownScores} = await startOfflineDevice();
  server.setRoute('POST /scores', (request, storeScore) =>
    request.body.game === 'laser_tear' ? buildErrorResponse(422) : storeScore(request),
  );
  await device.dispatch(saveScore('laser_tear', 500));
  await device.dispatch(saveScore('floater_flap', 70));
  await reconnectDevice(device);
  expect(ownScores.items).toEqual([{game: 'floater_flap', score: 70}]);
});

test('no score uploads before a pending withdrawal does', async () => {
  const {server, device, ownScores} = await startOfflineDevice();
  server.setRoute('PUT /scores/consent', () => buildErrorResponse(503));
  await device.dispatch(saveConsent(false));
  await device.dispatch(saveScore('laser_tear', 500));
  await reconnectDevice(device);
  expect(ownScores.items).toEqual([]);
});

test('a withdrawal is later than the consent that it replaces, regardless of the clock', async () => {
  const {device, ownScores} = await startOfflineDevice({
    consent: {isGranted: true, updatedAt: '2030-01-01T00:00:00.000Z'},
  });
  await device.dispatch(saveConsent(false));
  await reconnectDevice(device);
  expect(ownScores.consent).toEqual({isGranted: false, updatedAt: '2030-01-01T00:00:00.001Z'});
});

test('a later withdrawal on another device replaces the local consent', async () => {
  const {device, ownScores} = await startOfflineDevice();
  await device.dispatch(saveConsent(true));
  await reconnectDevice(device);
  ownScores.consent = {isGranted: false, updatedAt: '2027-02-01T00:00:00.000Z'};
  await device.dispatch(syncScores());
  expect(device.select(selectConsent).isGranted).toBe(false);
});
