import {createSelector} from '@reduxjs/toolkit';
import {isInRange} from '../../domain/calendar/dateRanges';
import {selectAccount} from '../../sync/accountSelectors';
import {selectActivities, selectCases} from '../../sync/recordSelectors';

/** The current or latest fellowship is first. An account that release 1.1.0 cached has no `earlierFellowships`. */
export const selectFellowships = createSelector([selectAccount], (account) =>
  account ? [account.fellowship, ...(account.earlierFellowships ?? [])] : [],
);

/** `(state, programId, range)` returns the user's own `{cases, activities}` of that program and range. */
export const selectPeriodLog = createSelector(
  [selectCases, selectActivities, (_state, programId) => programId, (_state, _programId, range) => range],
  (cases, activities, programId, range) => ({
    cases: cases.filter((record) => record.programId === programId && isInRange(record.surgeryDate, range)),
    activities: activities.filter((record) => record.programId === programId && isInRange(record.date, range)),
  }),
);
