import {startSignedInDevice} from '../../testing/device';
import {buildCase} from '../../testing/fixtures';
import {endSession} from '../session/sessionActions';
import {saveRecords} from '../sync/recordActions';
import {getErrorMessage} from './ApiError';

const getSaveFailure = (device) => device.dispatch(saveRecords({cases: [buildCase()]})).catch(getErrorMessage);

test.each([
  ['setMany', 'Couldn’t save on this device. Free up space and try again.'],
  ['getMany', 'Couldn’t read the data on this device. Reopen Plana and try again.'],
])('a rejected %s reads "%s"', async (method, message) => {
  const {device} = await startSignedInDevice();
  jest.spyOn(device.services.storage, method).mockRejectedValue(null);
  expect(await getSaveFailure(device)).toBe(message);
});

test('a save after the session was revoked asks for a sign-in', async () => {
  const {device} = await startSignedInDevice();
  await device.dispatch(endSession('session_expired'));
  expect(await getSaveFailure(device)).toBe('Your session has expired. Sign in again.');
});

test('a TypeError is not described as a storage failure', () => {
  expect(getErrorMessage(new TypeError('record is undefined'))).toBe('Something went wrong in Plana. Try again.');
});

test('a storage failure during a sync is logged with its cause', async () => {
  const {device} = await startSignedInDevice();
  const writeWarning = jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(device.services.storage, 'getItem').mockRejectedValue(new Error('Database is locked'));
  await device.sync();
  expect(writeWarning.mock.lastCall[0].message).toBe('The storage read failed: Database is locked');
});
