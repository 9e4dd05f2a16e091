import {BUCKLE, buildCases, DIDACTICS, getFigures, TWO_YEARS, VITRECTOMY} from '../../../testing/progress';

function listGapKeys(cases, requirements, today) {
  const {surgicalGaps, minorGaps} = getFigures(cases, {requirements, fellowship: TWO_YEARS, today});
  return {surgical: surgicalGaps.map(({key}) => key), minor: minorGaps.map(({key}) => key)};
}

test('on day two, every gap is minor', () => {
  expect(listGapKeys([], [VITRECTOMY, BUCKLE], '2025-07-02')).toEqual({
    surgical: [],
    minor: ['vitrectomy', 'scleral_buckle'],
  });
});

test.each([
  ['2025-09-10', []],
  ['2025-09-11', ['scleral_buckle']],
])('on %s, with 1 buckle of the 2 that September 11 expects, the surgical gaps are %j', (today, expected) => {
  expect(listGapKeys(buildCases(1, {procedureId: 'Scleral buckle'}), [BUCKLE], today).surgical).toEqual(expected);
});

test('a scholarly gap is minor, however large', () => {
  expect(listGapKeys(buildCases(95), [VITRECTOMY, DIDACTICS], '2025-12-31')).toEqual({
    surgical: [],
    minor: ['didactic'],
  });
});

test('the gap of a minimum that assisting cases meet is minor', () => {
  const cases = buildCases(100, {role: 'assisting'});
  expect(listGapKeys(cases, [{...VITRECTOMY, role: 'any'}], '2025-12-31')).toEqual({
    surgical: [],
    minor: ['vitrectomy'],
  });
});

test('the largest gap is listed first', () => {
  expect(listGapKeys([], [BUCKLE, VITRECTOMY], '2025-12-31').surgical).toEqual(['vitrectomy', 'scleral_buckle']);
});
