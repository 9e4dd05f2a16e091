import {describeExcludedCases} from './excludedCases';

const MEMBER = {
  fellowshipStart: '2026-07-01',
  fellowshipEnd: '2028-06-30',
  firstCaseDate: '2026-07-06',
  lastCaseDate: '2026-12-18',
};

test.each([
  [{fellowshipStart: '2026-07-07'}, 'Their first case, on Jul 6, 2026, is before this start.'],
  [{fellowshipEnd: '2026-12-17'}, 'Their latest case, on Dec 18, 2026, is after this end.'],
])('the change %j names the excluded case', (change, expected) => {
  expect(describeExcludedCases(MEMBER, {...MEMBER, ...change})).toContain(expected);
});

test('dates on the first and the latest case exclude nothing', () => {
  expect(describeExcludedCases(MEMBER, {fellowshipStart: '2026-07-06', fellowshipEnd: '2026-12-18'})).toBeUndefined();
});

test('a fellow without cases gets no warning', () => {
  const member = {...MEMBER, firstCaseDate: null, lastCaseDate: null};
  expect(describeExcludedCases(member, {fellowshipStart: '2027-07-01', fellowshipEnd: '2029-06-30'})).toBeUndefined();
});
