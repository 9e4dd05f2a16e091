import {createSelector} from '@reduxjs/toolkit';
import {groupItems} from '../../domain/collections';
import {selectToday} from '../../state/deviceSlice';
import {selectUserValue} from '../../storage/userValues';
import {selectAttendings, selectCatalog, selectFellowship} from '../../sync/accountSelectors';
import {selectCases, selectProcedureLookup, selectProcedures} from '../../sync/recordSelectors';

/** Holds `{importBatchId, caseCount}` from before an import's first write until after its last. */
export const UNFINISHED_IMPORT_KEY = 'local/unfinishedImport';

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
  };
}

/** `{id, cases}` for each import that still has cases in the log, latest first. */
export const selectImportBatches = createSelector([selectCases], (allCases) => {
  const importedCases = allCases.filter((record) => record.importBatchId);
  return Array.from(
    groupItems(importedCases, (record) => record.importBatchId),
    ([id, cases]) => ({id, cases}),
  ).sort((first, second) => Date.parse(second.cases[0].loggedAt) - Date.parse(first.cases[0].loggedAt));
});

const selectImportBatch = (state, importBatchId) =>
  selectImportBatches(state).find((batch) => batch.id === importBatchId);

export const selectImportedCaseCount = (state, importBatchId) =>
  selectImportBatch(state, importBatchId)?.cases.length ?? 0;

export const selectUnfinishedImport = (state) => selectUserValue(state, UNFINISHED_IMPORT_KEY);
