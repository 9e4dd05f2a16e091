// The signed-in fellow's figures, computed on the device so that they work offline.
import {createSelector} from '@reduxjs/toolkit';
import {createIncrementalFilter} from '../domain/arrayChanges';
import {memoizeByArgument} from '../domain/collections';
import {summarizeComplications} from '../domain/progress/complications';
import {computeFigures} from '../domain/progress/figures';
import {listActivityDates} from '../domain/progress/logHistory';
import {countActivities, createCaseSummarizer} from '../domain/progress/logSummary';
import {selectToday} from '../state/deviceSlice';
import {selectAttendingsById, selectFellowship, selectRequirements} from './accountSelectors';
import {selectActivities, selectCases, selectProcedureLookup} from './recordSelectors';

const selectProgramId = (state) => selectFellowship(state)?.programId;

/** Records from an earlier program stay in the log, but the current program's director cannot count them. */
function createFellowshipSelector(selectRecords) {
  const getFilter = memoizeByArgument((programId) =>
    createIncrementalFilter((record) => record.programId === programId),
  );
  return createSelector([selectRecords, selectProgramId], (records, programId) => getFilter(programId)(records));
}

export const selectFellowshipCases = createFellowshipSelector(selectCases);
export const selectFellowshipActivities = createFellowshipSelector(selectActivities);

export const selectCaseSummary = createSelector(
  [selectFellowshipCases, selectProcedureLookup, selectAttendingsById],
  createCaseSummarizer(),
);

const selectActivityCounts = createSelector([selectFellowshipActivities], countActivities);

export const selectLogSummary = createSelector(
  [selectCaseSummary, selectActivityCounts],
  (caseSummary, activityCounts) => ({...caseSummary, activityCounts}),
);

const selectOwnRequirements = (state) => selectRequirements(state, selectProgramId(state));

const FIGURE_INPUTS = [selectLogSummary, selectOwnRequirements, selectFellowship, selectToday];
const computeOwnFigures = (summary, requirements, fellowship, today, history) =>
  fellowship && computeFigures(summary, requirements, fellowship, today, history);

/** It has no curves or projections, which need another pass over the log. */
export const selectFigures = createSelector(FIGURE_INPUTS, computeOwnFigures);

const selectActivityDates = createSelector([selectFellowshipActivities], listActivityDates);
const selectLogHistory = createSelector([selectCaseSummary, selectActivityDates], ({operations}, activities) => ({
  operations,
  activities,
}));

export const selectProjectedFigures = createSelector([...FIGURE_INPUTS, selectLogHistory], computeOwnFigures);

export const selectComplications = createSelector(
  [selectFellowshipCases, selectProcedureLookup, (state) => selectFigures(state).groups],
  summarizeComplications,
);

export const selectEarlierProgramCaseCount = (state) => selectCases(state).length - selectFellowshipCases(state).length;
