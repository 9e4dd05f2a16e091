import vectors from '../../../vectors/deidentification.json';
import {containsIdentifier} from './deidentification';

test.each(vectors.accepted)('"%s" is not an identifier', (text) => {
  expect(containsIdentifier(text)).toBe(false);
});

test.each(vectors.rejected)('"%s" is an identifier', (text) => {
  expect(containsIdentifier(text)).toBe(true);
});
