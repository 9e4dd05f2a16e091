import {appendStarter, parseStarters, validateStarters} from './commentStarters';

test.each([
  ['', 'Ready for more', 'Ready for more.'],
  ['Controlled peel ', 'Ready for more', 'Controlled peel. Ready for more.'],
  ['Well done!', 'Any questions?', 'Well done! Any questions?'],
  ['Controlled peel.', 'Work on…', 'Controlled peel. Work on '],
  ['', 'Read about ...', 'Read about '],
])('the comment %p with the starter %p becomes %p', (comment, starter, expected) => {
  expect(appendStarter(comment, starter)).toBe(expected);
});

test('blank and repeated lines are not starters', () => {
  expect(parseStarters(' Nice peel \n\nNice peel\nWork on…')).toEqual(['Nice peel', 'Work on…']);
});

test.each([
  [[...'abcdefghijk'].join('\n'), 'Keep at most 10 starters.'],
  ['x'.repeat(61), 'Use at most 60 characters on a line.'],
  ['See MRN 1234567', 'De-identified data only.'],
])('invalid starters are refused (%#)', (text, expectedMessage) => {
  expect(validateStarters(text)).toBe(expectedMessage);
});
