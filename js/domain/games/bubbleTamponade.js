// Bubble Tamponade: hold a shrinking gas bubble over each retinal break until it seals.
import {moveBubble, resolveWallContact} from './bubblePhysics';
import {
  advanceClock,
  convertToTicks,
  buildBaseState,
  extendStreak,
  MAX_COMBO,
  recordEvent,
  resetStreak,
} from './gameState';
import {addVectors, getDistance, getPolarPoint, interpolate, ORIGIN} from './geometry';
import {generateRandomValues, pickItem} from './random';

const DURATION_TICKS = convertToTicks(60);
export const SEAL_TICKS = convertToTicks(1.2);

// Each range runs from the first tick to DURATION_TICKS.
const BUBBLE_RADIUS = {start: 52, end: 26};
const BREAK_INTERVAL_SECONDS = {start: 4.5, end: 2};
const LEAK_SECONDS = {start: 11, end: 6};
const SACCADE_SPEED = {start: 60, end: 150};
// Breaks start superiorly, where the bubble floats anyway, and reach 6 o'clock after half of the game.
const MAX_BREAK_Y = {start: -50, end: 290};

const BREAK_RADIUS = 8;
const BREAK_SITES = Array.from({length: 12}, (_, clockHour) => getPolarPoint(ORIGIN, clockHour * 30 - 90, 120));
export const MAX_BREAK_COUNT = 3;
// The bubble never covers two breaks at once, which bounds the score.
const MIN_BREAK_DISTANCE = 2 * BUBBLE_RADIUS.start;

const FIRST_SACCADE_TICK = convertToTicks(16);
const SACCADE_INTERVAL_TICKS = convertToTicks(5);

// A faster impact on the wall splits "fish eggs", small bubbles, off the main one.
const MAX_SAFE_IMPACT_SPEED = 200;
const FISH_EGG_RADIUS_LOSS = 2;
const MIN_BUBBLE_RADIUS = 22;

const SEAL_POINTS = 100;
const STEADY_SEAL_POINTS = 150;
const SEALS_PER_COMBO = 2;

const getProgress = (state) => state.tick / DURATION_TICKS;

function spawnBreak(state) {
  const isDue = state.breaks.length === 0 || state.tick >= state.nextBreakTick;
  if (!isDue || state.breaks.length === MAX_BREAK_COUNT) {
    return state;
  }
  const progress = getProgress(state);
  const isVacant = (site) =>
    [state.bubble, ...state.breaks].every((item) => getDistance(site, item) > MIN_BREAK_DISTANCE);
  const sites = BREAK_SITES.filter((site) => site.y <= interpolate(MAX_BREAK_Y, progress) && isVacant(site));
  if (sites.length === 0) {
    return state;
  }
  const {values, nextSeed} = generateRandomValues(state.seed, 1);
  const retinalBreak = {
    ...pickItem(sites, values[0]),
    openTick: state.tick,
    coveredTicks: 0,
    leakTicks: 0,
    maxLeakTicks: convertToTicks(interpolate(LEAK_SECONDS, progress)),
    isCovered: false,
    hasSlipped: false,
  };
  const nextBreakTick = state.tick + convertToTicks(interpolate(BREAK_INTERVAL_SECONDS, progress));
  return {...state, seed: nextSeed, breaks: [...state.breaks, retinalBreak], nextBreakTick};
}

function applySaccade(state) {
  if (state.tick < state.nextSaccadeTick) {
    return state;
  }
  const {values, nextSeed} = generateRandomValues(state.seed, 1);
  const velocity = getPolarPoint(
    state.bubble.velocity,
    values[0] * 360,
    interpolate(SACCADE_SPEED, getProgress(state)),
  );
  return {
    ...recordEvent(state, 'saccade', ORIGIN),
    seed: nextSeed,
    bubble: {...state.bubble, velocity},
    nextSaccadeTick: state.tick + SACCADE_INTERVAL_TICKS,
  };
}

/** A drag is relative to where the bubble was when it began, so the thumb does not have to cover the field. */
function steerBubble(state, {dragOffset, keyDirection}) {
  const dragOrigin = dragOffset && (state.dragOrigin ?? {x: state.bubble.x, y: state.bubble.y});
  const dragTarget = dragOffset && addVectors(dragOrigin, dragOffset);
  const radius = Math.max(MIN_BUBBLE_RADIUS, interpolate(BUBBLE_RADIUS, getProgress(state)) - state.radiusLoss);
  const {bubble, impactSpeed} = resolveWallContact(moveBubble({...state.bubble, radius}, dragTarget, keyDirection));
  const moved = {...state, bubble, dragOrigin};
  if (impactSpeed <= MAX_SAFE_IMPACT_SPEED) {
    return moved;
  }
  return recordEvent(resetStreak({...moved, radiusLoss: state.radiusLoss + FISH_EGG_RADIUS_LOSS}), 'fishEggs', bubble);
}

function updateCoverage(retinalBreak, bubble) {
  const {coveredTicks, leakTicks} = retinalBreak;
  if (getDistance(retinalBreak, bubble) <= bubble.radius - BREAK_RADIUS) {
    return {...retinalBreak, isCovered: true, coveredTicks: coveredTicks + 1};
  }
  return {
    ...retinalBreak,
    isCovered: false,
    hasSlipped: retinalBreak.hasSlipped || retinalBreak.isCovered,
    coveredTicks: Math.max(0, coveredTicks - 1),
    leakTicks: leakTicks + 1,
  };
}

function sealBreak(state, retinalBreak) {
  const counted = {...state, sealedCount: state.sealedCount + 1};
  if (retinalBreak.hasSlipped) {
    return recordEvent(resetStreak(counted), 'sealed', retinalBreak, SEAL_POINTS * state.combo);
  }
  const extended = extendStreak(counted, SEALS_PER_COMBO);
  return recordEvent(extended, 'steadySeal', retinalBreak, STEADY_SEAL_POINTS * extended.combo);
}

/** Scores `retinalBreak` if it has sealed or detached, and otherwise appends it to `state.breaks`. */
function resolveBreak(state, retinalBreak) {
  if (retinalBreak.coveredTicks >= SEAL_TICKS) {
    return sealBreak(state, retinalBreak);
  }
  if (retinalBreak.leakTicks >= retinalBreak.maxLeakTicks) {
    return recordEvent(resetStreak({...state, detachedCount: state.detachedCount + 1}), 'detached', retinalBreak);
  }
  return {...state, breaks: [...state.breaks, retinalBreak]};
}

/** @type {import('./gameLoop').GameRules} */
export const bubbleTamponade = {
  maxScore: MAX_COMBO * Math.floor(DURATION_TICKS / SEAL_TICKS) * STEADY_SEAL_POINTS,

  createState(seed) {
    return spawnBreak({
      ...buildBaseState(seed, DURATION_TICKS),
      bubble: {x: 0, y: 70, radius: BUBBLE_RADIUS.start, velocity: ORIGIN},
      dragOrigin: null,
      radiusLoss: 0,
      breaks: [],
      nextBreakTick: 0,
      nextSaccadeTick: FIRST_SACCADE_TICK,
      sealedCount: 0,
      detachedCount: 0,
    });
  },

  updateState(previousState, input) {
    const state = steerBubble(applySaccade(advanceClock(previousState)), input);
    const breaks = state.breaks.map((retinalBreak) => updateCoverage(retinalBreak, state.bubble));
    return spawnBreak(breaks.reduce(resolveBreak, {...state, breaks: []}));
  },
};
