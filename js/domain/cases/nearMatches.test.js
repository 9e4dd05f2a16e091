import {normalizeName} from '../text/attendingNames';
import {listNearMatches} from './nearMatches';

const buildAttending = (name, isActive = true) => ({name, isActive, variations: [normalizeName(name)]});
const ATTENDINGS = [
  ...['Ada Okafor', 'Luis Muñoz', 'Christopher Walker', 'Wei Chen', 'Grace Cheng'].map((name) => buildAttending(name)),
  buildAttending('Ruth Stein', false),
];
const listNames = (name) => listNearMatches(name, ATTENDINGS).map((attending) => attending.name);

test.each([
  ['a surname', 'Dr. Okafor', 'Ada Okafor'],
  ['a wrong letter', 'Ada Okafer', 'Ada Okafor'],
  ['swapped letters', 'Munzo', 'Luis Muñoz'],
  ['a middle initial', 'Ada N. Okafor', 'Ada Okafor'],
  ['an initial after the surname', 'Okafor A', 'Ada Okafor'],
  ['a short given name', 'Chris Walker', 'Christopher Walker'],
  ['a missing space', 'AdaOkafor', 'Ada Okafor'],
  ['initials', 'LM', 'Luis Muñoz'],
])('%s, as in "%s", suggests %s', (_kind, name, expected) => {
  expect(listNames(name)).toEqual([expected]);
});

test.each([
  ['a linked name', 'Dr. Ada Okafor'],
  ['another surname', 'Parker'],
  ['another given name', 'Benjamin Okafor'],
  ['former faculty', 'Ruth Stien'],
  ['one letter', 'A'],
  ['punctuation', '?'],
])('%s, as in "%s", has no suggestion', (_kind, name) => {
  expect(listNames(name)).toEqual([]);
});

test('the closest name is first', () => {
  expect(listNames('Cheng')).toEqual(['Grace Cheng', 'Wei Chen']);
});
