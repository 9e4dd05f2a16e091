import {getResponsePercent, countByLevel, describeRatings, groupRatings} from './autonomy';

const RATINGS = [
  {group: 'injection', surgeryDate: '2027-01-04', zwischLevel: 'supervision_only'},
  {group: 'macula', surgeryDate: '2026-11-30', zwischLevel: 'active_help'},
  {group: 'macula', surgeryDate: '2026-11-01', zwischLevel: 'show_and_tell'},
];

test('the group with the most ratings is first', () => {
  expect(groupRatings(RATINGS).map(({group}) => group)).toEqual(['macula', 'injection']);
});

test('a group’s ratings are oldest first', () => {
  expect(groupRatings(RATINGS)[0].ratings.map(({surgeryDate}) => surgeryDate)).toEqual(['2026-11-01', '2026-11-30']);
});

test('a group is described by its count and its latest level', () => {
  expect(describeRatings(groupRatings(RATINGS)[0].ratings)).toBe('2 answers · Latest: Active help');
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
  expect(getResponsePercent({answeredCount: 999, pendingCount: 1})).toBe(99);
});
