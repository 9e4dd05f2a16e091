import {formatActivityCount} from '../../domain/activities/activities';
import {formatCount, formatDate, joinDetails} from '../../domain/text/formatting';
import {CASE_ROLE_LABELS} from '../../domain/text/labels';

/** Counts the cases among `entries`, or all of them if none is a case. */
export function formatEntryCount(entries) {
  const caseCount = entries.filter(({collection, record}) => collection === 'cases' && !record.deletedAt).length;
  return caseCount > 0 ? formatCount(caseCount, 'case') : formatCount(entries.length, 'change');
}

const GROUP_DESCRIBERS = {
  cases: ([record], getProcedure) => joinDetails(getProcedure(record.procedureId).name, formatDate(record.surgeryDate)),
  activities: (records) =>
    joinDetails(formatActivityCount(records.length, records[0].type), formatDate(records[0].date)),
  conflicts: () => 'Notice of a replaced edit',
  feedbackRequests: () => 'Feedback request',
  procedures: ([record]) => joinDetails('Custom procedure', record.name),
  favorites: ([record], getProcedure) => joinDetails('Favorite', getProcedure(record.procedureId).name),
};

/** `entries` hold one record, or activities of one type and date. */
export function describeEntryGroup(entries, getProcedure) {
  const records = entries.map(({record}) => record);
  const description = GROUP_DESCRIBERS[entries[0].collection](records, getProcedure);
  return joinDetails(description, records[0].deletedAt && 'Deleted');
}

export const summarizeRecord = (record) =>
  joinDetails(record.diagnosis, CASE_ROLE_LABELS[record.role], record.attendingName, record.patientCode, record.note);

/** Returns the `{name, params}` of the screen on which the user can correct an entry, or undefined. */
export function getEntryScreen({collection, record}) {
  const screens = {
    cases: {name: 'CaseDetail', params: {caseId: record.id}},
    feedbackRequests: {name: 'CaseDetail', params: {caseId: record.caseId}},
    activities: {name: 'ActivityHistory'},
  };
  return record.deletedAt ? undefined : screens[collection];
}
