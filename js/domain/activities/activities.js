import {groupItems} from '../collections';
import {formatCount} from '../text/formatting';

export const MAX_ACTIVITIES_PER_ENTRY = 200;

/** In the order of the Activity screen. Each type is also its own singular noun. */
export const ACTIVITY_LABELS = {
  injection: 'Injections',
  laser: 'Lasers',
  diagnostic: 'Diagnostics',
  didactic: 'Didactics',
  conference: 'Conferences',
  presentation: 'Presentations',
  publication: 'Publications',
};

/** "40 injections". */
export const formatActivityCount = (count, type) => formatCount(count, type);

/** Returns one `{id, date, type, records}` for each type on each date, in the order of `activities`. */
export function groupActivities(activities) {
  const groups = groupItems(activities, ({date, type}) => `${date}/${type}`);
  return Array.from(groups, ([id, records]) => ({id, date: records[0].date, type: records[0].type, records}));
}

/** Returns the first `groupCount` groups of `activities`, which are sorted by date, without reading older dates. */
export function listLatestGroups(activities, groupCount) {
  const dates = new Set();
  const endIndex = activities.findIndex(({date}) => dates.add(date).size > groupCount);
  return groupActivities(endIndex < 0 ? activities : activities.slice(0, endIndex)).slice(0, groupCount);
}
