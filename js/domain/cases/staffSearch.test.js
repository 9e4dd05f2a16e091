import {CATALOG} from '../../../testing/fixtures';
import {pickFields} from '../collections';
import {EMPTY_CASE_FILTER} from './caseFilter';
import {createSearchBuilder} from './staffSearch';

const LOG_VALUES = {
  procedures: CATALOG.procedures
    .filter(({name}) => ['PPV for RD', 'Scleral buckle', 'PPV + SB'].includes(name))
    .map((procedure) =>
      pickFields(procedure, ['id', 'name', 'category', 'group', 'cptCode', 'custom', 'requirementKeys']),
    ),
  diagnoses: ['ERM', 'Mac-off RRD'],
};
const REQUIREMENTS = [{key: 'program-1', body: 'Program', procedureIds: ['PPV + SB'], stepKeys: ['retinectomy']}];
const buildSearch = (filter) => createSearchBuilder(LOG_VALUES, REQUIREMENTS)({...EMPTY_CASE_FILTER, ...filter});

test('an abbreviation is sent with the procedures and steps that it names', () => {
  expect(buildSearch({query: 'SB'}).synonyms).toEqual({
    sb: {procedureIds: ['Scleral buckle', 'PPV + SB'], stepKeys: ['scleral_buckle'], diagnoses: [], eyes: []},
  });
});

test('a spelled-out diagnosis is sent with its abbreviation in the log', () => {
  expect(buildSearch({query: 'epiretinal'}).synonyms.epiretinal.diagnoses).toEqual(['ERM']);
});

test('shorthand is sent as separate words', () => {
  expect(buildSearch({query: 'PPV/EL with Oil'}).query).toBe('ppv el oil');
});

test('the SB filter is sent as whatever counts as a buckle', () => {
  expect(buildSearch({category: 'SB'}).operations).toEqual([
    {procedureIds: ['Scleral buckle', 'PPV + SB'], stepKeys: ['scleral_buckle']},
  ]);
});

test('a program’s own requirement is sent as its procedures and steps', () => {
  expect(buildSearch({requirementKey: 'program-1'}).operations).toEqual([
    {procedureIds: ['PPV + SB'], stepKeys: ['retinectomy']},
  ]);
});
