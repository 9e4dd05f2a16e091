import {completeOperationText, listCompletions} from './completion';

test.each([
  ['pp', 'ppv'],
  ['PPV/m', 'PPV/mp'],
  ['PPV/yam', 'PPV/yamane'],
  ['scleral bu', 'scleral buckle'],
  ['oil rem', 'oil removal'],
  ['PPV wi', 'PPV with'],
  ['PPV/SO', 'PPV/SO'],
  ['PPV/zzz', 'PPV/zzz'],
  ['', ''],
])('completes "%s" to "%s"', (text, expected) => {
  expect(completeOperationText(text)).toBe(expected);
});

test('lists one completion for each meaning', () => {
  expect(listCompletions('PPV/pp')).toEqual(['PPV/ppv', 'PPV/ppl']);
});
