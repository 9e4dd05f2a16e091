// The positions of everything in a CurveChart, in points.
import {scaleLinear} from 'd3-scale';
import {parseDate, toCalendarDate} from '../../../domain/calendar/dates';
import {countDays} from '../../../domain/progress/trainingDays';

export const LABEL_FONT_SIZE = 11;
const CHARACTER_WIDTH = 6.6;
const MARGINS = {top: 28, right: 10, bottom: 22};
const MIN_TICK_DISTANCE = 18;
const MONTH_INTERVAL_COUNT = 4;
// Below a pace line that ends lower than this, its label has no room.
const MIN_PACE_HEIGHT = 72;
const PACE_LABEL_WIDTH = 60;

/** Returns labels at equal numbers of months from the start, and one for the last month. */
function listMonthTicks({start, end}) {
  const monthCount = Math.round(parseDate(end).diff(parseDate(start), 'months', true));
  const interval = Math.max(Math.ceil(monthCount / MONTH_INTERVAL_COUNT), 1);
  const dates = Array.from({length: Math.max(Math.round(monthCount / interval), 1)}, (_, index) =>
    toCalendarDate(parseDate(start).add(index * interval, 'months')),
  );
  return [...dates, end].map((date) => ({day: countDays(start, date), label: parseDate(date).format('MMM')}));
}

/** The `minimum` always has a tick, and displaces any round number that would overlap it. */
function listCountTicks(getY, minimum) {
  const isClear = (count) => Math.abs(getY(count) - getY(minimum)) >= MIN_TICK_DISTANCE;
  return [minimum, ...getY.ticks(2).filter((count) => Number.isInteger(count) && isClear(count))];
}

export function layOutCurve({width, height, fellowship, minimum, maxCount}) {
  const left = String(maxCount).length * CHARACTER_WIDTH + 12;
  const right = width - MARGINS.right;
  const bottom = height - MARGINS.bottom;
  const getX = scaleLinear([0, countDays(fellowship.start, fellowship.end)], [left, right]);
  const getY = scaleLinear([0, maxCount], [bottom, MARGINS.top]);
  return {
    plot: {left, right, top: MARGINS.top, bottom},
    getX,
    getY,
    monthTicks: listMonthTicks(fellowship),
    countTicks: listCountTicks(getY, minimum),
    buildPath: (points) =>
      `M${points.map(({day, count}) => `${getX(day).toFixed(1)} ${getY(count).toFixed(1)}`).join('L')}`,
    /** Returns the center `x` nearest to `day`, and the `fontSize`, that keep `text` inside the chart. */
    fitLabel(day, text) {
      const textWidth = text.length * CHARACTER_WIDTH;
      const halfWidth = Math.min(textWidth, width) / 2;
      return {
        x: Math.min(Math.max(getX(day), left + halfWidth), width - halfWidth),
        fontSize: LABEL_FONT_SIZE * Math.min(width / textWidth, 1),
      };
    },
  };
}

/**
 * Returns the right end of the label of a pace line that ends at `endY`. If the requirement `isLate`, its curve and
 * projection run below the line, so the label is above it.
 */
export function getPaceLabelPosition({left, right, bottom}, endY, isLate) {
  const lineHeight = bottom - endY;
  if (lineHeight < MIN_PACE_HEIGHT) {
    return {x: right - 4, y: endY - 5};
  }
  return isLate
    ? {x: right - (right - left) * 0.2, y: endY + lineHeight * 0.2 - 6}
    : {x: right - 4, y: endY + (lineHeight * PACE_LABEL_WIDTH) / (right - left) + 16};
}

/** Cuts the rising line of `points` where their `field`, 'day' or 'count', passes `limit`. */
export function truncateLine(points, field, limit) {
  const endIndex = points.findIndex((point) => point[field] > limit);
  if (endIndex <= 0) {
    return points;
  }
  const [inside, outside] = [points[endIndex - 1], points[endIndex]];
  const interpolatePoint = scaleLinear([inside[field], outside[field]], [inside, outside]);
  return [...points.slice(0, endIndex), interpolatePoint(limit)];
}
