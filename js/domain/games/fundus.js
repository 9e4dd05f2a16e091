// The anatomy of a left eye in a wide-field view. The drawing and the laser's hit test both use it.
import {getAngle, getDistance, getDistanceToSegment, getPolarPoint, interpolate} from './geometry';

export const DISC = {x: -46, y: -4, radius: 15};
export const MACULA = {x: 20, y: 2, radius: 26};

const SEGMENT_LENGTH = 6;
const TIP_WIDTH = 0.7;
const TORTUOSITY = 1.3;
const SEARCH_RADIUS = 24;

// `curve` is the two control points and the end of a cubic Bézier curve that starts at the disc.
// A branch is [fraction of the trunk, turn in degrees, length].
// prettier-ignore
const TRUNKS = [
  {type: 'vein', width: 4.4, curve: [[-52, -78], [40, -92], [196, -40]], branches: [[0.3, -52, 140], [0.62, -42, 105]]},
  {type: 'vein', width: 4.4, curve: [[-54, 76], [36, 98], [194, 52]], branches: [[0.33, 56, 135], [0.6, 44, 110]]},
  {type: 'vein', width: 3.4, curve: [[-66, -40], [-110, -56], [-160, -122]], branches: [[0.45, -32, 115]]},
  {type: 'vein', width: 3.4, curve: [[-70, 30], [-104, 62], [-146, 138]], branches: [[0.42, 34, 120]]},
  {type: 'artery', width: 3, curve: [[-36, -62], [34, -66], [112, -26]], branches: [[0.2, -52, 165]]},
  {type: 'artery', width: 3, curve: [[-38, 60], [32, 72], [116, 32]], branches: [[0.22, 54, 165]]},
  {type: 'artery', width: 2.4, curve: [[-80, -16], [-120, -2], [-198, -12]], branches: []},
];

function getBezierPoint(controlPoints, fraction) {
  const remainder = 1 - fraction;
  const weights = [remainder ** 3, 3 * remainder ** 2 * fraction, 3 * remainder * fraction ** 2, fraction ** 3];
  const sumAxis = (axis) => controlPoints.reduce((sum, point, index) => sum + point[axis] * weights[index], 0);
  return {x: sumAxis('x'), y: sumAxis('y')};
}

/** Returns a vessel whose `points`, each `{x, y, width}`, wind along a Bézier curve and taper to its end. */
function buildVessel(type, startWidth, controlPoints) {
  const [start, , , end] = controlPoints;
  const segmentCount = Math.ceil(getDistance(start, end) / SEGMENT_LENGTH);
  const normalAngle = getAngle(start, end) + 90;
  const points = Array.from({length: segmentCount + 1}, (_, index) => {
    const fraction = index / segmentCount;
    const deviation = TORTUOSITY * (Math.sin(index * 0.85) * 0.7 + Math.sin(index * 0.37));
    const width = interpolate({start: startWidth, end: Math.min(TIP_WIDTH, startWidth / 4)}, fraction);
    return {...getPolarPoint(getBezierPoint(controlPoints, fraction), normalAngle, deviation), width};
  });
  return {type, points};
}

/** Returns a vessel that leaves `parent` at `fraction` of its length, with `widthRatio` of its width there. */
export function buildBranch(parent, [fraction, turnAngle, length], widthRatio) {
  const index = Math.floor(fraction * (parent.points.length - 1));
  const start = parent.points[index];
  const heading = getAngle(start, parent.points[index + 1]);
  return buildVessel(parent.type, start.width * widthRatio, [
    start,
    getPolarPoint(start, heading + turnAngle * 0.7, length / 3),
    getPolarPoint(start, heading + turnAngle * 1.1, (length * 2) / 3),
    getPolarPoint(start, heading + turnAngle, length),
  ]);
}

export const VESSELS = TRUNKS.flatMap(({type, width, curve, branches}) => {
  const trunk = buildVessel(type, width, [DISC, ...curve.map(([x, y]) => ({x, y}))]);
  return [trunk, ...branches.map((branch) => buildBranch(trunk, branch, 0.8))];
});

const VESSEL_SEGMENTS = VESSELS.flatMap(({points}) =>
  points.slice(1).map((end, index) => ({start: points[index], end})),
);

/**
 * Returns the distance from `point` to the nearest vessel wall. It is negative inside a vessel, and Infinity if no
 * vessel is within SEARCH_RADIUS.
 */
export function getVesselClearance(point) {
  const nearSegments = VESSEL_SEGMENTS.filter(
    ({end}) => (end.x - point.x) ** 2 + (end.y - point.y) ** 2 < SEARCH_RADIUS ** 2,
  );
  return Math.min(...nearSegments.map(({start, end}) => getDistanceToSegment(point, start, end) - end.width / 2));
}

/** Returns 'macula', 'disc' or 'vessel' if that structure is within `margin` of `point`, and otherwise null. */
export function findStructure(point, margin) {
  if (getDistance(point, MACULA) < MACULA.radius + margin) {
    return 'macula';
  }
  if (getDistance(point, DISC) < DISC.radius + margin) {
    return 'disc';
  }
  return getVesselClearance(point) < margin ? 'vessel' : null;
}
