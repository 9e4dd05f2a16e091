const APOSTROPHE = /['‘’ʼ`´]/g;
const COMBINING_MARK = /[\u0300-\u036f]/g;
// Letters that Unicode does not decompose into a base letter and a mark.
const FOLDED_LETTERS = {ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe'};

/** Lowercases `text` and removes its accents and apostrophes. */
export function foldText(text) {
  return text
    .replace(APOSTROPHE, '')
    .normalize('NFKD')
    .replace(COMBINING_MARK, '')
    .toLowerCase()
    .replace(/[øłđıßæœ]/g, (letter) => FOLDED_LETTERS[letter]);
}

export function splitSearchTerms(query) {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Returns the `items` whose text contains every word of `query`, ignoring case and accents. */
export function searchItems(items, query, getText) {
  const terms = splitSearchTerms(query);
  return items.filter((item) => {
    const text = foldText(getText(item));
    return terms.every((term) => text.includes(term));
  });
}
