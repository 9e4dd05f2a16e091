import {splitSearchTerms} from '../text/text';

/** Returns a key that ignores letter case, accents and spacing. */
export function getTextKey(text) {
  return splitSearchTerms(text).join(' ');
}

/** Returns the folded words of `text`, without punctuation. */
export function listWords(text) {
  return getTextKey(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}
