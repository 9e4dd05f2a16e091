import {listLabeledPoints, positionTrendPoints} from './trendLayout';

const listPositions = (points) => points.map(({x}) => x);

test('a month without answers leaves a gap between the points', () => {
  const trend = [{month: '2026-11'}, {month: '2026-12'}, {month: '2027-03'}];
  expect(listPositions(positionTrendPoints(trend, 100, 500))).toEqual([100, 200, 500]);
});

test('a single point is centered', () => {
  expect(listPositions(positionTrendPoints([{month: '2026-11'}], 100, 500))).toEqual([300]);
});

test('of overlapping labels, the later one is kept', () => {
  const points = [0, 30, 60, 90].map((x) => ({x}));
  expect(listPositions(listLabeledPoints(points, 50))).toEqual([30, 90]);
});
