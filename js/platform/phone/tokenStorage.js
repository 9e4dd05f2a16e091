import {Platform} from 'react-native';
import * as Keychain from 'react-native-keychain';

const service = 'app.plana.tokens';

/**
 * Android rejects when it cannot decrypt the entry, as after a transfer to a new phone, and only a sign-in replaces it.
 * iOS rejects until the first unlock, and the entry is still valid.
 */
function handleReadError(error) {
  if (Platform.OS === 'android') {
    return null;
  }
  throw error;
}

export const tokenStorage = {
  async loadTokens() {
    const credentials = await Keychain.getGenericPassword({service}).catch(handleReadError);
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async saveTokens(tokens) {
    const result = await Keychain.setGenericPassword(tokens.userId, JSON.stringify(tokens), {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`The keychain did not store the entry ${service}`);
    }
  },

  async clearTokens() {
    await Keychain.resetGenericPassword({service});
  },

  getRefreshHeaders: (tokens) => ({Authorization: `Bearer ${tokens.refreshToken}`}),
};
