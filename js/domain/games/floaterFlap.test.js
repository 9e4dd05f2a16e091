import {createPlayer, playToEnd, runTicks} from '../../../testing/gamePlayers';
import {floaterFlap, MAX_ITEM_COUNT} from './floaterFlap';

const INITIAL_STATE = floaterFlap.createState(1);
const TAP = {tapPoint: {x: 0, y: 0}};

/** Returns a state in which the floater hovers at y = 0 just before a gap that is centered on `centerY`. */
function buildStateBeforeGap(centerY, overrides) {
  return {...INITIAL_STATE, gaps: [{...INITIAL_STATE.gaps[0], x: -40, centerY}], ...overrides};
}

const passGap = (centerY, overrides) => runTicks(floaterFlap, buildStateBeforeGap(centerY, overrides), 35);

test('the floater hovers for the first second', () => {
  expect(runTicks(floaterFlap, INITIAL_STATE, 60).floater.y).toBe(0);
});

test('the floater sinks without a tap', () => {
  expect(runTicks(floaterFlap, INITIAL_STATE, 99).floater.y).toBeCloseTo(11);
});

test.each([
  ['a tap', TAP],
  ['the action key', {isActionKeyPressed: true}],
])('%s lifts the floater by 40 units', (_name, input) => {
  expect(runTicks(floaterFlap, runTicks(floaterFlap, INITIAL_STATE, 1, input), 19).floater.y).toBeCloseTo(-40, 0);
});

test('the floater cannot rise out of the eye', () => {
  expect(runTicks(floaterFlap, INITIAL_STATE, 60, TAP).floater.y).toBe(-148);
});

test('a clean pass scores 50', () => {
  expect(passGap(0).score).toBe(50);
});

test('the third clean pass in a row scores double', () => {
  expect(passGap(0, {streak: 2}).score).toBe(100);
});

test.each([-100, 100])('touching a strand of a gap at y = %i scores nothing', (centerY) => {
  expect(passGap(centerY).score).toBe(0);
});

test('touching a strand takes 2 of the 70 seconds', () => {
  expect(passGap(100).endTick).toBe(68 * 60);
});

test('touching a strand resets the combo', () => {
  expect(passGap(100, {streak: 6, combo: 3}).combo).toBe(1);
});

test('a collision during immunity takes no time', () => {
  expect(passGap(100, {immunityEndTick: 90}).endTick).toBe(70 * 60);
});

test('sinking onto the retina is a collision', () => {
  const state = {...INITIAL_STATE, isHovering: false, floater: {...INITIAL_STATE.floater, y: 147, velocity: 200}};
  expect(runTicks(floaterFlap, state, 1).effects).toMatchObject([{type: 'collision'}]);
});

test('an asteroid body scores 20, once', () => {
  expect(runTicks(floaterFlap, {...INITIAL_STATE, asteroids: [{id: 0, x: -60, y: 5}]}, 10).score).toBe(20);
});

test.each([
  [0, 150],
  [35, 117],
  [69, 85],
])('a gap that appears after %i seconds is %i units high', (seconds, expected) => {
  const {gaps} = runTicks(floaterFlap, {...INITIAL_STATE, tick: seconds * 60}, 1);
  expect(gaps.at(-1).height).toBeCloseTo(expected, 0);
});

test.each(['gaps', 'asteroids'])('the number of %s in a round peaks at MAX_ITEM_COUNT', (collection) => {
  const getInput = createPlayer('floater_flap', 'skilled', 1);
  const itemCounts = [];
  playToEnd(floaterFlap, 1, (state) => {
    itemCounts.push(state[collection].length);
    return getInput(state);
  });
  expect(Math.max(...itemCounts)).toBe(MAX_ITEM_COUNT);
});
