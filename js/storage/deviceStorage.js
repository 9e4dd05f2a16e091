// The keys that belong to the device and not to one user.
import {throwReadError, throwWriteError} from './StorageError';

const SCHEMA_VERSION_KEY = 'schemaVersion';
const SIGNED_IN_USER_KEY = 'signedInUserId';
// Sign-out stores this instead of removing the key, which distinguishes it from an eviction.
const NO_USER = '';

/** A change to the layout of keys or values increments this and adds its migration to checkSchemaVersion. */
const SCHEMA_VERSION = 1;

/** Refuses data from a later release, which this one could damage. */
export async function checkSchemaVersion(storage) {
  const storedVersion = await storage.getItem(SCHEMA_VERSION_KEY);
  if (storedVersion === null) {
    await storage.setItem(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
  } else if (Number(storedVersion) > SCHEMA_VERSION) {
    throw new Error(`Storage has schema version ${storedVersion}; this release supports ${SCHEMA_VERSION}`);
  }
}

export async function loadSignedInUserId(storage) {
  const userId = await storage.getItem(SIGNED_IN_USER_KEY).catch(throwReadError);
  return userId === NO_USER ? null : userId;
}

/** While a session is open, resolves to whether the browser has deleted the stored data. */
export async function isStorageEvicted(storage) {
  return (await storage.getItem(SIGNED_IN_USER_KEY).catch(throwReadError)) === null;
}

/** Also writes the schema version, which an eviction may have removed. */
export function saveSignedInUserId(storage, userId) {
  const valuesByKey = {[SCHEMA_VERSION_KEY]: String(SCHEMA_VERSION), [SIGNED_IN_USER_KEY]: userId};
  return storage.setMany(valuesByKey).catch(throwWriteError);
}

export const clearSignedInUserId = (storage) => saveSignedInUserId(storage, NO_USER);
