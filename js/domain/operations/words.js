import {foldText} from '../text/text';

export const SEPARATOR = '+';
/** A separator that also ends a history, as in "s/p PPV; ERM". */
export const TERMINATOR = ';';

// Applied in order to folded text.
const REPLACEMENTS = [
  // A billing description ends with what the code may include, which says nothing about this operation.
  [/\b(with or without|w\/wo|w\/ or w\/o|(includ\w+,? )?(when|if) performed|may include)\b.*/gs, ''],
  [/\((eg|e\.g\.),[^()]*\)/g, ' '],
  [/\b(s\/p|h\/o)\b/g, ' history '],
  [/\b(2\/2|d\/t)\b/g, ' for '],
  [/\bw\/o\b|\(-\)?(?= ?[a-z])/g, ' without '],
  [/\+\s?\/?\s?-|±|\?(?=\s?[a-z])|\br\/o\b/g, ' + possible '],
  [/\?/g, ' or '],
  [/\band\/or\b/g, ' or '],
  [/\bb\/l\b/g, ' both '],
  [/\bo\.([dsu])\b/g, 'o$1'],
  [/\bre-(?=[a-z])/g, 're'],
  [/\b2(°|ary|ry|nd)(?![a-z])/g, ' secondary '],
  [/\b(\d{5})[- ]50\b/g, '$1 both'],
  [/\b(\d{5})[- ](52|53|73|74)\b/g, '$1 discontinued'],
  [/\b(\d{5})(rt|lt)\b/g, '$1 $2'],
  // A drug's billing code, and the suffix of a biologic's generic name.
  [/\b[jq]\d{4}\b|(?<=mab|cept)-[a-z]{4}\b/g, ' '],
  [/\b([a-z]\d\d)\.(?=\d)/g, '$1'],
  // Gauges, degrees, concentrations and doses.
  [/\b2[0357]\+?[- ]?(gauge|ga|g)(?=\b|ppv)|\b360(?=[a-z])/g, ' '],
  [/\b\d+(\.\d+)? ?(%|(mg|ml|mcg|cc|cst?|mm|percent|spots)\b)/g, ' '],
  [/\b(and|with|w|plus|then|over|followed by)\b|[/,&([:|\n]/g, ' + '],
  [/[)\]]|\.\s/g, ' ; '],
  // UK spelling.
  [/(h|an|isch)ae(?=m|s)/g, '$1e'],
  [/oedema/g, 'edema'],
  [/isation/g, 'ization'],
];

/** Splits clinical `text` into normalized words, SEPARATOR and TERMINATOR. */
export function splitWords(text) {
  const normalizedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    foldText(text),
  );
  return normalizedText.match(/[\p{L}\p{N}]+|[+;]/gu) ?? [];
}
