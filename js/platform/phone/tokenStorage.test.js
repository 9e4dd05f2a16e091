import {Platform} from 'react-native';
import * as Keychain from 'react-native-keychain';
import {tokenStorage} from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const TOKENS = {userId: 'maya', accessToken: 'access', refreshToken: 'refresh'};

test('saved tokens load again', async () => {
  Keychain.setGenericPassword.mockImplementation((username, password) =>
    Keychain.getGenericPassword.mockResolvedValue({username, password}),
  );
  await tokenStorage.saveTokens(TOKENS);
  expect(await tokenStorage.loadTokens()).toEqual(TOKENS);
});

test('an empty keychain loads as null', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);
  expect(await tokenStorage.loadTokens()).toBeNull();
});

test('an entry that Android cannot decrypt loads as null', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Keychain.getGenericPassword.mockRejectedValue(new Error('Decryption failed'));
  expect(await tokenStorage.loadTokens()).toBeNull();
});

test('a locked iOS keychain rejects, so that it is not mistaken for an empty one', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Keychain.getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));
  await expect(tokenStorage.loadTokens()).rejects.toThrow('User interaction is not allowed.');
});

test('a write that the keychain reports as failed rejects', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);
  await expect(tokenStorage.saveTokens(TOKENS)).rejects.toThrow('did not store');
});
