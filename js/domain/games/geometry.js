// Every game is played in a circle around the origin. The y axis points down, and angles are clockwise degrees.
export const FIELD_RADIUS = 180;
export const ORIGIN = {x: 0, y: 0};

const RADIANS_PER_DEGREE = Math.PI / 180;

export const clamp = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);

export const interpolate = ({start, end}, fraction) => start + (end - start) * fraction;

export const addVectors = (first, second) => ({x: first.x + second.x, y: first.y + second.y});

export const subtractVectors = (first, second) => ({x: first.x - second.x, y: first.y - second.y});

export const scaleVector = ({x, y}, factor) => ({x: x * factor, y: y * factor});

export const getDotProduct = (first, second) => first.x * second.x + first.y * second.y;

export const getDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

/** Returns the equivalent of `angle` in [0, 360). */
export const normalizeAngle = (angle) => ((angle % 360) + 360) % 360;

export function getAngle(center, point) {
  return normalizeAngle(Math.atan2(point.y - center.y, point.x - center.x) / RADIANS_PER_DEGREE);
}

export function getPolarPoint(center, angle, distance) {
  const radians = angle * RADIANS_PER_DEGREE;
  return {x: center.x + Math.cos(radians) * distance, y: center.y + Math.sin(radians) * distance};
}

export function getDistanceToSegment(point, start, end) {
  const segment = subtractVectors(end, start);
  const fraction = getDotProduct(subtractVectors(point, start), segment) / getDotProduct(segment, segment);
  return getDistance(point, addVectors(start, scaleVector(segment, clamp(fraction, 0, 1))));
}
