// Release 1.1.0 stored each replaced edit as a whole record, on one device. Conflicts replace that list.
import {v5 as createNamedUuid} from 'uuid';
import {isSameValue, pickFields} from '../domain/collections';
import {saveUserValue, selectUserValue} from '../storage/userValues';
import {COLLECTIONS} from './collections';
import {updateStoredRecords} from './recordStorage';
import {buildVersion} from './versions';

const REPLACED_EDITS_KEY = 'cache/replacedEdits';

/** The id derives from the replaced version, so an interrupted conversion can be repeated. */
function buildConflict({collection, record: replaced}, current) {
  const fields = [...COLLECTIONS[collection].editableFields, 'deletedAt'].filter(
    (field) => field in replaced && !isSameValue(replaced[field], current?.[field]),
  );
  const id = createNamedUuid(`plana://conflicts/${replaced.id}/${replaced.updatedAt}`, createNamedUuid.URL);
  return {id, collection, recordId: replaced.id, lostValues: pickFields(replaced, fields)};
}

export const convertReplacedEdits = (userId) => async (dispatch, getState) => {
  const replacedEntries = selectUserValue(getState(), REPLACED_EDITS_KEY);
  if (!replacedEntries) {
    return;
  }
  const findCurrent = ({collection, record}) => getState().records[collection].find(({id}) => id === record.id);
  const entries = replacedEntries
    .filter(({collection}) => COLLECTIONS[collection].editableFields.length > 0)
    .map((entry) => ({collection: 'conflicts', record: buildConflict(entry, findCurrent(entry))}));
  const buildConflictVersion = (stored, {record}) => stored ?? buildVersion(null, record, Date.now());
  await dispatch(updateStoredRecords(userId, entries, buildConflictVersion));
  await dispatch(saveUserValue(REPLACED_EDITS_KEY, null));
};
