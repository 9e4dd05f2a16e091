// Laser the Tear: ring each tear with evenly spaced spots before its fluid passes the ring.
import {findStructure} from './fundus';
import {
  advanceClock,
  convertToTicks,
  buildBaseState,
  extendStreak,
  MAX_COMBO,
  recordEvent,
  resetStreak,
  TICK_SECONDS,
} from './gameState';
import {addVectors, FIELD_RADIUS, getAngle, getDistance, getPolarPoint, ORIGIN, subtractVectors} from './geometry';
import {classifySpacing, findGuidePoint, isOnRing, isRingClosed, MIN_SPOTS_PER_RING, RING_RADIUS} from './laserRing';
import {generateRandomValues, pickItem} from './random';

const DURATION_TICKS = convertToTicks(60);
const SHOT_COOLDOWN_TICKS = convertToTicks(0.13);
// Ignores a tap that was aimed at the tear that has just closed.
const TEAR_COOLDOWN_TICKS = convertToTicks(0.35);

const SPOT_POINTS = 10;
const SEAL_POINTS = 100;
const STRUCTURE_POINTS = {vessel: -30, disc: -100, macula: -200};
const SPOTS_PER_COMBO = 5;
const BURN_MARGIN = 1;

const FIRST_SPREAD_SECONDS = 10;
const MIN_SPREAD_SECONDS = 3;
const SPREAD_RATIO_PER_LEVEL = 0.92;
const MAX_DRIFT_AMPLITUDE = 13;
const BEAM_UNITS_PER_SECOND = 150;

// Ordered from bare periphery to sites among the vessels and beside the macula. Each level adds one site.
// prettier-ignore
export const TEAR_SITES = [
  [21, -118], [10, 120], [120, -10], [-69, -98], [109, 51], [-92, 77], [44, -94], [47, 102], [-41, -113], [95, -17],
  [-113, 41], [-85, -60], [93, 25], [0, 96], [67, -57], [23, 85], [-108, -29], [23, -85],
].map(([x, y]) => ({x, y}));
const INITIAL_SITE_COUNT = 4;

/** Returns the displacement of the fundus. The eye drifts more as the game goes on. */
export function getEyeOffset({tick}) {
  const amplitude = (MAX_DRIFT_AMPLITUDE * tick) / DURATION_TICKS;
  const seconds = tick * TICK_SECONDS;
  return {x: amplitude * Math.sin(seconds * 1.1), y: amplitude * Math.sin(seconds * 1.6)};
}

/** Returns how far the fluid of `tear` has spread at `tick`, from 0 to 1. */
export const getSpreadFraction = (tear, tick) => (tick - tear.openTick) / (tear.detachTick - tear.openTick);

/** Like recordEvent, for a `point` in the coordinates of the drifting fundus. */
function recordFundusEvent(state, type, point, points) {
  return recordEvent(state, type, addVectors(point, getEyeOffset(state)), points);
}

function openTear(state) {
  const level = Math.max(0, state.sealedCount - state.detachedCount);
  const {values, nextSeed} = generateRandomValues(state.seed, 1);
  const sites = TEAR_SITES.slice(0, INITIAL_SITE_COUNT + level).filter(
    (site) => !state.closedTear || getDistance(site, state.closedTear) > 2 * RING_RADIUS,
  );
  const site = pickItem(sites, values[0]);
  const spreadSeconds = Math.max(MIN_SPREAD_SECONDS, FIRST_SPREAD_SECONDS * SPREAD_RATIO_PER_LEVEL ** level);
  const tear = {
    ...site,
    spots: [],
    guidePoint: findGuidePoint(site, []),
    openTick: state.tick,
    detachTick: state.tick + convertToTicks(spreadSeconds),
  };
  return {...state, seed: nextSeed, tear};
}

function replaceTear(state, isSealed) {
  const closedTear = {...state.tear, isSealed, closeTick: state.tick};
  return openTear({...state, closedTear, nextShotTick: state.tick + TEAR_COOLDOWN_TICKS});
}

