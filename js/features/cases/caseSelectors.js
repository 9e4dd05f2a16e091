import {createSelector} from '@reduxjs/toolkit';
import {summarizeCases} from '../../domain/progress/logSummary';
import {selectAttendingsById} from '../../sync/accountSelectors';
import {selectCaseSummary, selectFellowshipCases} from '../../sync/figureSelectors';
import {selectCases, selectFeedbackRequests, selectProcedureLookup} from '../../sync/recordSelectors';

const selectLevelsByCaseId = createSelector([selectFeedbackRequests], (requests) => {
  const answeredOldestFirst = requests.filter((request) => request.zwischLevel).reverse();
  return new Map(answeredOldestFirst.map((request) => [request.caseId, request.zwischLevel]));
});

export const selectZwischLevel = (state, caseId) => selectLevelsByCaseId(state).get(caseId);

const selectAllProgramsSummary = createSelector(
  [selectCases, selectProcedureLookup, selectAttendingsById],
  summarizeCases,
);

/** The attendings of the whole log. A log from one program reuses the summary that the Dashboard has computed. */
export function selectAttendingCounts(state) {
  const hasEarlierProgram = selectFellowshipCases(state).length < selectCases(state).length;
  const summary = hasEarlierProgram ? selectAllProgramsSummary(state) : selectCaseSummary(state);
  return summary.attendingCounts;
}
