import vectors from '../../../vectors/attending_names.json';
import {getGivenName, getInitials, getSurname, normalizeName, shortenNames} from './attendingNames';

test.each(vectors)('"$input" normalizes to "$expected"', ({input, expected}) => {
  expect(normalizeName(input)).toBe(expected);
});

describe.each(['Dr. Ada N. Okafor, MD', 'Okafor, Ada', 'Ada Okafor Jr.', 'Ada Okafor, III, MD', 'Okafor Sr., Ada'])(
  '"%s"',
  (name) => {
    test('has the surname Okafor', () => {
      expect(getSurname(name)).toBe('Okafor');
    });

    test('has the given name Ada', () => {
      expect(getGivenName(name)).toBe('Ada');
    });

    test('has the initials AO', () => {
      expect(getInitials(name)).toBe('AO');
    });
  },
);

test('a single word is a surname', () => {
  expect(getSurname('Okafor')).toBe('Okafor');
});

test('names that share a surname are not shortened', () => {
  expect(shortenNames(['Ada Okafor', 'Luis Muñoz', 'Ana Munoz'])).toEqual(['Okafor', 'Luis Muñoz', 'Ana Munoz']);
});
