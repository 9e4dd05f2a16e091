import fc from 'fast-check';
import {createPlayer, playToEnd} from '../../../testing/gamePlayers';
import scoreLimits from '../../../vectors/game_scores.json';
import {bubbleTamponade} from './bubbleTamponade';
import {floaterFlap} from './floaterFlap';
import {createGameLoop} from './gameLoop';
import {isGameOver, TICK_SECONDS} from './gameState';
import {laserTear} from './laserTear';

const SEED = 20_270_114;

/** Plays `timedInputs` through the loop as a screen does: each is queued between the two frames around its time. */
function replayInputs(rules, timedInputs, framesPerSecond) {
  const loop = createGameLoop(rules, SEED);
  const frameMs = 1000 / framesPerSecond;
  const queue = [...timedInputs];
  for (let timeMs = 0; !isGameOver(loop.getState()); timeMs += frameMs) {
    while (queue.length > 0 && queue[0].timeMs < timeMs + frameMs) {
      const timedInput = queue.shift();
      loop.queueInput(timedInput.input, timedInput.timeMs - timeMs);
    }
    loop.advanceFrame(frameMs);
  }
  return loop.getState();
}

describe.each([
  ['laser_tear', laserTear],
  ['floater_flap', floaterFlap],
  ['bubble_tamponade', bubbleTamponade],
])('%s', (gameId, rules) => {
  const playAs = (skill, seed) => playToEnd(rules, seed, createPlayer(gameId, skill, SEED));

  function getMeanScore(skill) {
    const seeds = [1, 2, 3].map((multiplier) => SEED * multiplier);
    return seeds.reduce((sum, seed) => sum + playAs(skill, seed).score, 0) / seeds.length;
  }

  test.each([30, 60, 120])('plays the same at %i frames a second', (framesPerSecond) => {
    const getInput = createPlayer(gameId, 'novice', SEED);
    const timedInputs = [];
    const expected = playToEnd(rules, SEED, (state) => {
      timedInputs.push({timeMs: (state.tick + 0.25) * TICK_SECONDS * 1000, input: getInput(state)});
      return timedInputs.at(-1).input;
    });
    expect(replayInputs(rules, timedInputs, framesPerSecond)).toEqual(expected);
  });

  test('another seed gives another score', () => {
    expect(playAs('novice', SEED).score).not.toBe(playAs('novice', 2 * SEED).score);
  });

  test('an update does not mutate earlier states', () => {
    const getInput = createPlayer(gameId, 'novice', SEED);
    const history = [];
    playToEnd(rules, SEED, (state) => {
      history.push({state, snapshot: JSON.stringify(state)});
      return getInput(state);
    });
    expect(history.filter(({state, snapshot}) => JSON.stringify(state) !== snapshot)).toEqual([]);
  });

  test('a novice scores over 1,000', () => {
    expect(getMeanScore('novice')).toBeGreaterThan(1000);
  });

  test('a skilled player scores over twice as much as a novice', () => {
    expect(getMeanScore('skilled') / getMeanScore('novice')).toBeGreaterThan(2);
  });

  test('a game without input scores under 500', () => {
    expect(playToEnd(rules, SEED, () => ({})).score).toBeLessThan(500);
  });

  test('the maximum score is the limit of the server', () => {
    expect(rules.maxScore).toBe(scoreLimits.maxScores[gameId]);
  });

  describe('with arbitrary input', () => {
    const coordinate = fc.integer({min: -400, max: 400});
    const point = fc.record({x: coordinate, y: coordinate});
    const input = fc.record({tapPoint: point, dragOffset: point, isActionKeyPressed: fc.boolean()}, {requiredKeys: []});

    function assertFinalState(predicate) {
      const property = fc.property(
        fc.nat(),
        fc.array(input, {minLength: 1}),
        fc.integer({min: 1, max: 40}),
        (seed, inputs, holdTicks) =>
          predicate(playToEnd(rules, seed, ({tick}) => inputs[Math.floor(tick / holdTicks) % inputs.length])),
      );
      fc.assert(property, {seed: SEED, numRuns: 5});
    }

    test('a game lasts from 30 to 90 seconds', () => {
      assertFinalState(({tick}) => tick * TICK_SECONDS >= 30 && tick * TICK_SECONDS <= 90);
    });

    test('the score is one that the server accepts', () => {
      assertFinalState(({score}) => score >= 0 && score <= rules.maxScore && score % scoreLimits.increment === 0);
    });
  });
});

test('a stalled frame advances the game by at most 6 ticks', () => {
  expect(createGameLoop(floaterFlap, SEED).advanceFrame(5000).tick).toBe(6);
});

test('a tap applies to only one tick of a long frame', () => {
  const loop = createGameLoop(floaterFlap, SEED);
  loop.queueInput({tapPoint: {x: 0, y: 0}}, 0);
  expect(loop.advanceFrame(50).floater.velocity).toBe(-211);
});