function sealTear(state) {
  const scored = recordFundusEvent(state, 'sealed', state.tear, SEAL_POINTS * state.combo);
  return replaceTear({...scored, sealedCount: state.sealedCount + 1}, true);
}

function detachTear(state) {
  const penalized = recordFundusEvent(resetStreak(state), 'detached', state.tear);
  return replaceTear({...penalized, detachedCount: state.detachedCount + 1}, false);
}

function scoreSpot(state, spot) {
  const spacing = classifySpacing(state.tear.spots, spot);
  if (spacing !== 'even') {
    return recordFundusEvent(resetStreak(state), spacing, spot);
  }
  const extended = extendStreak(state, SPOTS_PER_COMBO);
  return recordFundusEvent(extended, 'spot', spot, SPOT_POINTS * extended.combo);
}

function addSpot(state, point) {
  const {tear} = state;
  const spot = {...point, angle: getAngle(tear, point)};
  const spots = [...tear.spots, spot];
  const scored = scoreSpot(state, spot);
  if (isRingClosed(spots)) {
    return sealTear({...scored, tear: {...tear, spots}});
  }
  return {...scored, tear: {...tear, spots, guidePoint: findGuidePoint(tear, spots)}};
}

function fireLaser(state, point) {
  const fired = {...state, nextShotTick: state.tick + SHOT_COOLDOWN_TICKS};
  const structure = findStructure(point, BURN_MARGIN);
  if (structure) {
    return recordFundusEvent(resetStreak(fired), structure, point, STRUCTURE_POINTS[structure]);
  }
  return isOnRing(state.tear, point) ? addSpot(fired, point) : recordFundusEvent(resetStreak(fired), 'offRing', point);
}

/** On a keyboard, the arrow keys move an aiming beam across the field. Like a finger, it does not follow the tear. */
function moveBeam(state, {keyDirection, isActionKeyPressed}) {
  const isMoving = keyDirection.x !== 0 || keyDirection.y !== 0;
  if (!isMoving && !isActionKeyPressed) {
    return state;
  }
  const startPoint = state.beamPoint ?? addVectors(state.tear.guidePoint, getEyeOffset(state));
  const distance = isMoving ? BEAM_UNITS_PER_SECOND * TICK_SECONDS : 0;
  const endPoint = getPolarPoint(startPoint, getAngle(ORIGIN, keyDirection), distance);
  return {...state, beamPoint: getDistance(ORIGIN, endPoint) <= FIELD_RADIUS ? endPoint : startPoint};
}

/** Returns the target of this tick's shot in fundus coordinates, or null. */
function getShotPoint(state, input) {
  const fieldPoint = input.tapPoint ?? (input.isActionKeyPressed ? state.beamPoint : null);
  return fieldPoint && subtractVectors(fieldPoint, getEyeOffset(state));
}

const MAX_SHOT_COUNT = Math.ceil(DURATION_TICKS / SHOT_COOLDOWN_TICKS);

/** @type {import('./gameLoop').GameRules} */
export const laserTear = {
  maxScore: MAX_COMBO * (MAX_SHOT_COUNT * SPOT_POINTS + Math.floor(MAX_SHOT_COUNT / MIN_SPOTS_PER_RING) * SEAL_POINTS),

  createState(seed) {
    return openTear({
      ...buildBaseState(seed, DURATION_TICKS),
      closedTear: null,
      beamPoint: null,
      nextShotTick: 0,
      sealedCount: 0,
      detachedCount: 0,
    });
  },

  updateState(previousState, input) {
    const state = moveBeam(advanceClock(previousState), input);
    if (state.tick >= state.tear.detachTick) {
      return detachTear(state);
    }
    const shotPoint = getShotPoint(state, input);
    return shotPoint && state.tick >= state.nextShotTick ? fireLaser(state, shotPoint) : state;
  },
};
