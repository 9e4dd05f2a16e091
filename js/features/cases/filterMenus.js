// The pills of a CaseFilterBar. Each is `{field, label, options}`. One with `isLinkOnly` is set by a tap on a count,
// and appears only while it is set.
import {ANY_COMPLICATION} from '../../domain/cases/caseFilter';
import {listCaseRequirements} from '../../domain/cases/credit';
import {GROUP_LABELS} from '../../domain/operations/groups';
import {STEP_LABELS} from '../../domain/operations/steps';
import {sortByCaseCount} from '../../domain/progress/logSummary';
import {
  CASE_ROLE_LABELS,
  CATEGORY_LABELS,
  COMPLICATION_LABELS,
  listNamedOptions,
  listOptions,
} from '../../domain/text/labels';
import {SYNC_STATE_LABELS} from '../syncStatus/SyncStateBadge';

/** The filters of a log as staff see it. */
export function listSharedMenus({attendingCounts, locations, procedures, requirements}) {
  const attendingOptions = sortByCaseCount(attendingCounts).map(({key, name}) => ({value: key, label: name}));
  const requirementOptions = listCaseRequirements(requirements).map(({key, label}) => ({value: key, label}));
  return [
    {field: 'role', label: 'Role', options: listOptions(CASE_ROLE_LABELS)},
    {field: 'category', label: 'Category', options: listOptions(CATEGORY_LABELS)},
    {field: 'attendingKey', label: 'Attending', options: attendingOptions},
    {field: 'group', label: 'Group', options: listOptions(GROUP_LABELS)},
    {field: 'locationId', label: 'Location', options: listNamedOptions(locations)},
    {field: 'requirementKey', label: 'Requirement', options: requirementOptions},
    {field: 'procedureId', label: 'Procedure', options: listNamedOptions(procedures), isLinkOnly: true},
    {field: 'stepKey', label: 'Step', options: listOptions(STEP_LABELS), isLinkOnly: true},
  ];
}

/** The further filters of the log's owner. */
export function listOwnerMenus({programId, programName}) {
  const complicationOptions = listOptions({[ANY_COMPLICATION]: 'Any complication', ...COMPLICATION_LABELS});
  return [
    {field: 'programId', label: 'Program', options: [{value: programId, label: programName}], isLinkOnly: true},
    {field: 'complicationKey', label: 'Complication', options: complicationOptions},
    {field: 'syncState', label: 'Sync', options: listOptions(SYNC_STATE_LABELS)},
  ];
}
