import {buildCase, CATALOG} from '../../../testing/fixtures';
import {EMPTY_CASE_FILTER, filterCases} from './caseFilter';

const CASES = [
  buildCase({
    id: 'first',
    surgeryDate: '2027-01-10',
    attendingName: 'Dr. Muñoz',
    patientCode: 'A-17',
    syncState: 'pending',
  }),
  buildCase({
    id: 'second',
    surgeryDate: '2027-01-05',
    procedureId: 'Scleral buckle',
    diagnosis: 'Dialysis',
    role: 'assisting',
  }),
];
const getProcedure = (id) => CATALOG.procedures.find((procedure) => procedure.id === id);

test.each([
  [{query: 'BUCKLE'}, ['second']],
  [{query: 'dialy'}, ['second']],
  [{query: 'munoz'}, ['first']],
  [{query: 'a-17'}, ['first']],
  [{query: ' rrd  muñoz '}, ['first']],
  [{query: 'buckle munoz'}, []],
  [{from: '2027-01-05', to: '2027-01-10'}, ['first', 'second']],
  [{from: '2027-01-06'}, ['first']],
  [{role: 'assisting'}, ['second']],
  [{category: 'SB'}, ['second']],
  [{attendingKey: 'okafor'}, ['second']],
  [{syncState: 'pending'}, ['first']],
])('the filter %j matches %j', (filter, expected) => {
  expect(filterCases(CASES, {...EMPTY_CASE_FILTER, ...filter}, getProcedure).map(({id}) => id)).toEqual(expected);
});
