import {CATALOG} from '../../../../testing/fixtures';
import {matchAttendingName} from './attendings';
import {matchEye} from './details';
import {matchDiagnosis} from './diagnoses';
import {matchLocation} from './locations';
import {matchRole} from './roles';

const summarizeMatch = ({confidence, candidates}) => [confidence, candidates[0]?.value];

test.each([
  ['Surgeon', 'certain', 'primary'],
  ['Performed', 'certain', 'primary'],
  ['Supervised-trainer unscrubbed but in theatre', 'certain', 'primary'],
  ['S-TS', 'certain', 'primary'],
  ['PS - Performed supervised', 'certain', 'primary'],
  ['1st assist', 'certain', 'assisting'],
  ['Assistant surgeon', 'certain', 'assisting'],
  ['A', 'suggested', 'assisting'],
  ['Performed in part', 'suggested', 'assisting'],
  ['Supervising junior', 'suggested', 'assisting'],
  ['1°', 'suggested', 'primary'],
  ['S', 'open', undefined],
  ['Observed', 'open', undefined],
  ['', 'open', undefined],
])('the role "%s" is %s: %s', (text, ...expected) => {
  expect(summarizeMatch(matchRole(text))).toEqual(expected);
});

test.each([
  ['VA MEDICAL CENTER', 'certain', 'VA Medical Center'],
  ['Main', 'certain', 'Lakeside Main OR'],
  ['ASC', 'suggested', 'Eastside Surgery Center'],
  ['ESC', 'suggested', 'Eastside Surgery Center'],
  ['County', 'suggested', 'Other location'],
])('the location "%s" is %s: %s', (text, ...expected) => {
  const locations = ['Lakeside Main OR', 'Eastside Surgery Center', 'VA Medical Center', 'Other location'].map(
    (name) => ({id: name, name}),
  );
  expect(summarizeMatch(matchLocation(text, locations))).toEqual(expected);
});

describe('attendings', () => {
  const matchName = (text, {attendings = CATALOG.attendings, matchesSurnames = true} = {}) =>
    summarizeMatch(matchAttendingName(text, attendings, {matchesSurnames}));

  test.each([
    ['OKAFOR, ADA MD', 'certain', 'Ada Okafor'],
    ['Dr. Munoz', 'certain', 'Luis Muñoz'],
    ['Ada N. Okafor, MD', 'suggested', 'Ada Okafor'],
    ['Ben Okafor', 'certain', 'Ben Okafor'],
    ['Priya Shah', 'certain', 'Priya Shah'],
  ])('"%s" is %s: %s', (text, ...expected) => {
    expect(matchName(text)).toEqual(expected);
  });

  test('a surname stays as written if the user declines', () => {
    expect(matchName('Muñoz', {matchesSurnames: false})).toEqual(['certain', 'Muñoz']);
  });

  test('a surname that two attendings have is open', () => {
    const attendings = [...CATALOG.attendings, {name: 'Ana Muñoz', isActive: true, variations: ['ana munoz']}];
    expect(matchName('Muñoz', {attendings})[0]).toBe('open');
  });
});

describe('a long diagnosis', () => {
  test('is abbreviated', () => {
    const text = 'Type 2 diabetes mellitus with proliferative diabetic retinopathy without macular edema, right eye';
    expect(summarizeMatch(matchDiagnosis(text))).toEqual(['suggested', 'T2DM with PDR without macular edema']);
  });

  test('is cut after a word if it is still too long', () => {
    expect(matchDiagnosis('inferior '.repeat(10)).candidates[0].value).toBe(`${'inferior '.repeat(7)}inferior…`);
  });

  test('is not shortened if it has an identifier', () => {
    expect(matchDiagnosis(`Jane Roe, ${'inferior '.repeat(10)}DOB 3/4/1960`)).toBeUndefined();
  });
});

test.each([
  ['OD', 'certain', 'right'],
  ['LE', 'certain', 'left'],
  ['Bilateral', 'certain', 'both'],
  ['Midline', 'suggested', null],
])('the eye "%s" is %s: %s', (text, ...expected) => {
  expect(summarizeMatch(matchEye(text))).toEqual(expected);
});
