import {groupItems} from '../../../domain/collections';

function countDates({type, dates}) {
  const groups = groupItems(dates, (date) => date);
  return Array.from(groups, ([date, {length}]) => ({id: `${date}/${type}`, date, type, count: length}));
}

/**
 * Returns one `{id, date, type, count}` for each date and type, latest first. A null `type` selects every type.
 *
 * @param {import('../../../api/types').Schemas['LogHistory']} history
 */
export function countActivitiesByDay(history, type) {
  return history.activities
    .filter((activityDates) => !type || activityDates.type === type)
    .flatMap(countDates)
    .sort((first, second) => (first.id < second.id ? 1 : -1));
}
