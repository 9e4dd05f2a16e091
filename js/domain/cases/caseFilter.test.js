import {buildCase, CATALOG} from '../../../testing/fixtures';
import {indexById} from '../collections';
import {buildCaseFilter, EMPTY_CASE_FILTER, filterCases} from './caseFilter';
import {createSearchIndex} from './caseSearch';

const CASES = [
  buildCase({
    id: 'repair',
    surgeryDate: '2027-01-10',
    stepKeys: ['scleral_buckle', 'endolaser', 'silicone_oil'],
    attendingName: 'Dr. Muñoz',
    patientCode: 'KA-17',
    eye: 'left',
    syncState: 'pending',
  }),
  buildCase({
    id: 'buckle',
    surgeryDate: '2027-01-05',
    procedureId: 'Scleral buckle',
    diagnosis: 'Dialysis',
    role: 'assisting',
    attendingName: 'Okafer',
    attendingMemberId: 'okafor',
  }),
  buildCase({
    id: 'peel',
    surgeryDate: '2026-12-31',
    procedureId: 'PPV + ERM peel',
    diagnosis: 'ERM',
    attendingName: 'Anderson',
    locationId: 'Location B',
    programId: 'earlier',
    complicationKeys: ['lens_touch'],
    privateNote: 'Regrasp sooner',
  }),
];
const getProcedure = (id) => CATALOG.procedures.find((procedure) => procedure.id === id);
const SEARCH_INDEX = createSearchIndex(getProcedure, indexById(CATALOG.attendings));
const listIds = (filter) => filterCases(CASES, {...EMPTY_CASE_FILTER, ...filter}, SEARCH_INDEX).map(({id}) => id);

test.each([
  ['vitrectomy', ['repair', 'peel']],
  ['67108', ['repair']],
  ['SB', ['repair', 'buckle']],
  ['EL', ['repair']],
  ['PPV/SB/EL/SO OS', ['repair']],
  ['vitrectomy with silicone oil', ['repair']],
  ['epiretinal', ['peel']],
  ['dialy', ['buckle']],
  ['munoz', ['repair']],
  ['okafor', ['buckle']],
  ['a-17', ['repair']],
  [' rrd  muñoz ', ['repair']],
  ['dialysis munoz', []],
  ['regrasp', ['peel']],
  ['lens touch', ['peel']],
])('the search "%s" finds %j', (query, expected) => {
  expect(listIds({query})).toEqual(expected);
});

test.each([
  [{from: '2027-01-05', to: '2027-01-10'}, ['repair', 'buckle']],
  [{from: '2027-01-06'}, ['repair']],
  [{role: 'assisting'}, ['buckle']],
  [{category: 'SB'}, ['repair', 'buckle']],
  [{category: 'PPV'}, ['repair', 'peel']],
  [{category: 'laser'}, []],
  [{group: 'macula'}, ['peel']],
  [{requirementKey: 'scleral_buckle', role: 'primary'}, ['repair']],
  [{procedureId: 'Scleral buckle'}, ['buckle']],
  [{stepKey: 'endolaser'}, ['repair']],
  [{attendingKey: 'okafor'}, ['buckle']],
  [{locationId: 'Location B'}, ['peel']],
  [{complicationKey: 'any'}, ['peel']],
  [{complicationKey: 'iatrogenic_tear'}, []],
  [{programId: 'lakeside'}, ['repair', 'buckle']],
  [{syncState: 'pending'}, ['repair']],
])('the filter %j matches %j', (filter, expected) => {
  expect(listIds(filter)).toEqual(expected);
});

test('a month parameter becomes its first and last day', () => {
  expect(buildCaseFilter({month: '2028-02'})).toMatchObject({from: '2028-02-01', to: '2028-02-29'});
});

test('an invalid date and an unknown parameter are ignored', () => {
  expect(buildCaseFilter({from: 'yesterday', month: '2027-13', fellowId: 'maya'})).toEqual(EMPTY_CASE_FILTER);
});
