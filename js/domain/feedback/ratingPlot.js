// The geometry that a group's plot of ratings has on screen and in a report.
import {ZWISCH_LEVELS} from './autonomy';

const PADDING = 8;
const LEVEL_HEIGHT = 12;
const MAX_SPACING = 28;
const MIN_SPACING = 6;
const MAX_RADIUS = 4.5;

export const PLOT_HEIGHT = 2 * PADDING + (ZWISCH_LEVELS.length - 1) * LEVEL_HEIGHT;

export const getLevelY = (level) => PLOT_HEIGHT - PADDING - ZWISCH_LEVELS.indexOf(level) * LEVEL_HEIGHT;

/**
 * Positions one dot for each of `ratings`, which are oldest first, within `width`. The dots move closer and shrink
 * as their number grows. Beyond the number that fits at MIN_SPACING, the oldest are omitted.
 */
export function layOutRatings(ratings, width) {
  const innerWidth = Math.max(width - 2 * PADDING, 0);
  const visibleRatings = ratings.slice(-(Math.floor(innerWidth / MIN_SPACING) + 1));
  const spacing = Math.min(MAX_SPACING, innerWidth / Math.max(visibleRatings.length - 1, 1));
  const dots = visibleRatings.map((rating, index) => ({
    x: PADDING + index * spacing,
    y: getLevelY(rating.zwischLevel),
  }));
  return {dots, radius: Math.min(MAX_RADIUS, spacing * 0.4), linePoints: dots.map(({x, y}) => `${x},${y}`).join(' ')};
}
