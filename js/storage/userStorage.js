import {splitIntoChunks} from '../domain/collections';

// SQLite on older Android binds at most 999 parameters per statement.
const KEYS_PER_CALL = 900;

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

  return {
    async listKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },

    /** Returns the value of each key, in order, with null for a missing key. */
    async readValues(keys) {
      const values = [];
      for (const chunk of splitIntoChunks(keys.map(addPrefix), KEYS_PER_CALL)) {
        const entries = await storage.getMany(chunk);
        values.push(...chunk.map((key) => JSON.parse(entries[key] ?? null)));
      }
      return values;
    },

    /** Writes all `[key, value]` entries or none. */
    writeEntries(entries) {
      return storage.setMany(
        Object.fromEntries(entries.map(([key, value]) => [addPrefix(key), JSON.stringify(value)])),
      );
    },

    async removeKeys(keys) {
      for (const chunk of splitIntoChunks(keys.map(addPrefix), KEYS_PER_CALL)) {
        await storage.removeMany(chunk);
      }
    },
  };
}
