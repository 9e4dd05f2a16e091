// Finds the saved values that disappeared without the user's knowledge. Each tracked value is saved only once.
import {indexById, pickFields} from '../../js/domain/collections';

export const TRACKED_FIELDS = ['diagnosis', 'patientCode', 'privateNote'];

/** Identifies the tracked values in `fields` of the case `caseId`. All deletions of one case have the same key. */
function listValueKeys(caseId, fields) {
  const keys = TRACKED_FIELDS.filter((field) => fields[field]).map((field) => `${caseId} ${field}: ${fields[field]}`);
  return fields.deletedAt ? [...keys, `${caseId} deleted`] : keys;
}

const listCaseKeys = (record) => listValueKeys(record.id, record);
const listConflictKeys = (conflict) => listValueKeys(conflict.recordId, conflict.lostValues);

export function createValueHistory() {
  // The values that must be in the log or in a notice.
  const requiredKeys = new Set();
  const releaseKeys = (keys) => keys.forEach((key) => requiredKeys.delete(key));

  return {
    /** The user saved `changes` while they saw `record`, which is undefined for a new case. */
    recordSave(changes, record) {
      if (record) {
        const seenFields = changes.deletedAt ? record : pickFields(record, Object.keys(changes));
        releaseKeys(listValueKeys(record.id, seenFields));
      }
      listValueKeys(changes.id, changes.deletedAt ? {deletedAt: changes.deletedAt} : changes).forEach((key) =>
        requiredKeys.add(key),
      );
    },

    recordDismissal: (conflicts) => releaseKeys(conflicts.flatMap(listConflictKeys)),

    /** The user saw both sides of the ConflictNotice `notice`, and chose one. */
    recordResolution({record, lostValues}, isRestored) {
      releaseKeys(listValueKeys(record.id, lostValues));
      const staysDeleted = isRestored ? lostValues.deletedAt : record.deletedAt;
      if (staysDeleted) {
        releaseKeys(listValueKeys(record.id, pickFields(record, TRACKED_FIELDS)));
      } else if (isRestored) {
        releaseKeys(listValueKeys(record.id, pickFields(record, Object.keys(lostValues))));
      }
    },

    /** A restore destroys the values that none of `replicas` holds. Each is `{cases, conflicts}`. */
    recordRestore(replicas) {
      const keptKeys = replicas.flatMap(({cases, conflicts}) => [
        ...cases.flatMap(listCaseKeys),
        ...conflicts.flatMap(listConflictKeys),
      ]);
      releaseKeys([...requiredKeys].filter((key) => !keptKeys.includes(key)));
    },

    /** The values of a deleted case are reachable only while a conflict offers to restore the case. */
    listMissingValues({cases, conflicts}) {
      const casesById = indexById(cases);
      const reachableKeys = [
        ...cases.flatMap(({id, deletedAt, ...fields}) => listValueKeys(id, deletedAt ? {deletedAt} : fields)),
        ...conflicts.flatMap(listConflictKeys),
        ...conflicts.flatMap(({recordId}) => listValueKeys(recordId, casesById.get(recordId) ?? {})),
      ];
      // The server keeps no tombstone for a case that it refused, so that deletion leaves no record.
      function isDeletionOfAbsentCase(key) {
        const [caseId, label] = key.split(' ');
        return label === 'deleted' && !casesById.has(caseId);
      }
      return [...requiredKeys].filter((key) => !reachableKeys.includes(key) && !isDeletionOfAbsentCase(key));
    },
  };
}
