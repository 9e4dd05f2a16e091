import {playToEnd, runTicks} from '../../../testing/gamePlayers';
import {DISC, findStructure, MACULA, VESSELS} from './fundus';
import {addVectors, getAngle, subtractVectors} from './geometry';
import {findGuidePoint, getRingPoint, isRingClosed} from './laserRing';
import {getEyeOffset, laserTear, TEAR_SITES} from './laserTear';

// This seed opens the first tear at a site whose ring crosses no vessel.
const INITIAL_STATE = laserTear.createState(1);
const FULL_RING_ANGLES = [0, 40, 80, 120, 160, 200, 240, 280, 320];

function fireAt(previousState, point, delayTicks = 10) {
  const state = runTicks(laserTear, previousState, delayTicks);
  return runTicks(laserTear, state, 1, {tapPoint: addVectors(point, getEyeOffset({tick: state.tick + 1}))});
}

function fireAtAngles(angles) {
  return angles.reduce((state, angle) => fireAt(state, getRingPoint(INITIAL_STATE.tear, angle)), INITIAL_STATE);
}

test('a spot on the ring scores 10', () => {
  expect(fireAtAngles([0]).score).toBe(10);
});

test.each([
  ['clockwise', [0, 40, 80, 120, 160]],
  ['counterclockwise', [40, 0, 320, 280, 240]],
])('five evenly spaced spots %s raise the combo', (_direction, angles) => {
  expect(fireAtAngles(angles).combo).toBe(2);
});

test.each([
  ['too close to', 170],
  ['too far from', 260],
])('a spot %s the others resets the combo', (_spacing, angle) => {
  expect(fireAtAngles([0, 40, 80, 120, 160, angle]).combo).toBe(1);
});

test('a closed ring seals the tear for 100 times the combo', () => {
  expect(fireAtAngles(FULL_RING_ANGLES).effects.at(-1)).toMatchObject({type: 'sealed', points: 200});
});

test('a ring with a gap does not seal', () => {
  expect(fireAtAngles(FULL_RING_ANGLES.slice(1)).sealedCount).toBe(0);
});

test('two spots at the same angle do not close a ring', () => {
  expect(isRingClosed([{angle: 90}, {angle: 90}])).toBe(false);
});

test.each([
  ['the macula', 800, MACULA],
  ['the disc', 900, DISC],
  ['a vessel', 970, VESSELS[0].points[20]],
])('a hit on %s lowers a score of 1,000 to %i', (_structure, expected, point) => {
  expect(fireAt({...INITIAL_STATE, score: 1000}, point).score).toBe(expected);
});

test('a penalty stops at a score of 0', () => {
  expect(fireAt(INITIAL_STATE, MACULA).score).toBe(0);
});

test('a shot into the tear leaves no spot', () => {
  expect(fireAt(INITIAL_STATE, INITIAL_STATE.tear).tear.spots).toEqual([]);
});

test('a tap during the cooldown does not fire', () => {
  expect(fireAt(fireAtAngles([0]), getRingPoint(INITIAL_STATE.tear, 40), 2).tear.spots).toHaveLength(1);
});

test('one extra tap on a sealed ring keeps the combo', () => {
  expect(fireAtAngles([...FULL_RING_ANGLES, 0]).combo).toBe(2);
});

test('the first tear detaches after 10 seconds', () => {
  expect([599, 600].map((tickCount) => runTicks(laserTear, INITIAL_STATE, tickCount).detachedCount)).toEqual([0, 1]);
});

test('the tear after a seal detaches in 9.2 seconds', () => {
  const {tear} = fireAtAngles(FULL_RING_ANGLES);
  expect(tear.detachTick - tear.openTick).toBe(552);
});

test('the action key fires where the arrow keys have aimed', () => {
  const aimed = runTicks(laserTear, INITIAL_STATE, 12, {keyDirection: {x: 1, y: 0}});
  expect(runTicks(laserTear, aimed, 1, {isActionKeyPressed: true}).tear.spots[0].angle).toBeCloseTo(307, 0);
});

test.each([
  [0, 0],
  [1, 0],
  [-1, 0],
  [1, 1],
])('firing in rhythm while holding the direction %i, %i seals no tear', (x, y) => {
  const getInput = ({tick}) => ({keyDirection: {x, y}, isActionKeyPressed: tick % 18 === 0});
  expect(playToEnd(laserTear, 1, getInput).sealedCount).toBe(0);
});

test('steering the beam to each guide seals tears', () => {
  function getInput(state) {
    const target = addVectors(state.tear.guidePoint, getEyeOffset(state));
    const {x, y} = subtractVectors(target, state.beamPoint ?? target);
    const getAxis = (distance) => (Math.abs(distance) > 3 ? Math.sign(distance) : 0);
    return {keyDirection: {x: getAxis(x), y: getAxis(y)}, isActionKeyPressed: Math.hypot(x, y) < 5};
  }
  expect(playToEnd(laserTear, 1, getInput).sealedCount).toBeGreaterThan(15);
});

test('the beam stays inside the eye', () => {
  const {beamPoint} = runTicks(laserTear, INITIAL_STATE, 300, {keyDirection: {x: 1, y: 0}});
  expect(Math.hypot(beamPoint.x, beamPoint.y)).toBeLessThanOrEqual(180);
});

test.each(TEAR_SITES)('the guide around the site at $x, $y stays clear of every structure', (site) => {
  const spots = [];
  while (!isRingClosed(spots)) {
    const point = findGuidePoint(site, spots);
    spots.push({...point, angle: getAngle(site, point)});
  }
  expect(spots.filter((spot) => findStructure(spot, 3))).toEqual([]);
});
