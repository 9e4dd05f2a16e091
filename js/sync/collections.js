import {CASE_FIELD_NAMES} from '../domain/cases/caseFields';

/**
 * The synced collections, in upload order: a record's references are uploaded no later than the record.
 *
 * - `editableFields` are what the user can change. A concurrent change that replaces one creates a conflict.
 * - `otherPushedFields` are also uploaded, but are set once or merged by the server.
 * - `serverFields` are only downloaded.
 * - `sortFields` order the collection in the Redux store, descending.
 *
 * Any change to this table makes each device download its log once more.
 */
export const COLLECTIONS = {
  procedures: {
    editableFields: ['name', 'category', 'group', 'requirementKeys'],
    otherPushedFields: [],
    serverFields: ['custom', 'ownerId'],
    sortFields: ['updatedAt'],
  },
  favorites: {
    editableFields: [],
    otherPushedFields: ['procedureId'],
    serverFields: ['userId'],
    sortFields: ['updatedAt'],
  },
  cases: {
    editableFields: CASE_FIELD_NAMES,
    otherPushedFields: ['loggedAt', 'loggedLocalDate', 'importBatchId'],
    serverFields: ['fellowId', 'programId', 'attendingMemberId', 'hasAttendingOverride'],
    sortFields: ['surgeryDate', 'loggedAt'],
  },
  feedbackRequests: {
    editableFields: [],
    otherPushedFields: ['caseId', 'note', 'status', 'createdAt', 'isUnrequested'],
    serverFields: [
      'fellowId',
      'attendingMemberId',
      'withdrawalReason',
      'zwischLevel',
      'comment',
      'answeredAt',
      'answeredVia',
      'ratedOperation',
      'emailedAt',
    ],
    sortFields: ['createdAt'],
  },
  activities: {
    editableFields: ['type', 'date', 'title', 'venue', 'laserType'],
    otherPushedFields: ['createdAt', 'importBatchId'],
    serverFields: ['fellowId', 'programId'],
    sortFields: ['date', 'createdAt'],
  },
  conflicts: {
    editableFields: [],
    otherPushedFields: ['collection', 'recordId', 'lostValues'],
    serverFields: ['userId'],
    sortFields: ['updatedAt'],
  },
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
