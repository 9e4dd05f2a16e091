// The date range that a staff report covers.
import {formatRange, listRangePresets} from '../calendar/dateRanges';
import {clampDate, parseDate, toCalendarDate} from '../calendar/dates';

export function getPresetRange(label, today) {
  return listRangePresets(today).find((preset) => preset.label === label).range;
}

/** The last six months, or the final six months of a fellowship that has ended. */
export function getSemiannualRange({lastDate}, today) {
  if (today <= lastDate) {
    return getPresetRange('Last 6 months', today);
  }
  return {from: toCalendarDate(parseDate(lastDate).add(1, 'day').subtract(6, 'months')), to: lastDate};
}

/** Progress and pace are as of the end of `range`, and never as of a future date. */
export const getProgressDate = (range, today) => clampDate(today, null, range.to);

/** A printed report is read on a later day, so an open end is shown as a date. */
export const formatPeriod = ({from, to}, today) => formatRange({from, to: to ?? clampDate(today, from)});
