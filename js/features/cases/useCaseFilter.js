import {useCallback, useState} from 'react';
import {buildCaseFilter} from '../../domain/cases/caseFilter';

/** Returns `[filter, changeFilter]`. Navigating to the screen with parameters replaces the filter. */
export function useCaseFilter(navigation, params) {
  const [filter, setFilter] = useState(() => buildCaseFilter(params));
  const [appliedParams, setAppliedParams] = useState(params);
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setFilter(buildCaseFilter(params));
  }

  const changeFilter = useCallback(
    (updateFilter) => {
      setFilter(updateFilter);
      // A reload of the website would otherwise restore the replaced filter.
      if (params) {
        navigation.replaceParams(undefined);
      }
    },
    [navigation, params],
  );

  return [filter, changeFilter];
}
