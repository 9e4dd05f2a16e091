import {useState} from 'react';
import {useApiQuery} from '../../api/hooks';
import {getPresetRange} from '../../domain/reports/reportPeriod';

/**
 * Loads the program's counts for `range`, which starts as the preset named `initialPresetLabel`. A preset depends on
 * the program's date, so `today` and `range` are undefined, and `query` is that date's query, until it has loaded.
 */
export function useInsightsQuery(initialPresetLabel) {
  const dateQuery = useApiQuery('/oversight/date');
  const initialDate = dateQuery.currentData?.today;
  const [chosenRange, setRange] = useState();
  const range = chosenRange ?? (initialDate && getPresetRange(initialPresetLabel, initialDate));
  const insightsQuery = useApiQuery('/oversight/insights', {query: range}, {skip: !range});
  return {query: range ? insightsQuery : dateQuery, today: insightsQuery.data?.today ?? initialDate, range, setRange};
}
