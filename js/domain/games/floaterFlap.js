// Floater Flap: keep a floater aloft through the gaps between vitreous strands. Speeds are in units per second.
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
import {FIELD_RADIUS, getDistance, interpolate} from './geometry';
import {generateRandomValues} from './random';

const DURATION_SECONDS = 70;
const DURATION_TICKS = convertToTicks(DURATION_SECONDS);
// With these two values, a player who collides at every opportunity still plays for 30 seconds.
export const COLLISION_PENALTY_SECONDS = 2;
const IMMUNITY_TICKS = convertToTicks(1.6);
// Gravity starts at the first tap, or after this delay.
const HOVER_TICKS = convertToTicks(1.5);

const FLOATER_X = -70;
const FLOATER_RADIUS = 10;
const MAX_FLOATER_Y = 148;
const GRAVITY = 720;
const FLAP_VELOCITY = -235;
const BOUNCE_VELOCITY = -320;
const MAX_FALL_VELOCITY = 320;

const STRAND_RADIUS = 11;
const GAP_SPACING = 185;
const FIRST_GAP_X = 120;
const MIN_ITEM_X = -FIELD_RADIUS - 3 * STRAND_RADIUS;
/** The most gaps, and the most asteroid bodies, that a state holds. */
export const MAX_ITEM_COUNT = Math.ceil((FIRST_GAP_X + GAP_SPACING - MIN_ITEM_X) / GAP_SPACING);
const MAX_GAP_Y = 62;
const SWAY_RADIANS_PER_SECOND = 1.8;
const ASTEROID_PICKUP_DISTANCE = 22;
const ASTEROID_OFFSET = {start: -42, end: 42};

// Each range runs from the first tick to DURATION_TICKS.
const SCROLL_SPEED = {start: 100, end: 155};
const GAP_HEIGHT = {start: 150, end: 84};
const SWAY_AMPLITUDE = {start: 0, end: 18};

const GAP_POINTS = 50;
const ASTEROID_POINTS = 20;
const GAPS_PER_COMBO = 3;

const getProgress = (state) => state.tick / DURATION_TICKS;

export const isImmune = (state) => state.tick < state.immunityEndTick;

function buildGap(id, x, centerY, progress) {
  const height = interpolate(GAP_HEIGHT, progress);
  return {id, x, y: centerY, centerY, height, isPassed: false, isTouched: false};
}

/** Adds the next gap, and an asteroid body before it, while both are still outside the field. */
function spawnGap(state) {
  const lastGap = state.gaps.at(-1);
  if (lastGap.x > FIRST_GAP_X) {
    return state;
  }
  const {values, nextSeed} = generateRandomValues(state.seed, 2);
  const centerY = interpolate({start: -MAX_GAP_Y, end: MAX_GAP_Y}, values[0]);
  const gap = buildGap(lastGap.id + 1, lastGap.x + GAP_SPACING, centerY, getProgress(state));
  const asteroid = {
    id: gap.id,
    x: gap.x - GAP_SPACING / 2,
    y: (lastGap.centerY + centerY) / 2 + interpolate(ASTEROID_OFFSET, values[1]),
  };
  return {...state, seed: nextSeed, gaps: [...state.gaps, gap], asteroids: [...state.asteroids, asteroid]};
}

function scrollField(state) {
  const distance = interpolate(SCROLL_SPEED, getProgress(state)) * TICK_SECONDS;
  const swayAmplitude = interpolate(SWAY_AMPLITUDE, getProgress(state));
  const swayPhase = state.tick * TICK_SECONDS * SWAY_RADIANS_PER_SECOND;
  const scrollItems = (items) =>
    items.map((item) => ({...item, x: item.x - distance})).filter((item) => item.x > MIN_ITEM_X);
  const swayGap = (gap) => ({...gap, y: gap.centerY + swayAmplitude * Math.sin(swayPhase + gap.id)});
  return {...state, gaps: scrollItems(state.gaps).map(swayGap), asteroids: scrollItems(state.asteroids)};
}

