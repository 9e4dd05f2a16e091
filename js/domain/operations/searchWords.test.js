import {CATALOG} from '../../../testing/fixtures';
import {listDiagnosisSearchWords, listProcedureSearchWords, listStepSearchWords} from './searchWords';

const listWords = (name) => listProcedureSearchWords(CATALOG.procedures.find(({id}) => id === name));

test.each([
  ['PPV for RD', 'vitrectomy'],
  ['PPV for RD', '67108'],
  ['Scleral buckle', 'sb'],
  ['Oil removal', '67121'],
])('%s is found by "%s"', (name, word) => {
  expect(listWords(name)).toContain(word);
});

test('a buckle removal is not found by "sb"', () => {
  expect(listWords('Buckle removal')).not.toContain('sb');
});

test('a step is found by its abbreviations', () => {
  expect(listStepSearchWords('fluid_air_exchange')).toContain('afx');
});

test('a diagnosis is found by its synonyms', () => {
  expect(listDiagnosisSearchWords('FTMH')).toEqual(['ftmh', 'macular hole', 'mh', 'mac hole']);
});
