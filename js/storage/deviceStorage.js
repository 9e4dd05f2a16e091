// The keys that belong to the device and not to one user.
const SCHEMA_VERSION_KEY = 'schemaVersion';
const SIGNED_IN_USER_KEY = 'signedInUserId';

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

export function loadSignedInUserId(storage) {
  return storage.getItem(SIGNED_IN_USER_KEY);
}

export function saveSignedInUserId(storage, userId) {
  return storage.setItem(SIGNED_IN_USER_KEY, userId);
}

export function clearSignedInUserId(storage) {
  return storage.removeItem(SIGNED_IN_USER_KEY);
}
