// The part of the state that all games share: the clock, the score, the combo and the hit effects.
export const TICKS_PER_SECOND = 60;
export const TICK_SECONDS = 1 / TICKS_PER_SECOND;
export const MAX_COMBO = 5;

export const convertToTicks = (seconds) => Math.round(seconds * TICKS_PER_SECOND);

export const EFFECT_TICKS = convertToTicks(0.9);

export function buildBaseState(seed, durationTicks) {
  return {
    seed,
    tick: 0,
    endTick: durationTicks,
    score: 0,
    streak: 0,
    combo: 1,
    bestCombo: 1,
    effects: [],
    effectCount: 0,
  };
}

export const isGameOver = (state) => state.tick >= state.endTick;

export const getRemainingSeconds = (state) => Math.max(0, Math.ceil((state.endTick - state.tick) / TICKS_PER_SECOND));

/** Increments the tick and removes expired effects. */
export function advanceClock(state) {
  const tick = state.tick + 1;
  return {...state, tick, effects: state.effects.filter((effect) => tick - effect.tick < EFFECT_TICKS)};
}

/** Adds `points` to the score, which stays at or above 0, and starts an effect of `type` at the given position. */
export function recordEvent(state, type, {x, y}, points = 0) {
  return {
    ...state,
    score: Math.max(0, state.score + points),
    effects: [...state.effects, {id: state.effectCount, type, x, y, points, tick: state.tick}],
    effectCount: state.effectCount + 1,
  };
}

/** Counts one success. Every `successesPerCombo` consecutive successes raise the combo by 1. */
export function extendStreak(state, successesPerCombo) {
  const streak = state.streak + 1;
  const combo = Math.min(MAX_COMBO, 1 + Math.floor(streak / successesPerCombo));
  return {...state, streak, combo, bestCombo: Math.max(state.bestCombo, combo)};
}

export const resetStreak = (state) => ({...state, streak: 0, combo: 1});
