// The geometry of the ring of laser spots around a tear. Each spot has its `angle` from the tear's center.
import {removeDuplicates} from '../collections';
import {getVesselClearance} from './fundus';
import {getDistance, getPolarPoint, normalizeAngle} from './geometry';

export const RING_RADIUS = 40;
const RING_HALF_WIDTH = 17;

const IDEAL_SPACING_ANGLE = 40;
const MIN_SPACING_ANGLE = 22;
const MAX_SPACING_ANGLE = 62;
const FIRST_GUIDE_ANGLE = 270;
const GUIDE_ADJUSTMENT_ANGLES = [0, 5, -5, 10, -10];
const SUFFICIENT_CLEARANCE = 8;

export const MIN_SPOTS_PER_RING = Math.ceil(360 / MAX_SPACING_ANGLE);

export const getRingPoint = (tear, angle) => getPolarPoint(tear, angle, RING_RADIUS);

export const isOnRing = (tear, point) => Math.abs(getDistance(tear, point) - RING_RADIUS) <= RING_HALF_WIDTH;

/** Returns the angle from `spot` to the next of `spots`. `direction` is 1 for clockwise and -1 for counterclockwise. */
function getGapAngle(spots, spot, direction) {
  const otherSpots = spots.filter((other) => other !== spot);
  return Math.min(360, ...otherSpots.map((other) => normalizeAngle((other.angle - spot.angle) * direction)));
}

/** Returns the gaps that are too wide for a seal, starting with those beside the latest spot. */
function listOpenGaps(spots) {
  const distinctSpots = removeDuplicates([...spots].reverse(), (spot) => spot.angle);
  return distinctSpots
    .flatMap((spot) =>
      [1, -1].map((direction) => ({spot, direction, angle: getGapAngle(distinctSpots, spot, direction)})),
    )
    .filter((gap) => gap.angle > MAX_SPACING_ANGLE);
}

export const isRingClosed = (spots) => spots.length > 0 && listOpenGaps(spots).length === 0;

/** Returns 'even', 'crowded' or 'wide', from the angle between `spot` and the nearest of `spots`. */
export function classifySpacing(spots, spot) {
  if (spots.length === 0) {
    return 'even';
  }
  const spacingAngle = Math.min(getGapAngle(spots, spot, 1), getGapAngle(spots, spot, -1));
  if (spacingAngle < MIN_SPACING_ANGLE) {
    return 'crowded';
  }
  return spacingAngle > MAX_SPACING_ANGLE ? 'wide' : 'even';
}

function getIdealAngle(spots) {
  if (spots.length === 0) {
    return FIRST_GUIDE_ANGLE;
  }
  const [gap] = listOpenGaps(spots);
  return gap.spot.angle + (gap.direction * gap.angle) / Math.round(gap.angle / IDEAL_SPACING_ANGLE);
}

/** Returns the suggested position of the next spot on an open ring: evenly spaced and away from vessels. */
export function findGuidePoint(tear, spots) {
  const idealAngle = getIdealAngle(spots);
  let best = {clearance: -Infinity};
  for (const adjustment of GUIDE_ADJUSTMENT_ANGLES) {
    const point = getRingPoint(tear, idealAngle + adjustment);
    const clearance = getVesselClearance(point);
    if (clearance >= SUFFICIENT_CLEARANCE) {
      return point;
    }
    best = clearance > best.clearance ? {point, clearance} : best;
  }
  return best.point;
}
