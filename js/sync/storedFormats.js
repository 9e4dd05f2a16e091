// Converts what release 1.1.0 stored. This happens on every read, because an open tab of that release can still write.
import {CATEGORY_DEFAULTS} from '../domain/operations/groups';

// Its unsynced records do not say which of these fields changed.
const FIELDS_OF_UNSYNCED_RECORDS = {
  procedures: ['name', 'category', 'group', 'requirementKeys'],
  favorites: [],
  cases: ['procedureId', 'diagnosis', 'role', 'locationId', 'attendingName', 'surgeryDate', 'patientCode'],
  feedbackRequests: ['note', 'status'],
  activities: ['type', 'date'],
};

export const upgradeProcedure = (procedure) =>
  procedure.group ? procedure : {...procedure, group: CATEGORY_DEFAULTS[procedure.category].group};

const FIELD_UPGRADES = {
  procedures: upgradeProcedure,
  cases: (record) =>
    record.stepKeys ? record : {...record, stepKeys: [], eye: null, complicationKeys: [], privateNote: null},
};

/** Returns `storedRecord` in the current format. */
export function upgradeRecord(collection, storedRecord) {
  const record = FIELD_UPGRADES[collection]?.(storedRecord) ?? storedRecord;
  if (record.syncState === 'synced' || record.priorValues) {
    return record;
  }
  return {...record, changedFields: FIELDS_OF_UNSYNCED_RECORDS[collection], priorValues: {}};
}
