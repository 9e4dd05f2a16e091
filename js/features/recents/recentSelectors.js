import {createSelector} from '@reduxjs/toolkit';
import {listRecentCases} from '../../domain/cases/recentCases';
import {selectCases} from '../../sync/recordSelectors';

export const selectRecentCases = createSelector([selectCases], (cases) =>
  listRecentCases(cases, new Date().toISOString()),
);
