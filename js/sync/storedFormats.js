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

// The procedures of its catalog whose group is not the default of their category.
const GROUPS_BY_CATALOG_NAME = {
  'PPV for RD': 'detachment',
  'PPV + SB': 'detachment',
  'Pneumatic retinopexy': 'detachment',
  'Complex RD repair': 'complex_detachment',
  'Complex RD repair + SB': 'complex_detachment',
  'PPV + ERM peel': 'macula',
  'PPV + ILM peel': 'macula',
  'PPV + subretinal surgery': 'macula',
  'PPV + IOL exchange': 'lens',
  'PPV + secondary IOL': 'lens',
  'PPV + lensectomy': 'lens',
  'Phaco + IOL': 'lens',
};

export function upgradeProcedure(procedure) {
  const {name, category, group, custom} = procedure;
  const catalogGroup = custom ? undefined : GROUPS_BY_CATALOG_NAME[name];
  return group ? procedure : {...procedure, group: catalogGroup ?? CATEGORY_DEFAULTS[category].group};
}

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
