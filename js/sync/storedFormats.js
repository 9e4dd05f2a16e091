// Conversion of what release 1.1.0 stored. It applies on every read, because an open tab of that release can still write.

// Its unsynced records do not say which of these fields changed.
const FIELDS_OF_UNSYNCED_RECORDS = {
  procedures: ['name', 'category'],
  favorites: [],
  cases: ['procedureId', 'diagnosis', 'role', 'locationId', 'attendingName', 'surgeryDate', 'patientCode'],
  feedbackRequests: ['note', 'status'],
  activities: ['type', 'date'],
};

/** Returns `record` in the current format. */
export function upgradeRecord(collection, record) {
  if (record.syncState === 'synced' || record.priorValues) {
    return record;
  }
  return {...record, changedFields: FIELDS_OF_UNSYNCED_RECORDS[collection], priorValues: {}};
}
