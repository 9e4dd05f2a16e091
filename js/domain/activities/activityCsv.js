import {buildCsv} from '../cases/caseCsv';
import {LASER_TYPE_LABELS} from '../text/labels';
import {getActivityName} from './activities';

const HEADERS = ['Date', 'Activity', 'Title', 'Venue'];

/** A laser with a type is named by that type, as in the spreadsheets that import reads. */
export function buildActivityCsv(activities) {
  const rows = activities.map(({date, type, laserType, title, venue}) => [
    date,
    LASER_TYPE_LABELS[laserType] ?? getActivityName(type),
    title,
    venue,
  ]);
  return buildCsv(HEADERS, rows);
}
