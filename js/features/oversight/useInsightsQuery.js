import {useDispatch, useSelector} from 'react-redux';
import {useApiQuery} from '../../api/hooks';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {findPreset} from '../../domain/calendar/dateRanges';
import {getPresetRange} from '../../domain/reports/reportPeriod';
import {saveUserValue, selectUserValue} from '../../storage/userValues';

/** `{presetLabel}`, whose dates advance with the calendar, or `{range}`. */
const PERIOD_KEY = 'local/oversightPeriod';

/**
 * Loads the program's counts for `range`: the period that the user last chose on this device, or else the preset
 * named `defaultPresetLabel`. A preset depends on the program's date, so `today` and `range` are undefined, and
 * `query` is that date's query, until it has loaded.
 */
export function useInsightsQuery(defaultPresetLabel) {
  const dispatch = useDispatch();
  const dateQuery = useApiQuery('/oversight/date');
  const today = dateQuery.currentData?.today;
  const period = useSelector((state) => selectUserValue(state, PERIOD_KEY));
  const range = today && (period?.range ?? getPresetRange(period?.presetLabel ?? defaultPresetLabel, today));
  const insightsQuery = useApiQuery('/oversight/insights', {query: range}, {skip: !range});
  const [setRange] = useAsyncAction((chosenRange) => {
    const preset = findPreset(chosenRange, today);
    return dispatch(saveUserValue(PERIOD_KEY, preset ? {presetLabel: preset.label} : {range: chosenRange}));
  });
  return {query: range ? insightsQuery : dateQuery, today, range, setRange};
}
