import vectors from '../../vectors/attending_names.json';
import {getInitials, getSurname, normalizeName} from './attendingNames';

test.each(vectors)('"$input" normalizes to "$expected"', ({input, expected}) => {
  expect(normalizeName(input)).toBe(expected);
});

test.each(['Dr. Ada Okafor, MD', 'Okafor, Ada', 'Okafor'])('the surname of "%s" is Okafor', (name) => {
  expect(getSurname(name)).toBe('Okafor');
});

test('initials skip titles and middle names', () => {
  expect(getInitials('Dr. Ada N. Okafor, MD')).toBe('AO');
});
