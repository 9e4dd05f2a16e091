import {createSelector} from '@reduxjs/toolkit';
import {createSearchIndex} from '../../domain/cases/caseSearch';
import {isSameValue} from '../../domain/collections';
import {createCaseSummarizer} from '../../domain/progress/logSummary';
import {selectAttendingsById, selectCatalog, selectFellowship} from '../../sync/accountSelectors';
import {selectCaseSummary, selectEarlierProgramCaseCount} from '../../sync/figureSelectors';
import {selectCases, selectFeedbackRequests, selectProcedureLookup} from '../../sync/recordSelectors';
import {selectCaseRequirements} from '../procedures/procedureSelectors';
import {listOwnerMenus, listSharedMenus} from './filterMenus';

const selectLevelsByCaseId = createSelector([selectFeedbackRequests], (requests) => {
  const answeredOldestFirst = requests.filter((request) => request.zwischLevel).reverse();
  return new Map(answeredOldestFirst.map((request) => [request.caseId, request.zwischLevel]));
});

export const selectZwischLevel = (state, caseId) => selectLevelsByCaseId(state).get(caseId);

const selectAllProgramsSummary = createSelector(
  [selectCases, selectProcedureLookup, selectAttendingsById],
  createCaseSummarizer(),
);

/** The attendings of the whole log. A log from one program reuses the summary that the Dashboard has computed. */
function selectAttendingCounts(state) {
  const summary = selectEarlierProgramCaseCount(state) > 0 ? selectAllProgramsSummary(state) : selectCaseSummary(state);
  return summary.attendingCounts;
}

export const selectSearchIndex = createSelector([selectProcedureLookup, selectAttendingsById], createSearchIndex);

export const selectFilterMenus = createSelector(
  [selectAttendingCounts, selectCatalog, (state) => state.records.procedures, selectCaseRequirements, selectFellowship],
  (attendingCounts, {locations, procedures}, customProcedures, requirements, fellowship) => [
    ...listSharedMenus({attendingCounts, locations, procedures: [...procedures, ...customProcedures], requirements}),
    ...listOwnerMenus(fellowship),
  ],
  // Most saves change no menu.
  {memoizeOptions: {resultEqualityCheck: isSameValue}},
);
