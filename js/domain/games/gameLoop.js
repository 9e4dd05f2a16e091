import {isGameOver, TICKS_PER_SECOND} from './gameState';
import {clamp, ORIGIN} from './geometry';

/**
 * @typedef {object} GameRules
 * @property {(seed: number) => object} createState
 * @property {(state: object, input: GameInput) => object} updateState Returns the state one tick later.
 * @property {number} maxScore An upper bound that no sequence of inputs exceeds.
 */

/**
 * @typedef {object} GameInput
 * @property {?{x: number, y: number}} tapPoint Where a touch began. It is set for one tick.
 * @property {boolean} isActionKeyPressed True for one tick after Space or Enter.
 * @property {?{x: number, y: number}} dragOffset The displacement of the current touch since it began.
 * @property {{x: number, y: number}} keyDirection The held arrow keys, as -1, 0 or 1 on each axis.
 */

const CLEARED_PRESSES = {tapPoint: null, isActionKeyPressed: false};

/** @type {GameInput} */
export const IDLE_INPUT = {...CLEARED_PRESSES, dragOffset: null, keyDirection: ORIGIN};

// A longer frame slows the game down, so that the player loses nothing while the device stalls.
const MAX_FRAME_MS = 100;

const getTickAt = (timeMs) => Math.round((timeMs * TICKS_PER_SECOND) / 1000);

/**
 * Runs `rules` at a fixed timestep. Each input applies at the tick at which it occurred, whatever the frame rate.
 *
 * @param {GameRules} rules
 */
export function createGameLoop(rules, seed) {
  let state = rules.createState(seed);
  let input = IDLE_INPUT;
  let playTimeMs = 0;
  const inputQueue = [];
  const frameListeners = new Set();

  return {
    getState: () => state,

    /** Calls `listener` after each frame. Returns a function that unsubscribes it. */
    subscribe(listener) {
      frameListeners.add(listener);
      return () => frameListeners.delete(listener);
    },

    /** `changes` is a partial GameInput that occurred `delayMs` after the latest frame. */
    queueInput(changes, delayMs) {
      inputQueue.push({changes, tick: getTickAt(playTimeMs + clamp(delayMs, 0, MAX_FRAME_MS))});
    },

    /** Runs the ticks that are due after a frame of `frameMs`, and returns the state. */
    advanceFrame(frameMs) {
      playTimeMs += clamp(frameMs, 0, MAX_FRAME_MS);
      while (state.tick < getTickAt(playTimeMs) && !isGameOver(state)) {
        while (inputQueue.length > 0 && inputQueue[0].tick <= state.tick) {
          input = {...input, ...inputQueue.shift().changes};
        }
        state = rules.updateState(state, input);
        input = {...input, ...CLEARED_PRESSES};
      }
      frameListeners.forEach((listener) => listener());
      return state;
    },
  };
}
