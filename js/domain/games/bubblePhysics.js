// The motion of the gas bubble, which is `{x, y, radius, velocity}`. Speeds are in units per second.
import {TICK_SECONDS} from './gameState';
import {addVectors, FIELD_RADIUS, getDistance, getDotProduct, ORIGIN, scaleVector, subtractVectors} from './geometry';

const BUOYANCY = {x: 0, y: -270};
const DAMPING_PER_SECOND = 3.6;
const SPRING_STIFFNESS = 11;
// Without this limit, a long drag would turn every rebound from the wall into another hard impact.
const MAX_SPRING_LENGTH = 140;
const KEY_ACCELERATION = 620;
const WALL_RESTITUTION = 0.3;

function getSpringAcceleration(bubble, target) {
  const lengthRatio = Math.min(1, MAX_SPRING_LENGTH / getDistance(target, bubble));
  return scaleVector(subtractVectors(target, bubble), SPRING_STIFFNESS * lengthRatio);
}

/** Moves `bubble` by one tick. A spring pulls it to `dragTarget`; if that is null, `keyDirection` accelerates it. */
export function moveBubble(bubble, dragTarget, keyDirection) {
  const steering = dragTarget ? getSpringAcceleration(bubble, dragTarget) : scaleVector(keyDirection, KEY_ACCELERATION);
  const acceleration = subtractVectors(
    addVectors(steering, BUOYANCY),
    scaleVector(bubble.velocity, DAMPING_PER_SECOND),
  );
  const velocity = addVectors(bubble.velocity, scaleVector(acceleration, TICK_SECONDS));
  return {...bubble, ...addVectors(bubble, scaleVector(velocity, TICK_SECONDS)), velocity};
}

/** Keeps `bubble` inside the eye. `impactSpeed` is its speed toward the wall, or 0 without contact. */
export function resolveWallContact(bubble) {
  const distance = getDistance(bubble, ORIGIN);
  const maxDistance = FIELD_RADIUS - bubble.radius;
  if (distance <= maxDistance) {
    return {bubble, impactSpeed: 0};
  }
  const normal = scaleVector(bubble, 1 / distance);
  const impactSpeed = Math.max(0, getDotProduct(bubble.velocity, normal));
  const velocity = subtractVectors(bubble.velocity, scaleVector(normal, impactSpeed * (1 + WALL_RESTITUTION)));
  return {bubble: {...bubble, ...scaleVector(normal, maxDistance), velocity}, impactSpeed};
}
