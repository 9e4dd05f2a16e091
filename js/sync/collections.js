/**
 * The synced collections, in upload order: a record's references are uploaded no later than the record.
 *
 * - `editableFields` are what the user can change.
 * - `otherPushedFields` are also uploaded, but are set once or merged by the server.
 * - `sortFields` order the collection in the Redux store, descending.
 */
export const COLLECTIONS = {
  procedures: {editableFields: ['name', 'category'], otherPushedFields: [], sortFields: ['updatedAt']},
  favorites: {editableFields: ['procedureId'], otherPushedFields: [], sortFields: ['updatedAt']},
  cases: {
    editableFields: ['procedureId', 'diagnosis', 'role', 'locationId', 'attendingName', 'surgeryDate', 'patientCode'],
    otherPushedFields: ['loggedAt', 'loggedLocalDate', 'importBatchId'],
    sortFields: ['surgeryDate', 'loggedAt'],
  },
  feedbackRequests: {
    editableFields: ['note'],
    otherPushedFields: ['caseId', 'status', 'createdAt'],
    sortFields: ['createdAt'],
  },
  activities: {editableFields: ['type', 'date'], otherPushedFields: ['createdAt'], sortFields: ['date', 'createdAt']},
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

/**
 * A record and the name of its collection.
 *
 * @typedef {{collection: keyof COLLECTIONS, record: object}} Entry
 */

/**
 * Converts `{cases: [...], ...}` to entries, in upload order.
 *
 * @returns {Entry[]}
 */
export function listEntries(recordsByCollection) {
  return COLLECTION_NAMES.flatMap((collection) =>
    (recordsByCollection[collection] ?? []).map((record) => ({collection, record})),
  );
}

/** The inverse of listEntries. A collection without entries is omitted. */
export function groupEntries(entries) {
  const recordsByCollection = {};
  for (const {collection, record} of entries) {
    recordsByCollection[collection] ??= [];
    recordsByCollection[collection].push(record);
  }
  return recordsByCollection;
}
