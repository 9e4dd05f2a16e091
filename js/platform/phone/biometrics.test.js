import {NativeModules} from 'react-native';

const nativeModule = {isSensorAvailable: jest.fn(), simplePrompt: jest.fn()};
let biometrics;

// The library reads its native module when it is imported.
beforeAll(() => {
  NativeModules.ReactNativeBiometrics = nativeModule;
  ({biometrics} = require('./biometrics'));
});

test('a device with a passcode and no enrollment has no method', async () => {
  nativeModule.isSensorAvailable.mockImplementation(async ({allowDeviceCredentials}) =>
    allowDeviceCredentials ? {available: true, biometryType: 'TouchID'} : {available: false},
  );
  expect(await biometrics.getMethod()).toBeNull();
});

test('an enrolled sensor is the method', async () => {
  nativeModule.isSensorAvailable.mockResolvedValue({available: true, biometryType: 'FaceID'});
  expect(await biometrics.getMethod()).toBe('FaceID');
});

test.each([
  [true, 'succeeded'],
  [false, 'cancelled'],
])('a prompt with success %s has the outcome "%s"', async (success, expected) => {
  nativeModule.simplePrompt.mockResolvedValue({success});
  expect(await biometrics.authenticate('Unlock Plana')).toBe(expected);
});

test('a lockout has the outcome "failed"', async () => {
  nativeModule.simplePrompt.mockRejectedValue(new Error('Too many attempts'));
  expect(await biometrics.authenticate('Unlock Plana')).toBe('failed');
});
