import {ALL_DATES} from '../calendar/dateRanges';
import {isFilterActive} from '../cases/caseFilter';
import {joinDetails} from '../text/formatting';

// Any other criterion stays unnamed: search text can be a diagnosis or a patient code, and a complication is private.
const NAMED_FIELDS = [
  'role',
  'category',
  'group',
  'requirementKey',
  'procedureId',
  'stepKey',
  'attendingKey',
  'locationId',
];

/**
 * Returns what a document says about `filter`, or '' if it has no criterion besides the dates and the program.
 * `menus` are the `{field, options}` of the filter's pills.
 */
export function describeSelection(filter, menus) {
  const namedCriteria = menus
    .filter(({field}) => NAMED_FIELDS.includes(field))
    .map(({field, options}) => ({field, label: options.find(({value}) => value === filter[field])?.label}))
    .filter(({label}) => label);
  const clearedFields = Object.fromEntries(namedCriteria.map(({field}) => [field, null]));
  const hasOtherCriteria = isFilterActive({...filter, ...clearedFields, ...ALL_DATES, programId: null});
  return joinDetails(...namedCriteria.map(({label}) => label), hasOtherCriteria && 'Custom search');
}
