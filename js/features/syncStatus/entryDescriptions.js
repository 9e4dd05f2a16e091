import {formatCount, formatDate, joinDetails} from '../../domain/formatting';

/** Counts the cases among `entries`, which are what a fellow worries about, or else all changes. */
export function formatEntryCount(entries) {
  const caseCount = entries.filter(({collection, record}) => collection === 'cases' && !record.deletedAt).length;
  return caseCount > 0 ? formatCount(caseCount, 'case') : formatCount(entries.length, 'change');
}

const ENTRY_DESCRIBERS = {
  cases: (record, getProcedure) => joinDetails(getProcedure(record.procedureId).name, formatDate(record.surgeryDate)),
  activities: (record) => joinDetails('Activity', formatDate(record.date)),
  feedbackRequests: () => 'Feedback request',
  procedures: (record) => joinDetails('Custom procedure', record.name),
  favorites: (record, getProcedure) => joinDetails('Favorite', getProcedure(record.procedureId).name),
};

export function describeEntry({collection, record}, getProcedure) {
  return joinDetails(ENTRY_DESCRIBERS[collection](record, getProcedure), record.deletedAt && 'Deleted');
}
