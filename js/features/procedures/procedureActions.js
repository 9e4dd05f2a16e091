import {v4 as createUuid} from 'uuid';
import {CATEGORY_DEFAULTS} from '../../domain/operations/groups';
import {deleteRecords, saveRecords} from '../../sync/recordActions';
import {selectFavorites} from '../../sync/recordSelectors';

/** `group` and `requirementKeys` default to those of `category`. */
export function buildCustomProcedure({
  id = createUuid(),
  name,
  category,
  group = CATEGORY_DEFAULTS[category].group,
  requirementKeys = CATEGORY_DEFAULTS[category].requirementKeys,
}) {
  return {id, name: name.trim(), category, group, requirementKeys, custom: true};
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
