// The itemized parts of a document, oldest first.
import {formatActivityCount, getActivityName, groupActivities} from '../activities/activities';
import {memoizeByArgument} from '../collections';
import {formatDate} from '../text/formatting';
import {CASE_ROLE_LABELS} from '../text/labels';
import {formatFullSteps, getFullProcedureName} from './fullNames';
import {renderPagedList} from './pagedList';

const CASE_COLUMNS = [
  {label: 'No.', width: 30},
  {label: 'Date', width: 58},
  {label: 'Procedure and steps', width: 237},
  {label: 'CPT', width: 31},
  {label: 'Role', width: 43},
  {label: 'Attending and location', width: 126},
];
const ACTIVITY_COLUMNS = [
  {label: 'Date', width: 65},
  {label: 'Type', width: 80},
  {label: 'Title', width: 230},
  {label: 'Venue', width: 150},
];

export function renderCaseList(joinedCases) {
  const getDateText = memoizeByArgument(formatDate);
  const getProcedureName = memoizeByArgument(getFullProcedureName);
  const rows = [...joinedCases]
    .reverse()
    .map((record, index) => [
      String(index + 1),
      getDateText(record.surgeryDate),
      [getProcedureName(record.procedure), formatFullSteps(record.stepKeys)],
      record.procedure.cptCode ?? '–',
      CASE_ROLE_LABELS[record.role],
      [record.attendingName, record.locationName],
    ]);
  return renderPagedList('Itemized cases', CASE_COLUMNS, rows);
}

/** Activities with the same date and details share a row. */
export function renderActivityList(heading, activities) {
  const rows = groupActivities(activities)
    .reverse()
    .map(({date, type, title, venue, records}) => [
      formatDate(date),
      records.length === 1 ? getActivityName(type) : formatActivityCount(records.length, type),
      title ?? '–',
      venue ?? '–',
    ]);
  return renderPagedList(heading, ACTIVITY_COLUMNS, rows);
}
