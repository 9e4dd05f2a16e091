import {splitIntoChunks} from '../../domain/collections';

// SQLite on older Android binds at most 999 parameters per statement.
const KEYS_PER_CALL = 900;

/**
 * @param {import('@react-native-async-storage/async-storage').AsyncStorage} asyncStorage
 * @returns {import('../../state/services').KeyValueStorage}
 */
export function createStorage(asyncStorage) {
  async function getMany(keys) {
    const values = [];
    for (const chunk of splitIntoChunks(keys, KEYS_PER_CALL)) {
      const valuesByKey = await asyncStorage.getMany(chunk);
      values.push(...chunk.map((key) => valuesByKey[key] ?? null));
    }
    return values;
  }

  return {
    getItem: (key) => asyncStorage.getItem(key),
    setItem: (key, value) => asyncStorage.setItem(key, value),
    removeItem: (key) => asyncStorage.removeItem(key),
    getMany,
    setMany: (valuesByKey) => asyncStorage.setMany(valuesByKey),
    // A phone never evicts an app's database.
    requestPersistence: async () => true,

    async removeMany(keys) {
      for (const chunk of splitIntoChunks(keys, KEYS_PER_CALL)) {
        await asyncStorage.removeMany(chunk);
      }
    },

    async listEntries(prefix) {
      const keys = (await asyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const values = await getMany(keys);
      return keys.map((key, index) => [key, values[index]]);
    },
  };
}
