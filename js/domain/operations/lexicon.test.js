import {listTokens, PHRASES} from './lexicon';

test('every spelling in the vocabulary is read as its own term', () => {
  const misread = PHRASES.filter(
    ({phrase, term}) =>
      listTokens(phrase)
        .map((token) => token.term)
        .join() !== term,
  );
  expect(misread).toEqual([]);
});

test.each([
  ['vitrectmy', 'vitrectomy'],
  ['pnuematic', 'pneumatic'],
  ['vitreous haemorrhage', 'vitreous_hemorrhage'],
  ['buckles', 'scleral_buckle'],
  ['ppw', 'unknown'],
])('"%s" is the term %s', (text, term) => {
  expect(listTokens(text)).toMatchObject([{term}]);
});
