import {buildFellowLog} from '../../../testing/oversightFixtures';
import {computeInsights, formatShare} from './insights';

const insights = computeInsights([
  buildFellowLog('Hana Cho', {
    procedures: {'PPV + SB': [1, 1], 'Scleral buckle': [1]},
    attendingCounts: [{key: 'okafer', name: 'okafer', primary: 2, assisting: 1}],
  }),
  buildFellowLog('Maya Raman', {
    procedures: {PPV: [4, 2]},
    attendingCounts: [
      {key: 'okafer', name: 'Dr Okafer', primary: 1, assisting: 0},
      {key: 'munoz', name: 'Luis Muñoz', primary: 3, assisting: 2},
    ],
  }),
]);

test('a combined procedure is in one group of the case mix', () => {
  expect(insights.groups).toEqual([
    {key: 'vitreous', name: 'Vitreous and diabetic', primary: 4, assisting: 2},
    {key: 'detachment', name: 'Detachment', primary: 1, assisting: 1},
    {key: 'buckle_alone', name: 'Buckle alone', primary: 1, assisting: 0},
  ]);
});

test('the fellows’ spellings of one attending are one row', () => {
  expect(insights.attendings).toEqual([
    {key: 'munoz', name: 'Luis Muñoz', primary: 3, assisting: 2},
    {key: 'okafer', name: 'Dr Okafer', primary: 3, assisting: 1},
  ]);
});

test('the grid has 0 for a fellow who never operated with an attending', () => {
  expect(insights.fellows.map((fellow) => fellow.attendingCaseCounts)).toEqual([
    [0, 3],
    [5, 1],
  ]);
});

test.each([
  [0, 0, '–'],
  [0, 5, '0%'],
  [1, 1000, '<1%'],
  [2, 3, '67%'],
  [999, 1000, '>99%'],
  [5, 5, '100%'],
])('%i of %i is the share %s', (count, total, expected) => {
  expect(formatShare(count, total)).toBe(expected);
});
