import {groupItems, takeWhile} from '../collections';
import {formatCount, joinDetails} from '../text/formatting';
import {LASER_TYPE_LABELS} from '../text/labels';

export const MAX_ACTIVITIES_PER_ENTRY = 200;
export const MAX_ACTIVITY_TEXT_LENGTH = 200;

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

/** "Injection". */
export const getActivityName = (type) => type[0].toUpperCase() + type.slice(1);

/** Any other activity is part of a patient's visit, so its title can name a diagnosis. */
export const isScholarly = ({type}) => ['didactic', 'conference', 'presentation', 'publication'].includes(type);

export const formatActivityDetails = ({laserType, title, venue}) =>
  joinDetails(LASER_TYPE_LABELS[laserType], title, venue);

/** Returns a `{label, count}` for each laser type that `activities` have. */
export function countLaserTypes(activities) {
  const groups = groupItems(activities, ({laserType}) => laserType);
  return Object.entries(LASER_TYPE_LABELS)
    .filter(([laserType]) => groups.has(laserType))
    .map(([laserType, label]) => ({label, count: groups.get(laserType).length}));
}

/** Returns one `{id, records, ...fields}` for the activities of each date, type and details, in their order. */
export function groupActivities(activities) {
  const groups = groupItems(activities, ({date, type, laserType, title, venue}) =>
    [date, type, laserType, title, venue].join('\0'),
  );
  return Array.from(groups, ([id, records]) => {
    const {date, type, laserType = null, title = null, venue = null} = records[0];
    return {id, date, type, laserType, title, venue, records};
  });
}

/** Returns the first `groupCount` groups of `activities`, which are sorted by date, without reading older dates. */
export function listLatestGroups(activities, groupCount) {
  const dates = new Set();
  return groupActivities(takeWhile(activities, ({date}) => dates.add(date).size <= groupCount)).slice(0, groupCount);
}