function moveFloater(state, input) {
  const isFlapping = input.tapPoint !== null || input.isActionKeyPressed;
  if (state.isHovering && !isFlapping && state.tick < HOVER_TICKS) {
    return state;
  }
  const fallVelocity = Math.min(MAX_FALL_VELOCITY, state.floater.velocity + GRAVITY * TICK_SECONDS);
  const velocity = isFlapping ? FLAP_VELOCITY : fallVelocity;
  const y = Math.max(-MAX_FLOATER_Y, state.floater.y + velocity * TICK_SECONDS);
  return {...state, isHovering: false, floater: {x: FLOATER_X, y, velocity}};
}

function penalizeCollision(state) {
  if (isImmune(state)) {
    return state;
  }
  return {
    ...recordEvent(resetStreak(state), 'collision', state.floater),
    endTick: state.endTick - convertToTicks(COLLISION_PENALTY_SECONDS),
    immunityEndTick: state.tick + IMMUNITY_TICKS,
  };
}

function bounceOffRetina(state) {
  if (state.floater.y < MAX_FLOATER_Y) {
    return state;
  }
  return penalizeCollision({...state, floater: {x: FLOATER_X, y: MAX_FLOATER_Y, velocity: BOUNCE_VELOCITY}});
}

/** Each strand is a vertical capsule whose rounded end borders the gap. */
function isTouchingStrand(floater, gap) {
  const verticalDistance = Math.max(0, gap.height / 2 + STRAND_RADIUS - Math.abs(floater.y - gap.y));
  return Math.hypot(floater.x - gap.x, verticalDistance) < STRAND_RADIUS + FLOATER_RADIUS;
}

function updateGap(state, gap, changes) {
  return {...state, gaps: state.gaps.map((other) => (other === gap ? {...gap, ...changes} : other))};
}

function resolveNextGap(state) {
  const gap = state.gaps.find(({isPassed}) => !isPassed);
  if (!gap.isTouched && isTouchingStrand(state.floater, gap)) {
    return penalizeCollision(updateGap(state, gap, {isTouched: true}));
  }
  if (gap.x > FLOATER_X - STRAND_RADIUS - FLOATER_RADIUS) {
    return state;
  }
  const passed = updateGap(state, gap, {isPassed: true});
  if (gap.isTouched) {
    return passed;
  }
  const extended = extendStreak({...passed, clearedCount: state.clearedCount + 1}, GAPS_PER_COMBO);
  return recordEvent(extended, 'cleared', state.floater, GAP_POINTS * extended.combo);
}

function collectAsteroid(state) {
  const asteroid = state.asteroids.find((item) => getDistance(item, state.floater) < ASTEROID_PICKUP_DISTANCE);
  if (!asteroid) {
    return state;
  }
  return {
    ...recordEvent(state, 'asteroid', asteroid, ASTEROID_POINTS * state.combo),
    asteroids: state.asteroids.filter((item) => item !== asteroid),
    asteroidCount: state.asteroidCount + 1,
  };
}

const MAX_GAP_COUNT = Math.ceil((interpolate(SCROLL_SPEED, 0.5) * DURATION_SECONDS) / GAP_SPACING);

/** @type {import('./gameLoop').GameRules} */
export const floaterFlap = {
  maxScore: MAX_COMBO * MAX_GAP_COUNT * (GAP_POINTS + ASTEROID_POINTS),

  createState(seed) {
    return {
      ...buildBaseState(seed, DURATION_TICKS),
      floater: {x: FLOATER_X, y: 0, velocity: 0},
      isHovering: true,
      immunityEndTick: 0,
      gaps: [buildGap(0, FIRST_GAP_X, 0, 0)],
      asteroids: [],
      clearedCount: 0,
      asteroidCount: 0,
    };
  },

  updateState(previousState, input) {
    const scrolled = spawnGap(scrollField(advanceClock(previousState)));
    const moved = bounceOffRetina(moveFloater(scrolled, input));
    return collectAsteroid(resolveNextGap(moved));
  },
};
