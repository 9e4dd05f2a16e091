import {CATALOG} from '../../../testing/fixtures';
import {searchAttendingNames} from './attendingSearch';

const NAMES = ['Ada Okafor', 'Luis Muñoz', 'Lu'];
const getResults = (typedName) => searchAttendingNames(typedName, NAMES, CATALOG.attendings);

test.each([
  ['part of one name', 'oka', 'Ada Okafor'],
  ['part of several names', 'o', undefined],
  ['a whole name that is also part of another', 'lu', 'Lu'],
  ['a linked variation', 'Dr. Okafer', 'Ada Okafor'],
  ['a new name', 'Ruth Stein', 'Ruth Stein'],
  ['no text', '', undefined],
])('the default for %s, "%s", is %s', (_kind, typedName, expected) => {
  expect(getResults(typedName).defaultName).toBe(expected);
});

test('a name that is already a match is not also a near match', () => {
  expect(getResults('Okafor').nearMatches).toEqual([]);
});
