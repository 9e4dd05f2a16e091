import {layOutRatings} from './ratingPlot';

const buildRatings = (count, zwischLevel = 'active_help') => Array.from({length: count}, () => ({zwischLevel}));

test('a higher level is drawn higher, and a later answer further right', () => {
  const {dots} = layOutRatings([{zwischLevel: 'show_and_tell'}, {zwischLevel: 'supervision_only'}], 316);
  expect(dots).toEqual([
    {x: 8, y: 44},
    {x: 36, y: 8},
  ]);
});

test('31 dots move closer to fit the width', () => {
  expect(layOutRatings(buildRatings(31), 316).dots.at(-1).x).toBe(308);
});

test('the oldest dots are omitted when the rest would overlap', () => {
  const {dots} = layOutRatings([...buildRatings(9, 'show_and_tell'), ...buildRatings(51, 'supervision_only')], 316);
  expect(dots.map(({y}) => y)).toEqual(Array(51).fill(8));
});
