import {buildActivityCsv} from '../../domain/activities/activityCsv';
import {buildCaseCsv} from '../../domain/cases/caseCsv';
import {filterCases} from '../../domain/cases/caseFilter';
import {buildLogRecords} from '../../domain/documents/logRecords';
import {buildSummaryDocument} from '../../domain/documents/summaryDocument';
import {buildWorksheet} from '../../domain/documents/worksheet';
import {countActivities, summarizeCases} from '../../domain/progress/logSummary';
import {foldText} from '../../domain/text/text';
import {selectToday} from '../../state/deviceSlice';
import {
  selectAccount,
  selectAttendingsById,
  selectCatalog,
  selectLocationsById,
  selectRequirements,
} from '../../sync/accountSelectors';
import {selectActivities, selectProcedureLookup} from '../../sync/recordSelectors';
import {selectPeriodLog} from './periodSelectors';

export const EXPORT_FAILURE_MESSAGE = 'Couldn’t create the file. Try again.';

/** ('review', 'Tomás Bianchi') → "plana-review-tomas-bianchi". A name is user text, so only [a-z0-9] is kept. */
export function buildBaseName(...parts) {
  return ['plana', ...foldText(parts.join(' ')).match(/[a-z0-9]+/g)].join('-');
}

export const shareOwnCases =
  (cases) =>
  (_dispatch, getState, {services}) => {
    const getProcedure = selectProcedureLookup(getState());
    const locationsById = selectLocationsById(getState());
    const rows = cases.map((record) => ({
      ...record,
      procedure: getProcedure(record.procedureId),
      locationName: locationsById.get(record.locationId)?.name,
    }));
    return services.files.shareFile({
      fileName: `plana-cases-${selectToday(getState())}.csv`,
      mimeType: 'text/csv',
      content: buildCaseCsv(rows, {hasPrivateFields: true}),
    });
  };

export const shareOwnActivities =
  () =>
  (_dispatch, getState, {services}) =>
    services.files.shareFile({
      fileName: `plana-activities-${selectToday(getState())}.csv`,
      mimeType: 'text/csv',
      content: buildActivityCsv(selectActivities(getState())),
    });

/** Returns what the summary and the worksheet both need. `log` is the user's `{cases, activities}` to print. */
function buildDocumentFields(state, fellowship, range, log) {
  const records = buildLogRecords(log, selectProcedureLookup(state), selectCatalog(state).locations);
  return {fellowName: selectAccount(state).user.displayName, today: selectToday(state), fellowship, range, records};
}

function buildProgress(state, programId, lastDate) {
  const {cases, activities} = selectPeriodLog(state, programId, {from: null, to: lastDate});
  const caseSummary = summarizeCases(cases, selectProcedureLookup(state), selectAttendingsById(state));
  return {
    summary: {...caseSummary, activityCounts: countActivities(activities)},
    requirements: selectRequirements(state, programId),
  };
}

/** @param {import('./SummarySheet').SummaryOptions} options */
export const shareOwnSummary =
  ({fellowship, range, filter, selectionLabel, isItemized, hasProgress}, searchIndex) =>
  (_dispatch, getState, {services}) => {
    const state = getState();
    const {cases, activities} = selectPeriodLog(state, fellowship.programId, range);
    const html = buildSummaryDocument({
      ...buildDocumentFields(state, fellowship, range, {cases: filterCases(cases, filter, searchIndex), activities}),
      selection: selectionLabel ? {label: selectionLabel, periodCaseCount: cases.length} : null,
      progress: hasProgress ? buildProgress(state, fellowship.programId, range.to) : null,
      isItemized,
    });
    return services.files.sharePdf({baseName: `plana-summary-${selectToday(state)}`, html});
  };

export const shareWorksheet =
  (fellowship, range) =>
  (_dispatch, getState, {services}) => {
    const state = getState();
    const log = selectPeriodLog(state, fellowship.programId, range);
    const html = buildWorksheet(buildDocumentFields(state, fellowship, range, log));
    return services.files.sharePdf({baseName: `plana-worksheet-${selectToday(state)}`, html});
  };
