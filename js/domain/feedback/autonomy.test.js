import {computeAutonomyTrend, computeResponsePercent, countByLevel, getNearestLevel} from './autonomy';

test('the trend has the mean score of each month with an answer, oldest first', () => {
  const answers = [
    {surgeryDate: '2027-01-04', zwischLevel: 'supervision_only'},
    {surgeryDate: '2026-11-30', zwischLevel: 'active_help'},
    {surgeryDate: '2026-11-01', zwischLevel: 'show_and_tell'},
  ];
  expect(computeAutonomyTrend(answers)).toEqual([
    {month: '2026-11', answerCount: 2, meanScore: 1.5},
    {month: '2027-01', answerCount: 1, meanScore: 4},
  ]);
});

test('a group of answers is weighted by its count', () => {
  const groups = [
    {surgeryDate: '2026-11-01', zwischLevel: 'active_help', count: 3},
    {surgeryDate: '2026-11-01', zwischLevel: 'supervision_only', count: 1},
  ];
  expect(computeAutonomyTrend(groups)).toEqual([{month: '2026-11', answerCount: 4, meanScore: 2.5}]);
});

test.each([
  [1, 'show_and_tell'],
  [2.4, 'active_help'],
  [2.5, 'passive_help'],
  [4, 'supervision_only'],
])('the level nearest to a score of %d is %s', (score, expectedLevel) => {
  expect(getNearestLevel(score)).toBe(expectedLevel);
});

test('the distribution has every level, even one without answers', () => {
  const answers = [
    {zwischLevel: 'passive_help', count: 2},
    {zwischLevel: 'passive_help'},
    {zwischLevel: 'show_and_tell'},
  ];
  expect(countByLevel(answers).map(({count}) => count)).toEqual([1, 0, 3, 0]);
});

test('a response rate is below 100 while any request is waiting', () => {
  expect(computeResponsePercent({answeredCount: 999, pendingCount: 1})).toBe(99);
});
