import {parseLocations, validateLocations} from './pastedLocations';

test.each([
  ['lines', 'Main OR\r\n\r\nVA, East Wing\r\nmain or'],
  ['a column with a title and addresses', 'Site\tAddress\nMain OR\t1 Lake St\nVA, East Wing\t2 Hill Rd'],
  ['one spreadsheet row', 'Main OR\tVA, East Wing'],
  ['bullets', '• Main OR\n• VA, East Wing'],
])('%s give each location once', (_description, text) => {
  expect(parseLocations(text).map(({name}) => name)).toEqual(['Main OR', 'VA, East Wing']);
});

test.each([
  ['blank text', ' \n', 'Enter at least one location.'],
  ['a long name', `Main OR\n\n${'x'.repeat(81)}`, 'Line 3 is too long for one name. Use at most 80 characters.'],
  ['too many lines', 'OR\n'.repeat(301), 'Paste at most 300 lines at a time.'],
  ['too much text', 'x'.repeat(20_001), 'Paste at most 20,000 characters at a time.'],
])('%s is refused', (_description, text, expected) => {
  expect(validateLocations(text)).toBe(expected);
});
