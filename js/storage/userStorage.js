import {throwReadError, throwWriteError} from './StorageError';

/**
 * JSON storage under one user's id. The first segment of a key decides what sign-out does with it:
 *
 * - `records/<collection>/<id>` is removed if it is synced.
 * - `cache/<name>` is a copy of server data, and is removed.
 * - `local/<name>` exists only on this device, and is kept.
 */
export function createUserStorage(storage, userId) {
  const prefix = `users/${userId}/`;
  const addPrefix = (key) => prefix + key;
  const listEntries = () => storage.listEntries(prefix).catch(throwReadError);

  return {
    /** Returns every `[key, value]` entry. */
    async readAllEntries() {
      const entries = await listEntries();
      return entries.map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)]);
    },

    /** Returns the value of each key, in order, with null for a missing key. */
    async readValues(keys) {
      const texts = await storage.getMany(keys.map(addPrefix)).catch(throwReadError);
      return texts.map((text) => JSON.parse(text));
    },

    /** Writes all `[key, value]` entries or none. */
    writeEntries(entries) {
      const textEntries = entries.map(([key, value]) => [addPrefix(key), JSON.stringify(value)]);
      return storage.setMany(Object.fromEntries(textEntries)).catch(throwWriteError);
    },

    removeKeys: (keys) => storage.removeMany(keys.map(addPrefix)).catch(throwWriteError),

    async removeAllKeys() {
      await storage.removeMany((await listEntries()).map(([key]) => key)).catch(throwWriteError);
    },
  };
}
