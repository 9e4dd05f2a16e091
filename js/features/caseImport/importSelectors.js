import {createSelector} from '@reduxjs/toolkit';
import {groupItems} from '../../domain/collections';
import {selectToday} from '../../state/deviceSlice';
import {selectAttendings, selectCatalog, selectFellowship} from '../../sync/accountSelectors';
import {selectActivities, selectCases, selectProcedureLookup, selectProcedures} from '../../sync/recordSelectors';

/** Includes archived locations, because past cases took place there. */
export const selectProgramLocations = createSelector([selectCatalog, selectFellowship], (catalog, {programId}) =>
  catalog.locations.filter((location) => location.programId === programId),
);

/** Returns what the rules in domain/caseImport need to know. The result is not memoized. */
export function getImportContext(state) {
  const fellowship = selectFellowship(state);
  return {
    fellowship,
    today: selectToday(state),
    procedures: selectProcedures(state),
    getProcedure: selectProcedureLookup(state),
    locations: selectProgramLocations(state),
    attendings: selectAttendings(state, fellowship.programId),
    cases: selectCases(state),
    activities: selectActivities(state),
  };
}

function summarizeBatch(id, records) {
  const dates = records.map((record) => record.surgeryDate ?? record.date).sort();
  const caseCount = records.filter((record) => record.surgeryDate).length;
  const importedAt = records[0].loggedAt ?? records[0].createdAt;
  return {
    id,
    caseCount,
    activityCount: records.length - caseCount,
    importedAt,
    firstDate: dates[0],
    lastDate: dates.at(-1),
  };
}

/** A summary of each import that still has cases or activities in the log, latest first. */
export const selectImportBatches = createSelector([selectCases, selectActivities], (cases, activities) => {
  const importedRecords = [...cases, ...activities].filter((record) => record.importBatchId);
  return Array.from(
    groupItems(importedRecords, (record) => record.importBatchId),
    ([id, records]) => summarizeBatch(id, records),
  ).sort((first, second) => Date.parse(second.importedAt) - Date.parse(first.importedAt));
});

const EMPTY_BATCH = {caseCount: 0, activityCount: 0};

/** Returns `{caseCount, activityCount}` for the records of an import that are in the log. */
export const selectImportedCounts = (state, importBatchId) =>
  selectImportBatches(state).find((batch) => batch.id === importBatchId) ?? EMPTY_BATCH;
