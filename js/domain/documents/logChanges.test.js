import {buildChanges} from '../../../testing/signedLogFixtures';
import {formatChangeCounts, listChanges} from './logChanges';

const CHANGES = buildChanges({
  signed: {cases: [{id: 'edited'}, {id: 'removed', surgeryDate: '2026-09-01'}]},
  current: {cases: [{id: 'edited', role: 'assisting', stepKeys: ['sf6']}], activities: [{type: 'laser'}]},
});

test('a record is edited, removed or added according to the versions that have it', () => {
  expect(listChanges(CHANGES).map(({kind}) => kind)).toEqual(['edited', 'removed', 'added']);
});

test('an edit names each changed field with both values', () => {
  expect(listChanges(CHANGES)[0].differences).toEqual(['Steps: None, now SF6', 'Role: Primary, now Assisting']);
});

test('an edited case is counted once', () => {
  expect(formatChangeCounts(CHANGES)).toBe('2 cases and 1 activity');
});
