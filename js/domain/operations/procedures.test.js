import {CATALOG} from '../../../testing/fixtures';
import {searchProcedures, validateProcedureName} from './procedures';

test.each([
  ['67042', 'PPV + ILM peel'],
  ['roso', 'Oil removal'],
  ['PR', 'Pneumatic retinopexy'],
  ['buckle scleral', 'Scleral buckle'],
])('the first result for "%s" is %s', (query, expected) => {
  expect(searchProcedures(CATALOG.procedures, query)[0].name).toBe(expected);
});

test.each([
  [' ', 'Enter a name.'],
  ['oil REMOVAL', 'That procedure is already in your list.'],
  ['Graft 1234567', 'De-identified data only. Remove “1234567”.'],
])('the custom procedure name "%s" is refused', (name, expected) => {
  expect(validateProcedureName(name, CATALOG.procedures)).toBe(expected);
});
