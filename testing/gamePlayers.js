// Scripted players with a human's reaction time and aiming error. A player maps a game state to a partial GameInput.
import {IDLE_INPUT} from '../js/domain/games/gameLoop';
import {convertToTicks, isGameOver} from '../js/domain/games/gameState';
import {addVectors, getDistance, ORIGIN, scaleVector, subtractVectors} from '../js/domain/games/geometry';
import {getEyeOffset} from '../js/domain/games/laserTear';
import {generateRandomValues} from '../js/domain/games/random';

/** Returns `getNoise(standardDeviation)`, whose results are approximately normal. */
function createNoise(initialSeed) {
  let seed = initialSeed;
  return (standardDeviation) => {
    const {values, nextSeed} = generateRandomValues(seed, 3);
    seed = nextSeed;
    return (values[0] + values[1] + values[2] - 1.5) * 2 * standardDeviation;
  };
}

function createLaserPlayer({tapSeconds, reactionSeconds, aimError}, getNoise) {
  let nextTapTick = 0;
  return (state) => {
    if (state.tick < Math.max(nextTapTick, state.tear.openTick + convertToTicks(reactionSeconds))) {
      return {};
    }
    nextTapTick = state.tick + convertToTicks(tapSeconds);
    const target = addVectors(state.tear.guidePoint, getEyeOffset({tick: state.tick - convertToTicks(0.15)}));
    return {tapPoint: addVectors(target, {x: getNoise(aimError), y: getNoise(aimError)})};
  };
}

function createFloaterPlayer({tapSeconds, aimError}, getNoise) {
  let nextTapTick = 0;
  let heightError = 0;
  return ({tick, floater, gaps}) => {
    const flapY = gaps.find((gap) => !gap.isPassed).y + 16 + heightError;
    if (tick < nextTapTick || floater.y < flapY) {
      return {};
    }
    nextTapTick = tick + convertToTicks(tapSeconds);
    heightError = getNoise(aimError);
    return {tapPoint: ORIGIN};
  };
}

function createBubblePlayer({reactionSeconds, aimError, buoyancyCorrection}, getNoise) {
  let nextDecisionTick = 0;
  let intendedOffset = ORIGIN;
  let dragOffset = ORIGIN;
  return ({tick, bubble, breaks, dragOrigin}) => {
    if (dragOrigin && breaks.length > 0 && tick >= nextDecisionTick) {
      const target = breaks.find((item) => getDistance(item, bubble) < 1.5 * bubble.radius) ?? breaks[0];
      const error = {x: getNoise(aimError), y: getNoise(aimError) + buoyancyCorrection};
      intendedOffset = subtractVectors(addVectors(target, error), dragOrigin);
      nextDecisionTick = tick + convertToTicks(reactionSeconds);
    }
    dragOffset = addVectors(dragOffset, scaleVector(subtractVectors(intendedOffset, dragOffset), 0.07));
    return {dragOffset};
  };
}

const PLAYERS = {
  laser_tear: {
    create: createLaserPlayer,
    novice: {tapSeconds: 0.6, reactionSeconds: 0.9, aimError: 7},
    skilled: {tapSeconds: 0.3, reactionSeconds: 0.45, aimError: 3},
  },
  floater_flap: {
    create: createFloaterPlayer,
    novice: {tapSeconds: 0.28, aimError: 28},
    skilled: {tapSeconds: 0.16, aimError: 7},
  },
  bubble_tamponade: {
    create: createBubblePlayer,
    novice: {reactionSeconds: 0.9, aimError: 16, buoyancyCorrection: 10},
    skilled: {reactionSeconds: 0.3, aimError: 6, buoyancyCorrection: 24},
  },
};

/** `skill` is 'novice' or 'skilled'. */
export function createPlayer(gameId, skill, seed) {
  return PLAYERS[gameId].create(PLAYERS[gameId][skill], createNoise(seed));
}

/** Returns the state after `tickCount` ticks, each with the partial GameInput `input`. */
export function runTicks(rules, initialState, tickCount, input = {}) {
  let state = initialState;
  for (let index = 0; index < tickCount; index++) {
    state = rules.updateState(state, {...IDLE_INPUT, ...input});
  }
  return state;
}

/** Returns the final state of a game in which `getInput(state)` supplies each tick's input. */
export function playToEnd(rules, seed, getInput) {
  let state = rules.createState(seed);
  while (!isGameOver(state)) {
    state = runTicks(rules, state, 1, getInput(state));
  }
  return state;
}
