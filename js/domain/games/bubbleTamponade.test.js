import {runTicks} from '../../../testing/gamePlayers';
import {bubbleTamponade} from './bubbleTamponade';
import {getDistance, ORIGIN} from './geometry';

const INITIAL_STATE = bubbleTamponade.createState(1);
const SUPERIOR_SITE = {x: 0, y: -120};
const INFERIOR_SITE = {x: 0, y: 120};

/** Returns a state with one break, in which the bubble rests at 12 o'clock. */
function buildState(breakFields, overrides) {
  return {
    ...INITIAL_STATE,
    bubble: {...INITIAL_STATE.bubble, x: 0, y: -128},
    breaks: [{...INITIAL_STATE.breaks[0], ...breakFields}],
    ...overrides,
  };
}

const advanceState = (state, tickCount, input) => runTicks(bubbleTamponade, state, tickCount, input);

test('the bubble floats to the top of the eye', () => {
  const {bubble} = advanceState(INITIAL_STATE, 300);
  expect(bubble.y - bubble.radius).toBeCloseTo(-180, 0);
});

test('the radius shrinks from 52 to 39 in 30 seconds', () => {
  expect([INITIAL_STATE, advanceState(INITIAL_STATE, 1800)].map(({bubble}) => bubble.radius)).toEqual([52, 39]);
});

test('a held drag settles the bubble 25 units above its target', () => {
  const {bubble} = advanceState(INITIAL_STATE, 300, {dragOffset: {x: 60, y: -70}});
  expect(bubble).toMatchObject({x: expect.closeTo(60, 0), y: expect.closeTo(-25, 0)});
});

test('the down arrow overcomes buoyancy', () => {
  const {bubble} = advanceState(INITIAL_STATE, 180, {keyDirection: {x: 0, y: 1}});
  expect(bubble.y + bubble.radius).toBeCloseTo(180, 0);
});

test('a drag cannot pull the bubble out of the eye', () => {
  const {bubble} = advanceState(INITIAL_STATE, 120, {dragOffset: {x: 900, y: 0}});
  expect(getDistance(bubble, ORIGIN) + bubble.radius).toBeCloseTo(180, 0);
});

test('a hard impact on the wall splits off fish eggs once', () => {
  expect(advanceState(INITIAL_STATE, 120, {dragOffset: {x: 900, y: 0}}).radiusLoss).toBe(2);
});

test('floating into the wall loses no gas', () => {
  expect(advanceState(INITIAL_STATE, 300).radiusLoss).toBe(0);
});

test('a covered break seals after 1.2 seconds', () => {
  expect([71, 72].map((tickCount) => advanceState(buildState(SUPERIOR_SITE), tickCount).sealedCount)).toEqual([0, 1]);
});

test('a seal without a slip scores 150', () => {
  expect(advanceState(buildState(SUPERIOR_SITE), 72).score).toBe(150);
});

test('the second steady seal in a row scores double', () => {
  expect(advanceState(buildState(SUPERIOR_SITE, {streak: 1}), 72).score).toBe(300);
});

test('uncovering a break is a slip', () => {
  expect(advanceState(buildState({...INFERIOR_SITE, isCovered: true}), 1).breaks[0].hasSlipped).toBe(true);
});

test('a seal after a slip resets the combo', () => {
  expect(advanceState(buildState({...SUPERIOR_SITE, hasSlipped: true}, {streak: 4, combo: 3}), 72).combo).toBe(1);
});

test('an uncovered break loses its progress', () => {
  expect(advanceState(buildState({...INFERIOR_SITE, coveredTicks: 50}), 20).breaks[0].coveredTicks).toBe(30);
});

test('an early break detaches after 11 uncovered seconds', () => {
  expect([659, 660].map((tickCount) => advanceState(buildState(INFERIOR_SITE), tickCount).detachedCount)).toEqual([
    0, 1,
  ]);
});

test.each([
  [0, -60],
  [40, 120],
])('the lowest break that can open after %i seconds is at y = %i', (seconds, expected) => {
  const bubble = {...INITIAL_STATE.bubble, ...ORIGIN};
  const getBreakY = (seed) =>
    advanceState({...INITIAL_STATE, seed, bubble, tick: seconds * 60, breaks: []}, 1).breaks[0].y;
  expect(Math.max(...Array.from({length: 100}, (_, index) => getBreakY(index * 7919)))).toBeCloseTo(expected);
});

test('the first saccade is at 16 seconds', () => {
  expect(advanceState({...INITIAL_STATE, tick: 959}, 1).effects).toMatchObject([{type: 'saccade'}]);
});
