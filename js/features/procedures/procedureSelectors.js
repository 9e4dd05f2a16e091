import {createSelector} from '@reduxjs/toolkit';
import {listCaseRequirements} from '../../domain/cases/credit';
import {countCasesByProcedure} from '../../domain/cases/operationSearch';
import {selectFellowship, selectRequirements} from '../../sync/accountSelectors';
import {selectCases, selectFavorites} from '../../sync/recordSelectors';

/** The requirements of the fellow's program that a case can count toward. */
export const selectCaseRequirements = createSelector(
  [(state) => selectRequirements(state, selectFellowship(state).programId)],
  listCaseRequirements,
);

export const selectCaseCounts = createSelector([selectCases], countCasesByProcedure);

export const selectFavoriteIds = createSelector(
  [selectFavorites],
  (favorites) => new Set(favorites.map((favorite) => favorite.procedureId)),
);
