// The signed-in fellow's figures, computed on the device so that they work offline.
import {createSelector} from '@reduxjs/toolkit';
import {computeFigures} from '../domain/progress/figures';
import {countActivities, summarizeCases} from '../domain/progress/logSummary';
import {selectToday} from '../state/deviceSlice';
import {selectAttendingsById, selectFellowship, selectRequirements} from './accountSelectors';
import {selectActivities, selectCases, selectProcedureLookup} from './recordSelectors';

const selectProgramId = (state) => selectFellowship(state)?.programId;

/** Records from an earlier program stay in the log, but the current program's director cannot count them. */
const createFellowshipSelector = (selectRecords) =>
  createSelector([selectRecords, selectProgramId], (records, programId) =>
    records.filter((record) => record.programId === programId),
  );

export const selectFellowshipCases = createFellowshipSelector(selectCases);
export const selectFellowshipActivities = createFellowshipSelector(selectActivities);

export const selectCaseSummary = createSelector(
  [selectFellowshipCases, selectProcedureLookup, selectAttendingsById],
  summarizeCases,
);

const selectActivityCounts = createSelector([selectFellowshipActivities], countActivities);

export const selectLogSummary = createSelector(
  [selectCaseSummary, selectActivityCounts],
  (caseSummary, activityCounts) => ({...caseSummary, activityCounts}),
);

const selectOwnRequirements = (state) => selectRequirements(state, selectProgramId(state));

export const selectFigures = createSelector(
  [selectLogSummary, selectOwnRequirements, selectFellowship, selectToday],
  (summary, requirements, fellowship, today) => fellowship && computeFigures(summary, requirements, fellowship, today),
);
