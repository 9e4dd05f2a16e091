// The lost values of a conflict in the user's words.
import {ACTIVITY_LABELS} from '../../../domain/activities/activities';
import {CASE_FIELD_NAMES, CASE_FIELDS, formatFieldValue} from '../../../domain/cases/caseFields';
import {GROUP_LABELS} from '../../../domain/operations/groups';
import {formatDate} from '../../../domain/text/formatting';
import {CATEGORY_LABELS, LASER_TYPE_LABELS} from '../../../domain/text/labels';

/** @typedef {{getProcedure: Function, locationsById: Map<string, object>, requirements: object[]}} Lookups */

const CASE_FORMATTERS = {
  procedureId: (id, {getProcedure}) => getProcedure(id).name,
  locationId: (id, {locationsById}) => locationsById.get(id)?.name ?? 'Unknown location',
  surgeryDate: formatDate,
};

function buildCaseFieldDescription(field) {
  const formatValue = CASE_FORMATTERS[field] ?? ((value) => formatFieldValue(field, value));
  return {label: CASE_FIELDS[field].label, formatValue};
}

function formatRequirementKeys(keys, {requirements}) {
  const labels = requirements.filter(({key}) => keys.includes(key)).map(({label}) => label);
  return [...new Set(labels)].join('; ');
}

/** For each editable field, its label and `formatValue(value, lookups)`. Free text needs no formatter. */
const FIELD_DESCRIPTIONS = {
  cases: Object.fromEntries(CASE_FIELD_NAMES.map((field) => [field, buildCaseFieldDescription(field)])),
  activities: {
    type: {label: 'Type', formatValue: (type) => ACTIVITY_LABELS[type]},
    date: {label: 'Date', formatValue: formatDate},
    title: {label: 'Title'},
    venue: {label: 'Venue'},
    laserType: {label: 'Laser type', formatValue: (type) => LASER_TYPE_LABELS[type]},
  },
  procedures: {
    name: {label: 'Name'},
    category: {label: 'Category', formatValue: (category) => CATEGORY_LABELS[category]},
    group: {label: 'Group', formatValue: (group) => GROUP_LABELS[group]},
    requirementKeys: {label: 'Counts toward', formatValue: formatRequirementKeys},
  },
};

export const RECORD_NOUNS = {cases: 'case', activities: 'activity', procedures: 'procedure'};

const formatDeletion = (deletedAt) => (deletedAt ? 'Deleted' : 'In your log');

/**
 * Returns `{label, lostText, currentText}` for each lost value of `notice`. The text of an empty value is ''.
 *
 * @param {import('../../../sync/conflictSelectors').ConflictNotice} notice
 * @param {Lookups} lookups
 */
export function listConflictRows({collection, record, lostValues}, lookups) {
  return Object.entries(lostValues).map(([field, lostValue]) => {
    if (field === 'deletedAt') {
      return {label: 'Status', lostText: formatDeletion(lostValue), currentText: formatDeletion(record.deletedAt)};
    }
    const {label, formatValue = String} = FIELD_DESCRIPTIONS[collection][field];
    const formatText = (value) => (value ? formatValue(value, lookups) : '');
    return {label, lostText: formatText(lostValue), currentText: formatText(record[field])};
  });
}
