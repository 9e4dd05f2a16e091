// The one declaration of a case's editable fields, for the form, validation, drafts, sync, CSV and import.
import {STEP_LABELS} from '../operations/steps';
import {CASE_ROLE_LABELS, COMPLICATION_LABELS, EYE_LABELS} from '../text/labels';

/**
 * In form order, which Next follows.
 *
 * - `maxLength` marks free text, which is trimmed and must be de-identified.
 * - `valueLabels` names the possible values. With `isList`, the field holds any number of them.
 * - `isPrivate` marks what only the fellow may see.
 */
export const CASE_FIELDS = {
  procedureId: {label: 'Procedure', isRequired: true},
  stepKeys: {label: 'Steps', valueLabels: STEP_LABELS, isList: true},
  diagnosis: {label: 'Diagnosis', isRequired: true, maxLength: 80},
  role: {label: 'Role', isRequired: true, valueLabels: CASE_ROLE_LABELS},
  locationId: {label: 'Location', isRequired: true},
  attendingName: {label: 'Attending', isRequired: true, maxLength: 80},
  surgeryDate: {label: 'Date', isRequired: true},
  patientCode: {label: 'Patient code', maxLength: 12},
  eye: {label: 'Eye', valueLabels: EYE_LABELS},
  complicationKeys: {label: 'Complications', valueLabels: COMPLICATION_LABELS, isList: true, isPrivate: true},
  privateNote: {label: 'Private note', maxLength: 280, isPrivate: true},
};

export const CASE_FIELD_NAMES = Object.keys(CASE_FIELDS);
export const REQUIRED_FIELDS = CASE_FIELD_NAMES.filter((field) => CASE_FIELDS[field].isRequired);
export const FREE_TEXT_FIELDS = CASE_FIELD_NAMES.filter((field) => CASE_FIELDS[field].maxLength);

export const getSurgeryDate = (record) => record.surgeryDate;

const mapFields = (getValue) =>
  Object.fromEntries(CASE_FIELD_NAMES.map((field) => [field, getValue(field, CASE_FIELDS[field])]));

/** Returns a form value for each field of `record`, which can lack any. Empty free text is ''. */
export function toFormValues(record) {
  return mapFields((field, {isList, maxLength}) => {
    if (isList) {
      return record[field] ?? [];
    }
    return record[field] ?? (maxLength ? '' : null);
  });
}

/** Returns the fields of a record from form `values`, which can lack any. Empty free text is null. */
export function toCaseFields(values) {
  return mapFields((field, {isList, maxLength}) => {
    if (isList) {
      return values[field] ?? [];
    }
    return (maxLength ? values[field]?.trim() : values[field]) || null;
  });
}

/** Returns the names of the fields in which form `values` differ from `record`. The order of a list is ignored. */
export function listChangedFields(record, values) {
  const [storedFields, fields] = [record, values].map(toCaseFields);
  const getComparable = (value) => (Array.isArray(value) ? [...value].sort().join() : value);
  return CASE_FIELD_NAMES.filter((field) => getComparable(fields[field]) !== getComparable(storedFields[field]));
}

/** Returns the fields that Repeat and Bulk duplicate copy. The others belong to one patient or one day. */
export function getRepeatedFields({procedureId, stepKeys, diagnosis, role, locationId, attendingName}) {
  return {procedureId, stepKeys, diagnosis, role, locationId, attendingName};
}

/** Returns `value` in the user's words, or '' if it is empty. An id or a date is returned unchanged. */
export function formatFieldValue(field, value) {
  const {valueLabels, isList} = CASE_FIELDS[field];
  if (isList) {
    const keys = Object.keys(valueLabels).filter((key) => value.includes(key));
    return keys.map((key) => valueLabels[key]).join('; ');
  }
  return (valueLabels ? valueLabels[value] : value) ?? '';
}
