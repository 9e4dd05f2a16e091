import * as Keychain from 'react-native-keychain';

const service = 'app.plana.tokens';

export const tokenStorage = {
  async loadTokens() {
    const credentials = await Keychain.getGenericPassword({service});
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
