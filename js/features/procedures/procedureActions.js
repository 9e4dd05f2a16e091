import {v4 as createUuid} from 'uuid';
import {CATEGORY_DEFAULTS} from '../../domain/operations/groups';
import {deleteRecords, saveRecords} from '../../sync/recordActions';
import {selectFavorites} from '../../sync/recordSelectors';

export function buildCustomProcedure({id = createUuid(), name, category}) {
  return {id, name: name.trim(), category, custom: true, ...CATEGORY_DEFAULTS[category]};
}

/** Two offline devices can each add a favorite for `procedureId`, so removal deletes all of them. */
export const toggleFavorite = (procedureId) => (dispatch, getState) => {
  const favoriteIds = selectFavorites(getState())
    .filter((favorite) => favorite.procedureId === procedureId)
    .map((favorite) => favorite.id);
  return dispatch(
    favoriteIds.length > 0
      ? deleteRecords({favorites: favoriteIds})
      : saveRecords({favorites: [{id: createUuid(), procedureId}]}),
  );
};
