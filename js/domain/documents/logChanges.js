// The differences between a signed log and the current one.
import {getActivityName} from '../activities/activities';
import {indexById} from '../collections';
import {formatCredits} from '../operations/creditLabels';
import {describeOperation, sortStepKeys, STEP_LABELS} from '../operations/steps';
import {formatDate, joinDetails} from '../text/formatting';
import {CASE_ROLE_LABELS, LASER_TYPE_LABELS} from '../text/labels';
import {formatRecordCounts} from '../text/recordCounts';
import {listJoinedCases} from './logRecords';

const buildCaseRow = (record) => ({
  id: record.id,
  date: record.surgeryDate,
  title: describeOperation(record.procedure, record.stepKeys),
  detail: joinDetails(CASE_ROLE_LABELS[record.role], record.attendingName),
  values: {
    Date: formatDate(record.surgeryDate),
    Procedure: record.procedure.custom
      ? `${record.procedure.name} (counts toward: ${formatCredits(record.procedure.requirementKeys)})`
      : record.procedure.name,
    Steps: sortStepKeys(record.stepKeys)
      .map((key) => STEP_LABELS[key])
      .join(', '),
    Role: CASE_ROLE_LABELS[record.role],
    Location: record.locationName,
    Attending: record.attendingName,
  },
});

const buildActivityRow = ({id, date, type, title, venue, laserType}) => ({
  id,
  date,
  title: getActivityName(type),
  detail: title ?? LASER_TYPE_LABELS[laserType],
  values: {
    Date: formatDate(date),
    Type: getActivityName(type),
    Title: title,
    Venue: venue,
    'Laser type': LASER_TYPE_LABELS[laserType],
  },
});

function listDifferences(signedValues, currentValues) {
  return Object.keys(signedValues)
    .filter((label) => signedValues[label] !== currentValues[label])
    .map((label) => `${label}: ${signedValues[label] || 'None'}, now ${currentValues[label] || 'None'}`);
}

function pairVersions(signedRows, currentRows) {
  const signedById = indexById(signedRows);
  const currentById = indexById(currentRows);
  const currentChanges = currentRows.map((row) =>
    signedById.has(row.id)
      ? {...row, kind: 'edited', differences: listDifferences(signedById.get(row.id).values, row.values)}
      : {...row, kind: 'added', differences: []},
  );
  const removals = signedRows
    .filter(({id}) => !currentById.has(id))
    .map((row) => ({...row, kind: 'removed', differences: []}));
  return [...currentChanges, ...removals].sort((first, second) => second.date.localeCompare(first.date));
}

/**
 * Returns `{id, kind, date, title, detail, differences}` for each changed case, and then for each changed activity.
 *
 * @param {import('../../api/types').Schemas['LogChanges']} changes
 */
export const listChanges = ({signed, current}) => [
  ...pairVersions(listJoinedCases(signed).map(buildCaseRow), listJoinedCases(current).map(buildCaseRow)),
  ...pairVersions(signed.activities.map(buildActivityRow), current.activities.map(buildActivityRow)),
];

/** "2 cases and 1 activity", or '' if nothing changed. */
export function formatChangeCounts({signed, current}) {
  const countRecords = (collection) => indexById([...signed[collection], ...current[collection]]).size;
  const caseCount = countRecords('cases');
  const activityCount = countRecords('activities');
  return caseCount + activityCount > 0 ? formatRecordCounts({caseCount, activityCount}) : '';
}
