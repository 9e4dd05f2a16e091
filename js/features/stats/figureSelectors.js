// The signed-in fellow's figures, computed on the device so that they work offline.
import {createSelector} from '@reduxjs/toolkit';
import {computeFigures} from '../../domain/figures';
import {countActivities, summarizeCases} from '../../domain/logSummary';
import {selectToday} from '../../state/deviceSlice';
import {selectAttendingsById, selectFellowship, selectRequirements} from '../../sync/accountSelectors';
import {selectActivities, selectCases, selectProcedureLookup} from '../../sync/recordSelectors';

export const selectCaseSummary = createSelector(
  [selectCases, selectProcedureLookup, selectAttendingsById],
  summarizeCases,
);

const selectActivityCounts = createSelector([selectActivities], countActivities);

export const selectLogSummary = createSelector(
  [selectCaseSummary, selectActivityCounts],
  (caseSummary, activityCounts) => ({...caseSummary, activityCounts}),
);

const selectOwnRequirements = (state) => selectRequirements(state, selectFellowship(state)?.programId);

export const selectFigures = createSelector(
  [selectLogSummary, selectOwnRequirements, selectFellowship, selectToday],
  (summary, requirements, fellowship, today) => fellowship && computeFigures(summary, requirements, fellowship, today),
);
