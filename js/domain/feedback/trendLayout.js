// The horizontal layout that the autonomy chart has on screen and in a report.
import {parseDate} from '../calendar/dates';

export const countMonthsBetween = (firstPoint, lastPoint) =>
  parseDate(`${lastPoint.month}-01`).diff(parseDate(`${firstPoint.month}-01`), 'months');

/** Adds an `x` from `left` to `right` to each point of `trend`, in proportion to time. A single point is centered. */
export function positionTrendPoints(trend, left, right) {
  const monthCount = countMonthsBetween(trend[0], trend.at(-1));
  const getFraction = (point) => (monthCount === 0 ? 0.5 : countMonthsBetween(trend[0], point) / monthCount);
  return trend.map((point) => ({...point, x: left + getFraction(point) * (right - left)}));
}

/** Returns the `points` whose labels of `labelWidth` do not overlap, always including the latest. */
export function listLabeledPoints(points, labelWidth) {
  return points.reduceRight(
    (labeled, point) => (labeled.length === 0 || labeled[0].x - point.x >= labelWidth ? [point, ...labeled] : labeled),
    [],
  );
}
